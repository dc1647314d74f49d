import { localNotificationId, remindAt, type Task } from '@leadcrm/contract/tasks'
import type { AccountScope, AccountTables } from '@leadcrm/db'
import type { Selectable } from 'kysely'
import type { Change } from '../../core/backend'
import { idTaken } from '../../core/problem'

export type TaskRow = Selectable<AccountTables['tasks']>

/** What callers decide. `writeTask` works out the rest. */
export type TaskState = Omit<TaskRow, 'seq' | 'account_id' | 'remind_at' | keyof RingState>
type RingState = Pick<TaskRow, 'ring_owed_at' | 'unanswered'>

// A reopened task's row still says who had done it, for Undo.
const NOT_DONE = { done_at: null, done_by: null, done_by_name: null }

export function toTask(row: TaskRow): Task {
  return { ...row, ...(!row.done && NOT_DONE), local_notification_id: row.remind_at && localNotificationId(row.id) }
}

/** Deleted ones too. */
export function findTask({ db }: AccountScope, id: string): Promise<TaskRow | undefined> {
  return db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst()
}

export function isOpen({ done, deleted_at }: Pick<TaskRow, 'done' | 'deleted_at'>): boolean {
  return !done && deleted_at === null
}

function ringState(before: TaskRow | null, after: TaskState, now: string): RingState {
  const ring = remindAt(after)
  if (!isOpen(after) || ring === null) return { ring_owed_at: null, unanswered: false }
  const sameRing = before && isOpen(before) && before.remind_at === ring && before.assignee_id === after.assignee_id
  if (sameRing) return { ring_owed_at: before.ring_owed_at, unanswered: before.unanswered }
  return { ring_owed_at: ring > now ? ring : null, unanswered: false }
}

/** Every write to a task goes through here, so that its ring always follows it. `before` is null for a new one. */
export async function writeTask(change: Change, before: TaskRow | null, state: TaskState): Promise<TaskRow> {
  const { seq: _seq, account_id: _account, ...decided } = state as TaskRow
  const columns = { ...decided, remind_at: remindAt(state), ...ringState(before, state, change.now) }
  const write = before
    ? change.db.updateTable('tasks').set(columns).where('seq', '=', before.seq).returningAll()
    : change.db
        .insertInto('tasks')
        .values(columns)
        .onConflict((same) => same.column('id').doNothing())
        .returningAll()
  const row = await write.executeTakeFirst()
  if (!row) throw idTaken()
  return row
}
