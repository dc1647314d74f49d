import type { Lead } from '@leadcrm/contract/leads'
import { shorten } from '@leadcrm/contract/text'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { leadHref } from '@/components/common/lead-links'
import { Button } from '@/components/ui/Button'
import { useQuoteLinks } from '@/features/activity/activity-queries'
import { openSheet } from '@/features/follow-up/sheets'
import type { AskedTime } from './asked-time'
import { DetailRow } from './DetailRow'

interface TimeDetailProps {
  lead: Lead
  time: AskedTime
  onShow: () => void
}

/** The time among the key details. One that is past is shown, but nothing is offered for it. */
export function TimeDetail({ lead, time, onShow }: TimeDetailProps): ReactNode {
  const made = useQuoteLinks(lead.id).data?.findLast(
    (link) => link.kind === 'task' && link.message_id === time.messageId,
  )
  const create = (): void =>
    openSheet({
      kind: 'task',
      leadId: lead.id,
      message: { id: time.messageId },
      title: `Follow up with ${shorten(lead.name, 60)}`,
      dueAt: time.at,
    })
  return (
    <DetailRow icon={CalendarClock} text={time.label} remark={time.past ? 'passed' : undefined} onShow={onShow}>
      {made ? (
        <Button variant="plain" label="View task" href={leadHref(lead.id, { tab: 'activity', task: made.id })} />
      ) : (
        !time.past && <Button variant="plain" label="Create task" onPress={create} />
      )}
    </DetailRow>
  )
}
