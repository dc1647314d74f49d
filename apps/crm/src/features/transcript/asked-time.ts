import type { ChatMentions } from '@leadcrm/contract/mentions'
import { addHours } from 'date-fns/addHours'
import { endOfDay } from 'date-fns/endOfDay'
import { startOfHour } from 'date-fns/startOfHour'
import { formatClock, formatDay } from '@/lib/time'

/** When the visitor asked or agreed to be followed up. */
export interface AskedTime {
  messageId: string
  /** "Tomorrow, 2:00 PM", "This morning", "Mar 15" */
  label: string
  /** A task's due time. It is only a suggestion if the visitor named no hour. */
  at: string
  past: boolean
}

const HOUR_FOR_A_BARE_DAY = '09:00'
/** How long a morning, afternoon or evening lasts after the hour that the server suggests for it. */
const PART_OF_DAY_HOURS = 3

/** A stretch of time is past only once it is over. During it, the next full hour is suggested. */
function within(from: Date, until: Date, now: number): Pick<AskedTime, 'at' | 'past'> {
  const at = from.getTime() > now ? from : new Date(Math.min(addHours(startOfHour(now), 1).getTime(), until.getTime()))
  return { at: at.toISOString(), past: until.getTime() <= now }
}

export function askedTime(
  { follow_up, follow_up_day }: Pick<ChatMentions, 'follow_up' | 'follow_up_day'>,
  now: number,
): AskedTime | null {
  if (follow_up) {
    const { at, message_id, part_of_day } = follow_up
    const day = formatDay(at, now)
    const label = part_of_day ? `${day === 'Today' ? 'This' : day} ${part_of_day}` : `${day}, ${formatClock(at)}`
    return {
      messageId: message_id,
      label,
      ...within(new Date(at), addHours(at, part_of_day ? PART_OF_DAY_HOURS : 0), now),
    }
  }
  if (!follow_up_day) return null
  // With no offset, this is read in the device's zone, and so stays on the day that was named.
  const morning = new Date(`${follow_up_day.date}T${HOUR_FOR_A_BARE_DAY}`)
  const label = formatDay(morning.getTime(), now)
  return { messageId: follow_up_day.message_id, label, ...within(morning, endOfDay(morning), now) }
}
