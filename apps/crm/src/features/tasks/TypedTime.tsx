import { LIMITS } from '@leadcrm/contract/limits'
import { useQuery } from '@tanstack/react-query'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { readWhen } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { Button } from '@/components/ui/Button'
import { formatMoment } from '@/lib/time'
import { useSettled } from '@/lib/use-settled'
import { space } from '@/theme/tokens'
import { withoutPhrase } from './task-form'

interface TypedTimeProps {
  title: string
  dueAt: string | null
  now: number
  onAccept: (values: { title: string; due_at: string }) => void
}

/** Offers a time that is typed in the title as the due time. */
export function TypedTime({ title, dueAt, now, onAccept }: TypedTimeProps): ReactNode {
  const text = useSettled(title)
  const { data: found } = useQuery({
    queryKey: keys.typedTime(text),
    queryFn: async () => {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
      return { text, ...(await readWhen({ query: { text, timezone: timeZone } })) }
    },
    enabled: text.trim() !== '' && text.length <= LIMITS.taskTitleLength,
    placeholderData: (previous) => previous,
    gcTime: 0,
  })
  const at = found?.at
  // The offer stays while more is typed after the phrase, but not once the phrase itself may have changed.
  if (!at || at === dueAt || Date.parse(at) <= now || !title.startsWith(found.text.slice(0, found.end ?? 0)))
    return null
  return (
    <Button
      variant="plain"
      icon={CalendarClock}
      label={`Set due to ${formatMoment(at, now)}`}
      onPress={() => onAccept({ title: withoutPhrase(title, found), due_at: at })}
      frameStyle={styles.offer}
    />
  )
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -12 },
})
