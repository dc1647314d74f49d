import type { Ddl } from '../ddl'

const OPEN = 'not done and deleted_at is null'
const LISTED_AT = '(coalesce(remind_at, due_at))'

export function reminderTables({ instant, clustered }: Ddl): string[] {
  return [
    // One index for each view of the list, so that a page reads no row that it does not show.
    `create index reminders_by_assignee on tasks (account_id, assignee_id, remind_at, seq) where ${OPEN} and remind_at is not null`,
    `create index reminders_by_account on tasks (account_id, remind_at, seq) where ${OPEN} and remind_at is not null`,
    `create index open_tasks_by_assignee on tasks (account_id, assignee_id, ${LISTED_AT}, seq) where ${OPEN}`,
    `create index open_tasks_by_account on tasks (account_id, ${LISTED_AT}, seq) where ${OPEN}`,
    'create index rings_owed on tasks (ring_owed_at) where ring_owed_at is not null',
    `create table armed_reminders (
      account_id text not null,
      session_id text not null references sessions (id) on delete cascade,
      task_id text not null references tasks (id) on delete cascade,
      remind_at ${instant} not null,
      primary key (session_id, task_id, remind_at)
    ) ${clustered}`,
    'create index armed_reminders_by_task on armed_reminders (task_id, remind_at)',
  ]
}
