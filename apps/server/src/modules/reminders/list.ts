import type { Page } from '@leadcrm/contract/paging'
import type { Reminder, ReminderQuery } from '@leadcrm/contract/reminders'
import { prepare, type ScopedTables } from '@leadcrm/db'
import { type Kysely, sql, type SqlBool } from 'kysely'
import type { Caller } from '../../core/callers'
import { fromCursor, type Position, toPage } from '../../core/cursors'
import { type TaskRow, toTask } from '../tasks/rows'

type ReminderRow = TaskRow & Pick<Reminder, 'lead_name' | 'lead_phone'>

/** Spelled as in the partial indexes, which a bound value would not match. */
export const IS_OPEN = sql<SqlBool>`not tasks.done and tasks.deleted_at is null`

export function selectTasksWithLeads(db: Kysely<ScopedTables>) {
  return db
    .selectFrom('tasks')
    .innerJoin('leads', 'leads.id', 'tasks.lead_id')
    .select(['leads.name as lead_name', 'leads.phone as lead_phone'])
}

interface PageArgs extends Partial<Position> {
  assigneeId?: string
  withoutReminderToo?: true
  rows: number
}

const selectPage = prepare((db, { assigneeId, withoutReminderToo, at, seq, rows }: PageArgs) => {
  const time = withoutReminderToo ? sql`coalesce(tasks.remind_at, tasks.due_at)` : sql`tasks.remind_at`
  let query = selectTasksWithLeads(db).selectAll('tasks').where(IS_OPEN)
  if (assigneeId) query = query.where('tasks.assignee_id', '=', assigneeId)
  if (!withoutReminderToo) query = query.where('tasks.remind_at', 'is not', null)
  // Not a row comparison, with which SQLite cannot seek in an index on an expression.
  if (at) query = query.where(sql<SqlBool>`${time} >= ${at} and (${time} > ${at} or tasks.seq > ${seq})`)
  return query.orderBy(time).orderBy('tasks.seq').limit(rows)
})

function toReminder(row: ReminderRow): Reminder {
  return { ...toTask(row), lead_name: row.lead_name, lead_phone: row.lead_phone }
}

export async function listReminders({ scope, userId }: Caller, query: ReminderQuery): Promise<Page<Reminder>> {
  const rows = await selectPage(scope, {
    assigneeId: query.scope === 'mine' ? userId : undefined,
    withoutReminderToo: query.all || undefined,
    rows: query.limit + 1,
    ...fromCursor(query.cursor),
  })
  const { items, next_cursor } = toPage(rows, query.limit, (row) => ({ at: row.remind_at ?? row.due_at, seq: row.seq }))
  return { items: items.map(toReminder), next_cursor }
}
