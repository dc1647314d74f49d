import type { Lead } from '@leadcrm/contract/leads'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import type { AskedTime } from './asked-time'
import { DetailRow } from './DetailRow'

interface TimeDetailProps {
  lead: Lead
  time: AskedTime
  onShow: () => void
}

/** The time among the key details. One that is past is shown, but nothing is offered for it. */
export function TimeDetail({ time, onShow }: TimeDetailProps): ReactNode {
  return <DetailRow icon={CalendarClock} text={time.label} remark={time.past ? 'passed' : undefined} onShow={onShow} />
}
