import { fold } from '@leadcrm/contract/text'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { updateAccount } from '@/api/generated'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { TextField } from '@/components/ui/TextField'
import { Txt } from '@/components/ui/Txt'
import { EntryProblem } from '@/features/session/EntryField'
import { useAdminChange } from './use-admin-change'

const MOST_SHOWN = 60

/** "America/New York · Eastern Time". People know the second part, and some cities are listed under an old name. */
function describe(timeZone: string): { zone: string; label: string } {
  const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts()
  return {
    zone: timeZone,
    label: `${timeZone.replaceAll('_', ' ')} · ${parts.find(({ type }) => type === 'timeZoneName')?.value}`,
  }
}

export function TimeZoneSheet({ current, onClose }: { current: string; onClose: () => void }): ReactNode {
  const [search, setSearch] = useState('')
  const change = useAdminChange((timezone: string) => updateAccount({ body: { timezone } }))
  const likely = [current, Intl.DateTimeFormat().resolvedOptions().timeZone, 'UTC']
  const [zones] = useState(() => [...new Set([...likely, ...Intl.supportedValuesOf('timeZone')])].map(describe))
  const wanted = fold(search.trim().replaceAll('_', ' '))
  const found = zones.filter(({ zone, label }) => (wanted ? fold(label).includes(wanted) : likely.includes(zone)))

  return (
    <Sheet open title="Time zone" onClose={onClose}>
      <TextField
        label="City or zone"
        placeholder="Such as Denver or Pacific Time"
        autoFocus
        value={search}
        onChangeText={setSearch}
      />
      <EntryProblem problem={change.error} />
      {found.length === 0 ? (
        <Txt tone="secondary">No zone matches. Try the nearest large city.</Txt>
      ) : (
        <View role="radiogroup" aria-label="Time zone">
          {found.slice(0, MOST_SHOWN).map(({ zone, label }) => (
            <MenuRow
              key={zone}
              label={label}
              checked={zone === current}
              disabled={change.isPending}
              onPress={() => change.mutate(zone, { onSuccess: onClose })}
            />
          ))}
        </View>
      )}
    </Sheet>
  )
}
