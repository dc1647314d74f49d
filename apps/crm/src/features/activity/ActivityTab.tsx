import type { LeadEvent, LeadEventType } from '@leadcrm/contract/events'
import type { Lead } from '@leadcrm/contract/leads'
import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery } from '@tanstack/react-query'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Paperclip from 'lucide-react-native/icons/paperclip'
import PenLine from 'lucide-react-native/icons/pen-line'
import Plus from 'lucide-react-native/icons/plus'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { listLeadEvents } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { byCursor, rowsOf } from '@/lib/paging'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

const EVENT_ICONS: Record<LeadEventType, Glyph> = {
  created: Plus,
  updated: PenLine,
  status_changed: CircleDot,
  note_added: StickyNote,
  file_added: Paperclip,
}

export function ActivityTab({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: keys.leadEvents(lead.id),
    queryFn: ({ pageParam }) => listLeadEvents({ path: { id: lead.id }, query: { cursor: pageParam } }),
  })
  if (!query.data) return <QueryFallback query={query} />
  return (
    <FlashList
      tabIndex={0}
      data={rowsOf(query.data)}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <Entry event={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadMore(query)}
      ListHeaderComponent={
        <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary">
          History
        </Txt>
      }
      ListFooterComponent={<MoreRows query={query} />}
      contentContainerStyle={styles.history}
    />
  )
}

function Entry({ event, now }: { event: LeadEvent; now: number }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.entry}>
      <View style={styles.icon}>
        <Icon glyph={EVENT_ICONS[event.type]} size={16} />
      </View>
      <View style={styles.words}>
        <Txt selectable>{event.summary}</Txt>
        <Txt variant="caption" tone="secondary">
          {event.actor_name} · {formatMoment(event.created_at, now)}
        </Txt>
      </View>
    </View>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  history: { paddingHorizontal: wide ? space.lg : space.md, paddingTop: space.md, paddingBottom: space.xl },
  entry: { maxWidth: size.reading, flexDirection: 'row', gap: 12, paddingTop: space.md },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
}))
