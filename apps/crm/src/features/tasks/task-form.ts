import { MESSAGES } from '@leadcrm/contract/errors'
import { type FieldErrors, fieldErrors } from '@leadcrm/contract/fields'
import type { TypedWhen } from '@leadcrm/contract/mentions'
import { newTask, retimed, setsPastReminder, type Task, type TaskTiming } from '@leadcrm/contract/tasks'

export const REMINDER_CHOICES = [
  { value: null, label: 'None' },
  { value: 0, label: 'At time' },
  { value: 15, label: '15 min before' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
]

type TaskValues = Pick<Task, 'title' | 'remind_offset_min'> & { due_at: string | null; base?: Task }

/** The task's times if these values were saved. An edit that moves neither keeps the snooze. */
export function timingOf({ base, due_at, remind_offset_min }: TaskValues): TaskTiming | null {
  if (!due_at) return null
  return base ? retimed(base, { due_at, remind_offset_min }) : { due_at, remind_offset_min, snoozed_until: null }
}

/** The server's own rules. Empty if all is well. */
export function checkTask(values: TaskValues, now: number): FieldErrors {
  const errors = fieldErrors(newTask.safeParse(values).error?.issues ?? [])
  const timing = timingOf(values)
  if (errors.due_at || !timing) return { ...errors, due_at: 'Choose a date and time' }
  if (setsPastReminder(values.base ?? null, timing, now)) errors.remind_offset_min = MESSAGES.reminderPassed
  return errors
}

/** "Call back tomorrow 2pm" would be wrong by tomorrow, so the phrase goes once it is the due time. */
export function withoutPhrase(title: string, { start, end }: Pick<TypedWhen, 'start' | 'end'>): string {
  if (start === null || end === null) return title
  const rest = `${title.slice(0, start).trimEnd()} ${title.slice(end).trimStart()}`
  return rest.replace(/^[\s,:;.-]+|[\s,:;-]+$/g, '').replace(/ ([,.;:!?])/, '$1') || title
}
