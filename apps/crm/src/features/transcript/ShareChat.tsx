import type { Lead } from '@leadcrm/contract/leads'
import { useMutation } from '@tanstack/react-query'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { Platform, View } from 'react-native'
import { QueryFallback } from '@/components/common/QueryFallback'
import { IconButton } from '@/components/ui/IconButton'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { showToast } from '@/components/ui/Toast'
import { shareText } from '@/platform/share-text'
import { fetchWholeChat } from './chat-queries'
import { chatFileName, chatText } from './chat-text'
import { copyText } from './message-actions'
import type { Chat } from './use-chat'

const HAND_OVER =
  Platform.OS === 'web' ? { label: 'Download as text', icon: Download } : { label: 'Share as text', icon: Share }

/** A long chat loads as the sheet opens, since a browser lets a page copy only straight after a press. */
export function ShareChat({ lead, chat }: { lead: Lead; chat: Chat }): ReactNode {
  const [open, setOpen] = useState(false)
  const whole = useMutation({ mutationFn: () => fetchWholeChat(lead.id) })
  const messages = chat.complete ? chat.messages : whole.data
  const close = (): void => {
    setOpen(false)
    whole.reset()
  }

  return (
    <>
      <IconButton
        icon={Share}
        size={18}
        label="Share this chat"
        aria-haspopup="dialog"
        onPress={() => {
          setOpen(true)
          if (!chat.complete) whole.mutate()
        }}
      />
      <Sheet open={open} title="Share this chat" onClose={close}>
        {messages ? (
          <View>
            <MenuRow
              label="Copy whole chat"
              icon={Copy}
              onPress={() => {
                close()
                void copyText(chatText(lead, messages), 'Chat copied')
              }}
            />
            <MenuRow
              {...HAND_OVER}
              // Closed afterwards: iOS shows its share sheet on top of ours, and would take both away together.
              onPress={() =>
                shareText(chatText(lead, messages), chatFileName(lead.name))
                  .catch(() => showToast('The chat could not be shared'))
                  .then(close)
              }
            />
          </View>
        ) : (
          <QueryFallback query={{ error: whole.error, isFetching: whole.isPending, refetch: whole.mutate }} />
        )}
      </Sheet>
    </>
  )
}
