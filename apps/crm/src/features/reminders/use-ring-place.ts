import type { Task } from '@leadcrm/contract/tasks'
import { Platform } from 'react-native'
import { useMe } from '@/api/account-queries'
import { useNotificationPermission } from '@/platform/notification-permission'
import { useAgenda } from './agenda'
import { type RingPlace, ringPlace } from './ring-place'

/** Null for a colleague's task: it rings for them alone, on devices that are their business. */
export function useRingPlace(task: Task, now: number): RingPlace | null {
  const agenda = useAgenda().data
  const mine = useMe().data?.user.id === task.assignee_id
  const { permission } = useNotificationPermission()
  if (!agenda || !mine || !task.remind_at || Date.parse(task.remind_at) <= now) return null
  const notificationsOff = permission !== null && permission !== 'granted'
  return ringPlace(task, agenda, { isPhone: Platform.OS !== 'web', notificationsOff })
}
