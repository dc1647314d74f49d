import type { Lead } from '@leadcrm/contract/leads'
import { formatMinutes, minutesSince } from '@/lib/time'
import type { Tone } from '@/theme/tokens'

/** From here on, the wait is shown as a warning. */
const LONG_WAIT_MINUTES = 15

export interface NextStep {
  text: string
  tone: Tone
}

/** The one line about follow-up on a lead's row and in its Info. */
export function nextStep(lead: Lead, now: number): NextStep | null {
  if (lead.source !== 'chat' || lead.status !== 'new' || lead.last_contact) return null
  const minutes = minutesSince(lead.created_at, now)
  return { text: `Waiting ${formatMinutes(minutes)}`, tone: minutes < LONG_WAIT_MINUTES ? 'secondary' : 'warning' }
}

export function isFinished({ status }: Pick<Lead, 'status'>): boolean {
  return status === 'closed' || status === 'lost'
}
