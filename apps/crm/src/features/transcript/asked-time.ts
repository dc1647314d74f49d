import type { ChatMentions } from '@leadcrm/contract/mentions'
import { endOfDay } from 'date-fns/endOfDay'
import { formatClock, formatDay } from '@/lib/time'

/** When the visitor asked or agreed to be followed up. */
export interface AskedTime {
  messageId: string
  /** "Tomorrow, 2:00 PM", "Mon, morning", "Mar 15" */
  label: string
  /** A task's due time. It is only a suggestion if the visitor named no hour. */
  at: string
  past: boolean
}

const HOUR_FOR_A_BARE_DAY = '09:00'

export function askedTime({ follow_up, follow_up_day }: ChatMentions, now: number): AskedTime | null {
  if (follow_up) {
    const { at, message_id, part_of_day } = follow_up
    const label = `${formatDay(at, now)}, ${part_of_day ?? formatClock(at)}`
    return { messageId: message_id, label, at, past: Date.parse(at) <= now }
  }
  if (!follow_up_day) return null
  // With no offset, this is read in the device's zone, and so stays on the day that was named.
  const morning = new Date(`${follow_up_day.date}T${HOUR_FOR_A_BARE_DAY}`).getTime()
  const dayEnd = endOfDay(morning).getTime()
  const nextHour = Math.ceil((now + 1) / 3_600_000) * 3_600_000
  return {
    messageId: follow_up_day.message_id,
    label: formatDay(morning, now),
    at: new Date(Math.min(Math.max(morning, nextHour), dayEnd)).toISOString(),
    past: dayEnd <= now,
  }
}
