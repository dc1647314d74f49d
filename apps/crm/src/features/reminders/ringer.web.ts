import { CHANNELS } from '@leadcrm/contract/pushes'
import { ringKey } from '@leadcrm/contract/reminders'
import { localNotificationId } from '@leadcrm/contract/tasks'
import { getAgenda } from '@/api/generated'
import { claim } from '@/features/alerts/delivery'
import { hasAttention } from '@/platform/attention'
import { readNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import type { NotificationData } from '@/platform/notifications.types'
import type { ReminderNotice } from '@/platform/reminder-scheduler.types'
import { noticeFor } from './arming'
import type { Ringer } from './ringer.types'

/** The banner counts the rest. */
const MOST_AT_ONCE = 3

/** The ring that each of this tab's notifications is for. */
const shown = new Map<string, string>()
let justOpened = true
let testTimer: ReturnType<typeof setTimeout> | undefined

async function notify(key: string, words: { title: string; body: string }, data: NotificationData): Promise<void> {
  if ((await readNotificationPermission()) !== 'granted') return
  const { title, body } = words
  await notifications.show({ key, title, body, silent: false, channel: CHANNELS.reminders, data })
}

/** Shows up to `most` of those that no tab has rung yet. */
async function ringOnce(notices: ReminderNotice[], most: number): Promise<void> {
  if (notices.length === 0) return
  const fresh = await claim(notices.map(ringKey))
  for (const notice of notices.filter((each) => fresh.includes(ringKey(each))).slice(0, most)) {
    const { task_id, lead_id, remind_at } = notice
    const key = localNotificationId(task_id)
    await notify(key, notice, { type: 'reminder', task_id, lead_id, remind_at })
    shown.set(key, ringKey(notice))
  }
}

export const ringer: Ringer = {
  start: () => () => clearTimeout(testTimer),

  async sync() {
    // An answer that was already on its way knows nothing of a notification shown after it was asked for.
    const earlier = [...shown]
    const agenda = await getAgenda()
    const missed = agenda.due.filter((item) => item.unanswered)
    for (const [key, ring] of earlier) {
      if (shown.get(key) !== ring || missed.some((item) => ringKey(item) === ring)) continue
      shown.delete(key)
      await notifications.dismiss(key)
    }
    // A push is lost while the socket is down. Someone who has just opened the app needs only the banner.
    await ringOnce(missed.map(noticeFor), justOpened && hasAttention() ? 0 : MOST_AT_ONCE)
    justOpened = false
    return { agenda, missed }
  },

  ringPushed: (notice) => ringOnce([notice], 1),

  async ringTest(words, delayMs) {
    clearTimeout(testTimer)
    testTimer = setTimeout(() => void notify('test-reminder', words, { type: 'reminder' }), delayMs)
  },
}
