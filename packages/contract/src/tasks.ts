import { z } from 'zod'
import { storedId, storedInstant } from './fields'

export const task = z.object({
  id: storedId,
  lead_id: storedId,
  title: z.string(),
  due_at: storedInstant,
  remind_offset_min: z.number().nullable(),
  remind_at: storedInstant.nullable(),
  snoozed_until: storedInstant.nullable(),
  done: z.boolean(),
  done_at: storedInstant.nullable(),
  done_by: storedId.nullable(),
  assignee_id: storedId,
  creator_id: storedId,
  message_id: z.string().nullable(),
  local_notification_id: z.string().nullable(),
  created_at: storedInstant,
})
export type Task = z.infer<typeof task>

/** The same on every device, so that any of them can cancel it. */
export function localNotificationId(taskId: string): string {
  return `task-${taskId}`
}
