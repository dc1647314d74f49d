import { FlashList, type FlashListRef } from '@shopify/flash-list'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { type ReactElement, type ReactNode, useRef } from 'react'
import { Animated, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { NewsPill } from '@/components/ui/NewsPill'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { useSeen } from '@/lib/use-seen'
import { between, useSpring } from '@/theme/motion'
import { floatingShadow, radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { type ChatRow, chatRows } from './chat-rows'
import { useColumn } from './column'
import type { Chat } from './use-chat'
import { useReadingPlace } from './use-reading-place'
import type { Unseen } from './use-unseen'

interface MessageListProps {
  chat: Chat
  unseen: Unseen
  renderRow: (row: ChatRow) => ReactElement
  onReaderScroll: () => void
}

/** Only the rows near the screen are mounted, and pages load in both directions as the reader nears them. */
export function MessageList({ chat, unseen, renderRow, onReaderScroll }: MessageListProps): ReactNode {
  const styles = useStyles()
  const column = useColumn()
  const insets = useSafeAreaInsets()
  const list = useRef<FlashListRef<ChatRow>>(null)
  const { pages, messages, target } = chat
  const rows = chatRows(messages, unseen.firstNewId)
  const place = useReadingPlace(list, {
    rows,
    target,
    holdsEnd: !pages.hasNextPage,
    watched: useSeen(),
    live: unseen.opened,
    onSeen: unseen.markSeen,
    onReaderScroll,
    // The list's own callbacks fire once, and a page asked for while another is loading would never come.
    onNearEdge: ({ start, end }) => {
      if (pages.fetchStatus !== 'idle' || pages.isError) return
      if (start && pages.hasPreviousPage) void loadMore(pages, true)
      else if (end) void loadMore(pages)
    },
  })

  const waiting = messages.filter(({ arrival }) => arrival > unseen.seenUpTo)
  const waitingBeyond = pages.hasNextPage && (chat.totals?.last_arrival ?? 0) > unseen.seenUpTo
  const news = waitingBeyond ? 'New messages' : waiting.length > 0 ? newMessages(waiting.length) : undefined

  return (
    <View style={[styles.frame, !place.atTop && styles.ruled]} onLayout={place.onResize}>
      <FlashList
        ref={list}
        testID="chat"
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item, index }) => (
          <View style={column}>
            {index === 0 && <MoreRows query={pages} earlier />}
            {renderRow(item)}
          </View>
        )}
        {...place.listProps}
        // A browser selects, tabs and reads aloud in the page's order, which reusing rows would scramble.
        maxItemsInRecyclePool={Platform.OS === 'web' ? 0 : undefined}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={<MoreRows query={pages} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
      />
      {!place.atEnd && (news || place.farFromEnd) && (
        <View style={[column, styles.corner, { bottom: insets.bottom + space.md }]}>
          <JumpButton
            news={news}
            onPress={() => (waiting[0] ? chat.show({ id: waiting[0].id, as: 'new' }) : chat.showEnd())}
          />
        </View>
      )}
    </View>
  )
}

function newMessages(count: number): string {
  return `${count.toLocaleString()} new ${count === 1 ? 'message' : 'messages'}`
}

function JumpButton({ news, onPress }: { news: string | undefined; onPress: () => void }): ReactNode {
  const styles = useStyles()
  const shown = useSpring(1, 0)
  return (
    <Animated.View
      style={{ alignSelf: news ? 'center' : 'flex-end', transform: [{ translateY: between(shown, space.md, 0) }] }}
    >
      {news ? (
        <NewsPill icon={ArrowDown} label={news} onPress={onPress} />
      ) : (
        <Tappable aria-label="Go to the last message" feedback="fade" onPress={onPress} style={styles.disc}>
          <Icon glyph={ArrowDown} tone="text" />
        </Tappable>
      )}
    </Animated.View>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.hairline },
  corner: { position: 'absolute', pointerEvents: 'box-none' },
  disc: {
    alignSelf: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}))
