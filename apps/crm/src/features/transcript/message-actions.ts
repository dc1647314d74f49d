import type { Lead } from '@leadcrm/contract/leads'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import SquareCheck from 'lucide-react-native/icons/square-check'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { Glyph } from '@/components/ui/Icon'
import { showToast } from '@/components/ui/Toast'
import { openSheet } from '@/features/follow-up/sheets'

export interface MessageAction {
  label: string
  icon: Glyph
  run: (message: TranscriptMessage) => void
}

export async function copyText(text: string, confirmation: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false)
  showToast(copied ? confirmation : 'Could not copy. Select the text and copy it instead.')
}

/** What can be done with a message: the rows of the long-press sheet, and the buttons that hover or focus shows. */
export function useMessageActions({ id: leadId }: Lead): MessageAction[] {
  return [
    { label: 'Copy message', icon: Copy, run: ({ text }) => void copyText(text, 'Message copied') },
    {
      label: 'Add as note',
      icon: StickyNote,
      run: ({ id, text }) => openSheet({ kind: 'note', leadId, message: { id, text } }),
    },
    {
      label: 'Create task',
      icon: SquareCheck,
      run: ({ id, text }) => openSheet({ kind: 'task', leadId, message: { id, text }, title: 'Follow up' }),
    },
  ]
}
