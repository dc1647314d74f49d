import { isOverdue, remindAt, type Task, type TaskTiming } from '@leadcrm/contract/tasks'
import { isSameDay } from 'date-fns/isSameDay'
import { formatClock, formatMoment } from '@/lib/time'

/** "Tomorrow 2:00 PM", "Overdue · Yesterday 4:00 PM" */
export function dueWords(task: Pick<Task, 'due_at' | 'done'>, now: number): string {
  return `${isOverdue(task, now) ? 'Overdue · ' : ''}${formatMoment(task.due_at, now)}`
}

/** "Rings 1:45 PM", with the day if it is not the due day, or "Snoozed to 4:00 PM". Null once it is overdue and has rung. */
export function ringWords(task: TaskTiming, now: number): string | null {
  const ring = remindAt(task)
  if (ring === null || Math.max(Date.parse(ring), Date.parse(task.due_at)) <= now) return null
  if (Date.parse(ring) <= now) return `Reminder was ${formatMoment(ring, now)}`
  const time = isSameDay(ring, task.due_at) ? formatClock(ring) : formatMoment(ring, now)
  return `${task.snoozed_until ? 'Snoozed to' : 'Rings'} ${time}`
}
