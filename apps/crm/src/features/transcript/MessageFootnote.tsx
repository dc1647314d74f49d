import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import SquareCheck from 'lucide-react-native/icons/square-check'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { leadHref } from '@/components/common/lead-links'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { useQuoteLinks } from '@/features/activity/activity-queries'
import { radius, space } from '@/theme/tokens'

const MARKS = { note: { icon: StickyNote, label: 'In a note' }, task: { icon: SquareCheck, label: 'In a task' } }

/** Under a bubble: the latest note and task that were made from it, each leading there. */
export function MessageFootnote({ message }: { message: TranscriptMessage }): ReactNode {
  const links = useQuoteLinks(message.lead_id).data?.filter(({ message_id }) => message_id === message.id) ?? []
  const latest = [...new Map(links.map((link) => [link.kind, link])).values()]
  if (latest.length === 0) return null
  return (
    <View style={styles.marks}>
      {latest.map(({ kind, id }) => (
        <Tappable key={kind} href={leadHref(message.lead_id, { tab: 'activity', [kind]: id })} style={styles.mark}>
          <Icon glyph={MARKS[kind].icon} tone="accent" size={12} />
          <Txt variant="caption" weight="medium" tone="accent">
            {MARKS[kind].label}
          </Txt>
        </Tappable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: space.xs, marginVertical: -space.sm },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs, borderRadius: radius.tag },
})
