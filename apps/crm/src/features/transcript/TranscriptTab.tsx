import type { Lead } from '@leadcrm/contract/leads'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery } from '@tanstack/react-query'
import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { getTranscript } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { EmptyState } from '@/components/ui/States'
import { Txt } from '@/components/ui/Txt'
import { byCursor, rowsOf } from '@/lib/paging'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

export function TranscriptTab({ lead }: { lead: Lead }): ReactNode {
  if (lead.source === 'manual') return <EmptyState icon={MessageSquare} message="No chat for this lead" />
  return <Chat lead={lead} />
}

function Chat({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: keys.transcript(lead.id),
    queryFn: ({ pageParam }) => getTranscript({ path: { id: lead.id }, query: { cursor: pageParam } }),
  })
  const messages = rowsOf(query.data)
  if (!query.data) return <QueryFallback query={query} />
  if (messages.length === 0) return <EmptyState icon={MessageSquare} message="This chat has no messages." />
  return (
    <FlashList
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <Bubble message={item} visitor={lead.name} now={now} />}
      onEndReached={() => loadMore(query)}
      ListFooterComponent={<MoreRows query={query} />}
      contentContainerStyle={styles.chat}
    />
  )
}

function Bubble({ message, visitor, now }: { message: TranscriptMessage; visitor: string; now: number }): ReactNode {
  const styles = useStyles()
  const { sender, sender_name, text, sent_at } = message
  if (sender === 'system') {
    return (
      <Txt variant="caption" tone="secondary" centered style={styles.line}>
        {text}
      </Txt>
    )
  }
  const operator = sender === 'operator'
  const author = operator ? (sender_name ? `${sender_name}, operator` : 'Operator') : (sender_name ?? visitor)
  return (
    <View testID="message" style={[styles.line, operator ? styles.end : styles.start]}>
      <View style={[styles.bubble, operator ? styles.operator : styles.visitor]}>
        <Txt selectable>{text}</Txt>
      </View>
      <Txt variant="caption" tone="secondary" style={styles.author}>
        {author} · {formatMoment(sent_at, now)}
      </Txt>
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  chat: { paddingHorizontal: wide ? space.lg : space.md, paddingTop: space.md, paddingBottom: space.xl },
  line: { maxWidth: size.reading, gap: space.xs, paddingBottom: 12 },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', paddingHorizontal: 12, paddingVertical: space.sm, borderRadius: radius.card },
  visitor: { backgroundColor: colors.fill, borderBottomLeftRadius: space.xs },
  operator: { borderWidth: 1, borderColor: colors.edge, borderBottomRightRadius: space.xs },
  author: { paddingHorizontal: space.xs },
}))
