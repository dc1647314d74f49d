import { CHANNELS } from '@leadcrm/contract/pushes'
import { ringKey } from '@leadcrm/contract/reminders'
import { localNotificationId } from '@leadcrm/contract/tasks'
import { getAgenda } from '@/api/generated'
import { readNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import type { NotificationData } from '@/platform/notifications.types'
import type { Ringer } from './ringer.types'

/** The ring that each of this tab's notifications is for. */
const shown = new Map<string, string>()
let testTimer: ReturnType<typeof setTimeout> | undefined

async function notify(key: string, words: { title: string; body: string }, data: NotificationData): Promise<void> {
  if ((await readNotificationPermission()) !== 'granted') return
  const { title, body } = words
  await notifications.show({ key, title, body, silent: false, channel: CHANNELS.reminders, data })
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
    return { agenda, missed }
  },

  async ringPushed(notice) {
    const { task_id, lead_id, remind_at } = notice
    const key = localNotificationId(task_id)
    await notify(key, notice, { type: 'reminder', task_id, lead_id, remind_at })
    shown.set(key, ringKey(notice))
  },

  async ringTest(words, delayMs) {
    clearTimeout(testTimer)
    testTimer = setTimeout(() => void notify('test-reminder', words, { type: 'reminder' }), delayMs)
  },
}
