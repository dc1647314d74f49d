import { randomUUID } from 'node:crypto'
import { MESSAGES } from '@leadcrm/contract/errors'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { type NewTask, retimed, setsPastReminder, type Task, type TaskPatch } from '@leadcrm/contract/tasks'
import type { AccountScope } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { beyond, fromCursor, toPage } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { invalid } from '../../core/problem'
import type { Saved } from '../../http/route'
import { present, repeated, restorable } from '../activity/deleted'
import { quoteOf } from '../activity/quotes'
import { requireLead } from '../leads/rows'
import { alertAssignee, findAssignee, requireAssignee } from './assignees'
import { findTask, isOpen, type TaskRow, type TaskState, toTask, writeTask } from './rows'

export async function listTasks(
  scope: AccountScope,
  leadId: string,
  { cursor, limit, done }: PageRequest & { done?: boolean },
): Promise<Page<Task>> {
  await requireLead(scope, leadId)
  const rows = await scope.db
    .selectFrom('tasks')
    .selectAll()
    .where('lead_id', '=', leadId)
    .where('deleted_at', 'is', null)
    .$if(done !== undefined, (query) => query.where('done', '=', done!))
    .where(beyond('due_at', 'seq', '>', fromCursor(cursor)))
    .orderBy('due_at')
    .orderBy('seq')
    .limit(limit + 1)
    .execute()
  const page = toPage(rows, limit, ({ due_at, seq }) => ({ at: due_at, seq }))
  return { ...page, items: page.items.map(toTask) }
}

export async function getTask(scope: AccountScope, leadId: string, id: string): Promise<Task> {
  return toTask(present('Task', await findTask(scope, id), leadId))
}

export function createTask(caller: Caller, leadId: string, fields: NewTask): Promise<Saved<Task>> {
  const id = fields.id ?? randomUUID()
  return caller.write(async (change) => {
    const lead = await requireLead(change, leadId)
    const existing = repeated(await findTask(change, id), leadId)
    if (existing) return { record: toTask(existing), created: false }

    const state: TaskState = {
      id,
      lead_id: leadId,
      title: fields.title,
      due_at: fields.due_at,
      remind_offset_min: fields.remind_offset_min ?? null,
      snoozed_until: null,
      done: false,
      done_at: null,
      done_by: null,
      done_by_name: null,
      ...(await requireAssignee(change, fields.assignee_id ?? caller.userId)),
      ...(await quoteOf(change, leadId, fields.message_id)),
      creator_id: caller.userId,
      created_at: change.now,
      deleted_at: null,
    }
    refusePastReminder(change, null, state)
    const row = await save(change, caller, null, state)
    await alertAssignee(change, caller, lead, row)
    return { record: toTask(row), created: true }
  })
}

/** Only the fields that are sent change, so two people's edits to different fields both hold. */
export function updateTask(caller: Caller, leadId: string, id: string, patch: TaskPatch): Promise<Task> {
  return caller.write(async (change) => {
    const before = present('Task', await findTask(change, id), leadId)
    const { title = before.title, done = before.done, assignee_id = before.assignee_id, undo } = patch
    const reassigned = assignee_id !== before.assignee_id
    const newlyDone = done && !before.done && !(undo && before.done_at)
    const state: TaskState = {
      ...before,
      ...retimed(before, patch),
      ...(reassigned && (await requireAssignee(change, assignee_id))),
      ...(newlyDone && { done_at: change.now, done_by: caller.userId, done_by_name: caller.name }),
      title,
      done,
    }
    if (!undo) refusePastReminder(change, before, state)
    const row = await save(change, caller, before, state)
    if (reassigned && !undo) await alertAssignee(change, caller, await requireLead(change, leadId), row)
    return toTask(row)
  })
}

export function deleteTask(caller: Caller, leadId: string, id: string): Promise<void> {
  return caller.write(async (change) => {
    const before = present('Task', await findTask(change, id), leadId)
    await save(change, caller, before, { ...before, deleted_at: change.now })
  })
}

export function restoreTask(caller: Caller, leadId: string, id: string): Promise<Task> {
  return caller.write(async (change) => {
    const before = restorable('Task', await findTask(change, id), leadId, change.now)
    return toTask(await save(change, caller, before, { ...before, deleted_at: null }))
  })
}

function refusePastReminder({ now }: Change, before: TaskRow | null, after: TaskState): void {
  if (!setsPastReminder(before, after, Date.parse(now))) return
  throw invalid({ [after.snoozed_until ? 'snoozed_until' : 'remind_offset_min']: MESSAGES.reminderPassed })
}

async function save(change: Change, caller: Caller, before: TaskRow | null, state: TaskState): Promise<TaskRow> {
  // A task that comes back after its assignee has left would remind no one.
  const orphaned = before && !isOpen(before) && isOpen(state) && !(await findAssignee(change, state.assignee_id))
  const adopted = orphaned ? { assignee_id: caller.userId, assignee_name: caller.name } : {}
  change.emit(syncNotice(rooms.account(change.accountId), 'tasks', state.lead_id))
  return writeTask(change, before, { ...state, ...adopted })
}
