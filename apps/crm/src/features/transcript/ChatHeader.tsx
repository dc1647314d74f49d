import type { Lead } from '@leadcrm/contract/leads'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LinkedText } from '@/components/common/LinkedText'
import { IconButton } from '@/components/ui/IconButton'
import { Txt } from '@/components/ui/Txt'
import { formatMinutes, formatMoment, minutesSince } from '@/lib/time'
import { space } from '@/theme/tokens'
import type { ChatTotals } from './chat-rows'
import { ShareChat } from './ShareChat'
import type { Chat } from './use-chat'

const BEGAN_ON = 'Began on '

/** "Today 9:02 AM · 4 min · 6 messages" */
function describe({ count, first_sent_at, last_sent_at }: ChatTotals, now: number): string {
  if (!first_sent_at || !last_sent_at) return ''
  const start = formatMoment(first_sent_at, now)
  if (count === 1) return `${start} · 1 message`
  const length = formatMinutes(minutesSince(first_sent_at, Date.parse(last_sent_at)))
  return `${start} · ${length} · ${count.toLocaleString()} messages`
}

interface ChatHeaderProps {
  lead: Lead
  chat: Chat
  now: number
  onFind: () => void
}

export function ChatHeader({ lead, chat, now, onFind }: ChatHeaderProps): ReactNode {
  const { page_url } = lead
  const page = page_url && BEGAN_ON + page_url.replace(/^https?:\/\/(www\.)?|\/$/gi, '')
  return (
    <View testID="chat-header" style={styles.header}>
      <View style={styles.facts}>
        <Txt variant="caption" tone="secondary" tabular>
          {chat.totals ? describe(chat.totals, now) : ''}
        </Txt>
        {page ? (
          <LinkedText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            text={page}
            links={[{ kind: 'link', value: page_url, start: BEGAN_ON.length, end: page.length }]}
          />
        ) : null}
      </View>
      <IconButton icon={Search} size={18} label="Find in this chat" onPress={onFind} />
      <ShareChat lead={lead} chat={chat} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, paddingVertical: space.xs },
  facts: { flex: 1, gap: 2 },
})
