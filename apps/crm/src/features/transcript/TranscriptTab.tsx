import type { Lead } from '@leadcrm/contract/leads'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/States'
import { useContact } from '@/features/leads/use-contact'
import { useHotkeys } from '@/lib/use-hotkeys'
import { useNow } from '@/lib/use-now'
import { completionHaptic } from '@/theme/haptics'
import { chatMentions } from './chat-queries'
import { ChatHeader } from './ChatHeader'
import { useColumn } from './column'
import { FindBar } from './FindBar'
import { KeyDetails } from './KeyDetails'
import { useMessageActions } from './message-actions'
import { MessageList } from './MessageList'
import { MessageRow } from './MessageRow'
import { MessageSheet } from './MessageSheet'
import { type Chat, useChat } from './use-chat'
import { useChatLinks } from './use-chat-links'
import { useFind } from './use-find'
import { useUnseen } from './use-unseen'

export function TranscriptTab({ lead }: { lead: Lead }): ReactNode {
  if (lead.source === 'manual') return <EmptyState icon={MessageSquare} message="No chat for this lead" />
  return <ChatReader lead={lead} />
}

/** Opens at the message that the address names, or else at the new ones. Returns what to call when the reader scrolls. */
function useOpeningPlace(chat: Chat, firstNewId: string | undefined): () => void {
  const asked = useLocalSearchParams<{ message?: string }>().message
  const loaded = chat.pages.data !== undefined
  const scrolled = useRef(false)

  const showAsked = useEffectEvent((id: string) => chat.show({ id, as: 'message' }))
  useEffect(() => {
    if (loaded && asked) showAsked(asked)
  }, [loaded, asked])

  // On a slow connection, the reader may have gone somewhere by the time that the new messages are known.
  const showNew = useEffectEvent((id: string) => {
    if (!asked && !chat.target && !scrolled.current) chat.show({ id, as: 'new' })
  })
  useEffect(() => {
    if (firstNewId !== undefined) showNew(firstNewId)
  }, [firstNewId])

  return () => {
    scrolled.current = true
  }
}

function ChatReader({ lead }: { lead: Lead }): ReactNode {
  const column = useColumn()
  const now = useNow()
  const chat = useChat(lead.id)
  const unseen = useUnseen(lead.id, chat)
  const find = useFind(lead.id, chat)
  const mentions = useQuery(chatMentions(lead.id))
  const actions = useMessageActions(lead)
  const { start } = useContact(lead)
  const [menuFor, setMenuFor] = useState<TranscriptMessage>()
  const onReaderScroll = useOpeningPlace(chat, unseen.openAt)
  const finding = find.typed !== null
  const openFind = (): void => find.setTyped(find.typed ?? '')
  useHotkeys({ f: openFind }, useIsFocused())

  const links = useChatLinks(lead, mentions.data, now)
  const askedId = chat.target?.as === 'message' ? chat.target.id : undefined
  const openMenu = (message: TranscriptMessage): void => {
    completionHaptic()
    setMenuFor(message)
  }

  if (!chat.pages.data) return <QueryFallback query={chat.pages} />
  if (chat.messages.length === 0) return <EmptyState icon={MessageSquare} message="This chat has no messages." />
  return (
    <View style={styles.reader}>
      <View style={column}>
        {finding && <FindBar find={find} />}
        {!finding && mentions.data && (
          <KeyDetails
            lead={lead}
            mentions={mentions.data}
            now={now}
            onShow={(id) => chat.show({ id, as: 'message' })}
          />
        )}
        {!finding && mentions.isError && !mentions.data && (
          <Button variant="plain" label="Could not load the key details. Retry" onPress={() => mentions.refetch()} />
        )}
        {!finding && <ChatHeader lead={lead} chat={chat} now={now} onFind={openFind} />}
      </View>
      <MessageList
        key={chat.anchor}
        chat={chat}
        unseen={unseen}
        onReaderScroll={onReaderScroll}
        renderRow={({ message, ...row }) => (
          <MessageRow
            {...row}
            message={message}
            visitorName={lead.name}
            now={now}
            links={links.get(message.id)}
            wanted={find.wanted}
            asked={message.id === askedId}
            match={message.id === find.current?.id ? find.current.index : undefined}
            actions={actions}
            onMenu={openMenu}
            onContact={start}
          />
        )}
      />
      {menuFor && (
        <MessageSheet
          message={menuFor}
          visitorName={lead.name}
          now={now}
          actions={actions}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ reader: { flex: 1 } })
