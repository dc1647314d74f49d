import type { ReactNode } from 'react'
import { snoozeTask } from '@/features/tasks/task-actions'
import { lastKnown, useKeepRinging } from './agenda'
import { askSnooze, useSnoozing } from './answers'
import { snoozeTimes } from './snooze-times'
import { TimeSheet } from './TimeSheet'

/** Mounted once in the signed-in layout. */
export function ReminderHost(): ReactNode {
  useKeepRinging()
  const { task } = useSnoozing()
  if (!task) return null
  const leadName = lastKnown({ task_id: task.id })?.lead_name
  return (
    <TimeSheet
      title="Snooze"
      about={leadName ? `${leadName} · ${task.title}` : task.title}
      timesAt={(now) => snoozeTimes(task.remind_at, now)}
      onChoose={(at) => void snoozeTask(task, at)}
      onClose={() => askSnooze(null)}
    />
  )
}
