import { CHANNELS } from '@leadcrm/contract/pushes'
import { REMINDER_CATEGORY } from '@leadcrm/contract/reminders'
import { localNotificationId } from '@leadcrm/contract/tasks'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { readNotificationPermission } from './notification-permission'
import { notifications } from './notifications'
import type { DeviceNotice, ReminderNotice, Scheduler } from './reminder-scheduler.types'

// Phones only: a browser cannot schedule a notification.

/** Also finds the id inside the address that Android's side makes up for a notification that it did not post itself. */
const TASK_IN_ID = new RegExp(localNotificationId('([0-9a-f-]{36})'))

function noticesAmong(requests: Notifications.NotificationRequest[]): DeviceNotice[] {
  return requests.flatMap(({ identifier, content: { title, body, data } }) => {
    const task_id = data?.type === 'reminder' ? data.task_id : TASK_IN_ID.exec(identifier)?.[1]
    if (typeof task_id !== 'string') return []
    const remind_at = typeof data?.remind_at === 'string' ? data.remind_at : null
    return { id: identifier, task_id, remind_at, title: title ?? '', body: body ?? '' }
  })
}

/** A date is an instant on both platforms, so a change of time zone moves nothing. */
function triggerAt(date: Date): Notifications.NotificationTriggerInput {
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNELS.reminders }
}

async function post(notice: ReminderNotice, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  const { title, body, task_id, lead_id, remind_at } = notice
  const data = { type: 'reminder', task_id, lead_id, remind_at }
  await Notifications.scheduleNotificationAsync({
    identifier: localNotificationId(task_id),
    content: { title, body, data, sound: true, categoryIdentifier: REMINDER_CATEGORY },
    trigger,
  })
}

export const scheduler: Scheduler = {
  // Reading the permission also makes Android's channels.
  allowed: async () => (await readNotificationPermission()) === 'granted',
  pending: async () => noticesAmong(await Notifications.getAllScheduledNotificationsAsync()),
  shown: async () => noticesAmong((await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request)),
  schedule: (notice) => post(notice, triggerAt(new Date(notice.remind_at))),
  show: (notice) => post(notice, Platform.OS === 'android' ? { channelId: CHANNELS.reminders } : null),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: notifications.dismiss,
}

/** A button that does not open the app reaches no listener when the app was killed. */
export async function setReminderButtons(labels: Record<string, string>): Promise<void> {
  const buttons = Object.entries(labels).map(([identifier, buttonTitle]) => ({
    identifier,
    buttonTitle,
    options: { opensAppToForeground: true },
  }))
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY, buttons)
}

export async function scheduleTest(words: { title: string; body: string }, at: Date): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: 'test-reminder',
    content: { ...words, sound: true, data: { type: 'reminder' } },
    trigger: triggerAt(at),
  })
}

export async function cancelEverything(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Notifications.dismissAllNotificationsAsync()
}
