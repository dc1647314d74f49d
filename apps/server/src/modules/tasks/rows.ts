import { localNotificationId, type Task } from '@leadcrm/contract/tasks'
import type { AccountTables } from '@leadcrm/db'
import type { Selectable } from 'kysely'

export type TaskRow = Selectable<AccountTables['tasks']>

export function toTask(row: TaskRow): Task {
  return { ...row, local_notification_id: row.remind_at && localNotificationId(row.id) }
}
