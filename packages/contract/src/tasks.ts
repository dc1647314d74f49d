import { z } from 'zod'
import { flagField, idField, instantField, requiredText, storedId, storedInstant } from './fields'
import { LIMITS } from './limits'
import { pageQuery } from './paging'
import { quotedMessageField, quoteFields } from './quotes'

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
  /** Names are kept with the task, so they outlast a membership. */
  done_by_name: z.string().nullable(),
  assignee_id: storedId,
  assignee_name: z.string(),
  creator_id: storedId,
  ...quoteFields,
  local_notification_id: z.string().nullable(),
  created_at: storedInstant,
})
export type Task = z.infer<typeof task>

/** Elapsed minutes before the due time. 0 rings at the due time; null is no reminder. */
const REMIND_OFFSETS = [0, 15, 60, 1440]
const OFFSET_MESSAGE = 'Remind 0, 15, 60 or 1440 minutes before'

const editableFields = z.object({
  title: requiredText('Title', LIMITS.taskTitleLength),
  due_at: instantField,
  remind_offset_min: z
    .number(OFFSET_MESSAGE)
    .refine((minutes: number) => REMIND_OFFSETS.includes(minutes), OFFSET_MESSAGE)
    .meta({ description: OFFSET_MESSAGE })
    .nullish(),
  assignee_id: idField.optional(),
})

export const newTask = editableFields.extend({ id: idField.optional(), message_id: quotedMessageField })
export type NewTask = z.infer<typeof newTask>

export const taskPatch = editableFields.partial().extend({
  done: z.boolean('Use true or false').optional(),
  snoozed_until: instantField.nullish(),
  /** Puts back earlier values: a time may be past, no one is alerted, and a reopened task is done as it first was. */
  undo: z.boolean().optional(),
})
export type TaskPatch = z.infer<typeof taskPatch>

export const taskParams = z.object({ id: idField, task_id: idField })
export const tasksQuery = pageQuery.extend({ done: flagField.optional() })

export type TaskTiming = Pick<Task, 'due_at' | 'remind_offset_min' | 'snoozed_until'>

export function remindAt({ due_at, remind_offset_min, snoozed_until }: TaskTiming): string | null {
  if (snoozed_until !== null) return snoozed_until
  return remind_offset_min === null ? null : new Date(Date.parse(due_at) - remind_offset_min * 60_000).toISOString()
}

/** A new due time or offset clears the snooze. */
export function retimed(before: TaskTiming, wanted: Partial<TaskTiming>): TaskTiming {
  const { due_at = before.due_at, remind_offset_min = before.remind_offset_min } = wanted
  const moved = due_at !== before.due_at || remind_offset_min !== before.remind_offset_min
  const { snoozed_until = moved ? null : before.snoozed_until } = wanted
  return { due_at, remind_offset_min, snoozed_until }
}

/**
 * Whether to refuse with "Reminder time has passed": only when a time is being set, so that an overdue task can still
 * be renamed, completed or have its snooze taken off. `before` is null for a new task.
 */
export function setsPastReminder(before: TaskTiming | null, after: TaskTiming, now: number): boolean {
  const setsTime =
    after.due_at !== before?.due_at ||
    after.remind_offset_min !== before.remind_offset_min ||
    (after.snoozed_until !== null && after.snoozed_until !== before.snoozed_until)
  const ring = remindAt(after)
  return setsTime && ring !== null && Date.parse(ring) <= now
}

export function isOverdue({ due_at, done }: Pick<Task, 'due_at' | 'done'>, now: number): boolean {
  return !done && Date.parse(due_at) < now
}

/** The same on every device, so that any of them can cancel it. */
export function localNotificationId(taskId: string): string {
  return `task-${taskId}`
}
