import type { Lead } from '@leadcrm/contract/leads'
import { OUTCOME_LABELS } from '@leadcrm/contract/notes'
import { isOverdue } from '@leadcrm/contract/tasks'
import { shorten } from '@leadcrm/contract/text'
import { isSameDay } from 'date-fns/isSameDay'
import { formatClock, formatDay, formatMinutes, minutesSince } from '@/lib/time'
import type { Tone } from '@/theme/tokens'

/** From here on, a visitor's wait is shown as a warning. */
const LONG_WAIT_MINUTES = 15
/** Leaves room on the row for when the task is due. */
const TITLE_LENGTH = 18

interface NextStep {
  text: string
  tone: Tone
}

export function isFinished({ status }: Pick<Lead, 'status'>): boolean {
  return status === 'closed' || status === 'lost'
}

/** "Voicemail · Maria" */
export function contactWords({ outcome, author_name }: NonNullable<Lead['last_contact']>): string {
  return `${OUTCOME_LABELS[outcome]} · ${author_name.split(' ')[0]}`
}

/** How long a New lead has gone with no contact. */
export function waiting(lead: Lead, now: number): NextStep | null {
  if (lead.status !== 'new' || lead.last_contact) return null
  const minutes = minutesSince(lead.created_at, now)
  const urgent = lead.source === 'chat' && minutes >= LONG_WAIT_MINUTES
  return { text: `Waiting ${formatMinutes(minutes)}`, tone: urgent ? 'warning' : 'secondary' }
}

/** The one line about follow-up on a lead's row: its next task, or else the last contact, or else its wait. */
export function nextStep(lead: Lead, now: number): NextStep | null {
  const { next_task: task, last_contact: contact } = lead
  if (!task) return contact ? { text: contactWords(contact), tone: 'secondary' } : waiting(lead, now)
  const title = shorten(task.title, TITLE_LENGTH)
  if (isOverdue(task, now)) return { text: `${title} · overdue`, tone: 'danger' }
  const due = isSameDay(task.due_at, now) ? formatClock(task.due_at) : formatDay(task.due_at, now)
  return { text: `${title} · ${due}`, tone: 'secondary' }
}
