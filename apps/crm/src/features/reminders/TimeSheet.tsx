import { MESSAGES } from '@leadcrm/contract/errors'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Clock from 'lucide-react-native/icons/clock'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { DateTimeField } from '@/components/ui/DateTimeField'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { Txt } from '@/components/ui/Txt'
import type { QuickTime } from '@/features/tasks/quick-times'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'

interface TimeSheetProps {
  /** Also the label of the button that confirms a picked time. */
  title: string
  about: string
  timesAt: (now: number) => QuickTime[]
  onChoose: (at: string) => void
  onClose: () => void
}

/** Asks when to ring: one tap for a usual time, or any other from the picker. */
export function TimeSheet({ title, about, timesAt, onChoose, onClose }: TimeSheetProps): ReactNode {
  const online = useCanSave()
  const now = useNow()
  const times = timesAt(now)
  const [picked, setPicked] = useState<{ at: string | null; error?: string }>()

  function choose(at: string | null): void {
    if (at === null) return setPicked({ at, error: 'Choose a date and time' })
    if (Date.parse(at) <= Date.now()) return setPicked({ at, error: MESSAGES.reminderPassed })
    onClose()
    onChoose(at)
  }

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        picked && (
          <>
            <Button grow label="Back" onPress={() => setPicked(undefined)} />
            <Button grow variant="primary" label={title} disabled={!online} onPress={() => choose(picked.at)} />
          </>
        )
      }
    >
      <Txt tone="secondary" numberOfLines={2}>
        {about}
      </Txt>
      {!online && <Banner icon={WifiOff} title="You can't change reminders while offline" />}
      {picked ? (
        <DateTimeField label="Ring at" value={picked.at} error={picked.error} onChange={(at) => setPicked({ at })} />
      ) : (
        <View>
          {times.map(({ label, at }) => (
            <MenuRow
              key={label}
              icon={Clock}
              label={label}
              detail={formatMoment(at, now)}
              disabled={!online}
              onPress={() => choose(at)}
            />
          ))}
          <MenuRow
            icon={CalendarClock}
            label="Pick a time"
            disabled={!online}
            onPress={() => setPicked({ at: times[0]!.at })}
          />
        </View>
      )}
    </Sheet>
  )
}
