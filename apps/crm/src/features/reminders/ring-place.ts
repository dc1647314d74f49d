import { type Agenda, MOST_ARMED } from '@leadcrm/contract/reminders'
import type { Task } from '@leadcrm/contract/tasks'

export interface RingPlace {
  words: string
  /** The user has a phone, and it will stay silent unless they do something. */
  warning: boolean
}

export interface ThisDevice {
  isPhone: boolean
  notificationsOff: boolean
}

/** Where one of the user's own reminders will ring. Null while a change to it is still on its way round. */
export function ringPlace(task: Pick<Task, 'id' | 'remind_at'>, agenda: Agenda, device: ThisDevice): RingPlace | null {
  const isThis = (ring: Agenda['armed'][number]): boolean =>
    ring.task_id === task.id && ring.remind_at === task.remind_at
  const fine = (words: string): RingPlace => ({ words, warning: false })

  if (agenda.armed.some(isThis)) return fine('Set on your phone')
  if (device.isPhone && device.notificationsOff) return { words: 'Only while the app is open', warning: true }
  if (agenda.phone === 'with_push') return fine('Pushed to your phone')
  if (agenda.phone === 'none') return device.isPhone ? null : fine('In your browser, if open')

  const lastArmed = agenda.upcoming[MOST_ARMED - 1]
  const amongSoonest = agenda.upcoming.slice(0, MOST_ARMED).some(isThis)
  if (lastArmed && !amongSoonest && task.remind_at! >= lastArmed.remind_at)
    return fine('On your phone, nearer the time')
  if (!amongSoonest || device.isPhone) return null
  return { words: 'Browser only, until you open the phone app', warning: true }
}
