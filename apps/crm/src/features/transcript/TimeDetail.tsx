import type { Lead } from '@leadcrm/contract/leads'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { leadHref } from '@/components/common/lead-links'
import { Button } from '@/components/ui/Button'
import type { AskedTime } from './asked-time'
import { DetailRow } from './DetailRow'
import { useTimeAction } from './use-time-action'

interface TimeDetailProps {
  lead: Lead
  time: AskedTime
  onShow: () => void
}

/** The time among the key details. One that is past is shown, but nothing is offered for it. */
export function TimeDetail({ lead, time, onShow }: TimeDetailProps): ReactNode {
  const { taskId, create } = useTimeAction(lead, time)
  return (
    <DetailRow icon={CalendarClock} text={time.label} remark={time.past ? 'passed' : undefined} onShow={onShow}>
      {taskId ? (
        <Button variant="plain" label="View task" href={leadHref(lead.id, { tab: 'activity', task: taskId })} />
      ) : (
        create && <Button variant="plain" label="Create task" onPress={create} />
      )}
    </DetailRow>
  )
}
