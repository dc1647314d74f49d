import type { Task } from '@leadcrm/contract/tasks'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { useRingPlace } from '@/features/reminders/use-ring-place'
import { space } from '@/theme/tokens'
import { ringWords } from './task-words'

/** The last line of an open task's row. */
export function RingLine({ task, now }: { task: Task; now: number }): ReactNode {
  const words = ringWords(task, now)
  const place = useRingPlace(task, now)
  if (!words) return null
  return (
    <View style={styles.line}>
      <Icon glyph={BellRing} size={12} />
      <Txt variant="caption" tone="secondary" tabular style={styles.words}>
        {words}
        {place && <Txt variant="caption" tone={place.warning ? 'warning' : 'secondary'}>{` · ${place.words}`}</Txt>}
      </Txt>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: 1 },
  words: { flexShrink: 1 },
})
