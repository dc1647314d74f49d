import { type ReactNode, useState } from 'react'
import { ChipGroup } from '@/components/ui/Chip'
import { useNow } from '@/lib/use-now'
import { type QuickTime, quickTimes } from './quick-times'

interface QuickTimeChipsProps {
  label: string
  value: string | null
  onChange: (at: string) => void
  /** A first chip, for no time at all. */
  none?: { chosen: boolean; onChoose: () => void }
}

const NONE = 'None'

/** The times count from the tap, since a form may have stood open for a whole call, or overnight. */
export function QuickTimeChips({ label, value, onChange, none }: QuickTimeChipsProps): ReactNode {
  const times = quickTimes(useNow())
  // Remembered, so that "In 1 hour" stays chosen as the minutes pass.
  const [tapped, setTapped] = useState<QuickTime>()
  const chosen = none?.chosen ? NONE : [...times, tapped].find((time) => time?.at === value)?.label
  const names = [...(none ? [NONE] : []), ...times.map((time) => time.label)]

  const choose = (name: string | undefined): void => {
    const time = times.find((each) => each.label === name)
    setTapped(time)
    if (time) onChange(time.at)
    else none?.onChoose()
  }

  const choices = names.map((name) => ({ label: name, value: name }))
  return <ChipGroup label={label} choices={choices} value={chosen} onChange={choose} />
}
