import type { ChatMessage } from '../src/modules/mentions/read-chat'

export const CHICAGO = { timezone: 'America/Chicago', country: 'US' }
export const LONDON = { timezone: 'Europe/London', country: 'GB' }
/** Friday, 10:00 in Chicago. The clocks go forward there on the Sunday. */
export const FRIDAY = '2027-03-12T16:00:00.000Z'

/** Turns are split at " | ", and the operator's start with "> ". */
export function chat(script: string, sent_at = FRIDAY): ChatMessage[] {
  return script.split(' | ').map((turn, index) => ({
    id: String(index),
    sender: turn.startsWith('> ') ? 'operator' : 'visitor',
    text: turn.replace(/^> /, ''),
    sent_at,
  }))
}

const chicagoClock = new Intl.DateTimeFormat('sv', {
  timeZone: CHICAGO.timezone,
  dateStyle: 'short',
  timeStyle: 'short',
})
export const inChicago = (at?: string | null) => (at ? chicagoClock.format(new Date(at)).replace('2027-', '') : '')
