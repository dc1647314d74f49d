import type { Member } from '@leadcrm/contract/accounts'
import type { Lead } from '@leadcrm/contract/leads'
import { type NewTask, remindAt, retimed, type Task, type TaskPatch } from '@leadcrm/contract/tasks'
import * as api from '@/api/generated'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { showToast } from '@/components/ui/Toast'
import { commit, orSay, signedInUser, unlessGone } from '@/features/activity/changes'
import { openSheet } from '@/features/follow-up/sheets'
import { isFinished } from '@/features/leads/next-step'
import { formatMoment } from '@/lib/time'
import { completionHaptic } from '@/theme/haptics'

// Every change shows at once and is rolled back if the server refuses.

/** The id is made once for each form, so that a second try cannot make a second task. */
export type TaskFields = NewTask & { id: string; quote?: string | null }

const EDITED_FIELDS = ['title', 'due_at', 'remind_offset_min', 'assignee_id'] as const

function pathOf({ id, lead_id }: Task): { id: string; task_id: string } {
  return { id: lead_id, task_id: id }
}

function nameOf(userId: string): string {
  const me = signedInUser()
  if (userId === me.id) return me.name
  return queryClient.getQueryData<Member[]>(keys.members)?.find(({ user_id }) => user_id === userId)?.name ?? ''
}

function patched(task: Task, patch: TaskPatch): Task {
  const { title = task.title, done = task.done, assignee_id = task.assignee_id } = patch
  const timing = retimed(task, patch)
  const doer = done ? signedInUser() : null
  return {
    ...task,
    ...timing,
    ...(assignee_id !== task.assignee_id && { assignee_id, assignee_name: nameOf(assignee_id) }),
    ...(done !== task.done && {
      done_at: doer && new Date().toISOString(),
      done_by: doer?.id ?? null,
      done_by_name: doer?.name ?? null,
    }),
    title,
    done,
    remind_at: remindAt(timing),
  }
}

/** The fields of `wanted` that differ from the task. Sending no others leaves a colleague's changes alone. */
export function editsTo(task: Task, wanted: TaskPatch): TaskPatch {
  const changed = EDITED_FIELDS.filter((field) => wanted[field] !== undefined && wanted[field] !== task[field])
  return Object.fromEntries(changed.map((field) => [field, wanted[field]]))
}

/** Throws if refused. */
export function createTask(leadId: string, { quote = null, ...fields }: TaskFields): Promise<Task> {
  const me = signedInUser()
  const blank: Task = {
    id: fields.id,
    lead_id: leadId,
    title: fields.title,
    due_at: fields.due_at,
    quote,
    remind_offset_min: null,
    remind_at: null,
    snoozed_until: null,
    local_notification_id: null,
    done: false,
    done_at: null,
    done_by: null,
    done_by_name: null,
    message_id: fields.message_id ?? null,
    assignee_id: me.id,
    assignee_name: me.name,
    creator_id: me.id,
    created_at: new Date().toISOString(),
  }
  return commit({ kind: 'task', record: patched(blank, fields) }, async () => {
    const stored = await api.createTask({ path: { id: leadId }, body: fields })
    // If the reply to an earlier try was lost, the server answers with what that try stored.
    const body = editsTo(stored, fields)
    return Object.keys(body).length > 0 ? api.updateTask({ path: pathOf(stored), body }) : stored
  })
}

/** Throws if refused, and shows no toast. */
export function patchTask(task: Task, body: TaskPatch): Promise<Task> {
  return commit({ kind: 'task', record: patched(task, body) }, () => api.updateTask({ path: pathOf(task), body }))
}

/** Throws if refused, and shows no toast. */
export function removeTask(task: Task): Promise<Task> {
  return commit({ kind: 'task', record: task, deleted: true }, async () => {
    await api.deleteTask({ path: pathOf(task) }).catch(unlessGone)
    return task
  })
}

// The rest say what happened in a toast, and resolve to null if the server refused.

export function restoreTask(task: Task): Promise<Task | null> {
  const restoring = commit({ kind: 'task', record: task }, () => api.restoreTask({ path: pathOf(task) }))
  return orSay('Task not restored', restoring)
}

/** Puts back what `patch` changed in `before`. */
export function undoPatch(before: Task, patch: TaskPatch): Promise<Task | null> {
  const retimes = 'due_at' in patch || 'remind_offset_min' in patch
  const fields = [...Object.keys(patch), ...(retimes ? ['snoozed_until'] : [])] as (keyof Task)[]
  const body = { ...Object.fromEntries(fields.map((field) => [field, before[field]])), undo: true }
  const undoing = commit({ kind: 'task', record: before }, () => api.updateTask({ path: pathOf(before), body }))
  return orSay('Not undone', undoing)
}

/** Throws if refused. */
function editTask(task: Task, patch: TaskPatch, message: string): Promise<Task> {
  showToast(message, { label: 'Undo', onPress: () => void undoPatch(task, patch) })
  return patchTask(task, patch)
}

export function reopenTask(task: Task): Promise<Task | null> {
  return orSay('Task not reopened', editTask(task, { done: false }, 'Task reopened'))
}

export function rescheduleTask(task: Task, dueAt: string): Promise<Task | null> {
  const message = `Now due ${formatMoment(dueAt, Date.now())}`
  return orSay('Task not moved', editTask(task, { due_at: dueAt }, message))
}

export function snoozeTask(task: Task, until: string): Promise<Task | null> {
  const message = `Snoozed to ${formatMoment(until, Date.now())}`
  return orSay('Not snoozed', editTask(task, { snoozed_until: until }, message))
}

export function deleteTask(task: Task): Promise<Task | null> {
  showToast('Task deleted', { label: 'Undo', onPress: () => void restoreTask(task) })
  return orSay('Task not deleted', removeTask(task))
}

export async function completeTask(task: Task): Promise<Task | null> {
  let undone = false
  const undo = {
    label: 'Undo',
    onPress: (): void => {
      undone = true
      void undoPatch(task, { done: true })
    },
  }
  completionHaptic()
  showToast('Task done', undo)
  const saved = await orSay('Task not completed', patchTask(task, { done: true }))
  if (!saved) return null
  if (saved.done_by !== signedInUser().id) {
    showToast(`${saved.done_by_name} had already done this`)
    return saved
  }
  const lead: Lead | null = await api.getLead({ path: { id: task.lead_id } }).catch(() => null)
  if (lead && !lead.next_task && !isFinished(lead) && !undone) {
    const addNext = { label: 'Add next task', onPress: () => openSheet({ kind: 'task', leadId: lead.id }) }
    showToast('Last task done', addNext, undo)
  }
  return saved
}
