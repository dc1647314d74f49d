import type { Lead } from '@leadcrm/contract/leads'
import { shorten } from '@leadcrm/contract/text'
import { useQuoteLinks } from '@/features/activity/activity-queries'
import { openSheet } from '@/features/follow-up/sheets'
import type { AskedTime } from './asked-time'

interface TimeAction {
  /** The task that was already made from this time. */
  taskId?: string
  /** Opens a new task due then. Nothing is offered for a time that is past or has its task. */
  create?: () => void
}

export function useTimeAction(lead: Lead, time: AskedTime | null): TimeAction {
  const made = useQuoteLinks(lead.id).data?.findLast(
    (link) => link.kind === 'task' && link.message_id === time?.messageId,
  )
  if (made) return { taskId: made.id }
  if (!time || time.past) return {}
  return {
    create: () =>
      openSheet({
        kind: 'task',
        leadId: lead.id,
        message: { id: time.messageId },
        title: `Follow up with ${shorten(lead.name, 60)}`,
        dueAt: time.at,
      }),
  }
}
