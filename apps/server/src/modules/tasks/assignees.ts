import type { AccountScope } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { rooms, syncNotice } from '../../core/emissions'
import { invalid } from '../../core/problem'
import type { LeadRow } from '../leads/rows'
import { queuePushes } from '../pushes/queue'
import { isOpen, type TaskRow, writeTask } from './rows'

type Assignee = Pick<TaskRow, 'assignee_id' | 'assignee_name'>

export function findAssignee({ db }: AccountScope, userId: string): Promise<Assignee | undefined> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['user_id as assignee_id', 'users.name as assignee_name'])
    .where('user_id', '=', userId)
    .executeTakeFirst()
}

export async function requireAssignee(scope: AccountScope, userId: string): Promise<Assignee> {
  const assignee = await findAssignee(scope, userId)
  if (!assignee) throw invalid({ assignee_id: 'Choose someone on your team' })
  return assignee
}

export async function alertAssignee(change: Change, giver: Caller, lead: LeadRow, task: TaskRow): Promise<void> {
  if (task.assignee_id === giver.userId || !isOpen(task)) return
  await queuePushes(change, [{ userId: task.assignee_id }], {
    type: 'task_assigned',
    lead_id: lead.id,
    task_id: task.id,
    title: `${giver.name} gave you a task`,
    body: `${task.title} · ${lead.name}`,
    silent: false,
  })
}

/** Gives a departing member's open tasks to someone who stays, with no push. Resolves to how many there were. */
export async function handOverTasks(change: Change, fromUserId: string, toUserId: string): Promise<number> {
  const heir = await requireAssignee(change, toUserId)
  const tasks = await change.db
    .selectFrom('tasks')
    .selectAll()
    .where('assignee_id', '=', fromUserId)
    .where('done', '=', false)
    .where('deleted_at', 'is', null)
    .execute()
  for (const task of tasks) await writeTask(change, task, { ...task, ...heir })
  if (tasks.length > 0) change.emit(syncNotice(rooms.account(change.accountId), 'tasks'))
  return tasks.length
}
