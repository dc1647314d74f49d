import type { Note } from '@leadcrm/contract/notes'
import { QUOTE_LENGTH } from '@leadcrm/contract/quotes'
import type { Task } from '@leadcrm/contract/tasks'
import { shorten } from '@leadcrm/contract/text'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { create } from 'zustand'
import type { Channel } from '@/features/leads/contact-links'
import { onSignOut } from '@/features/session/sign-out-hooks'

export type QuotedMessage = Pick<TranscriptMessage, 'id'> & Partial<Pick<TranscriptMessage, 'text'>>

export function quoteFieldsOf(message: QuotedMessage | undefined): Partial<Pick<Note, 'message_id' | 'quote'>> {
  return { message_id: message?.id, quote: message?.text && shorten(message.text.trim(), QUOTE_LENGTH) }
}

/** `draftId` continues that draft. Otherwise a form continues any draft of the same thing, or starts afresh. */
export type SheetRequest = { leadId: string; draftId?: string } & (
  | { kind: 'note'; note?: Note; message?: QuotedMessage }
  | { kind: 'task'; task?: Task; message?: QuotedMessage; title?: string; dueAt?: string }
  | { kind: 'contact'; channel?: Channel }
  | { kind: 'open-tasks' }
)

/** `serial` tells one opening from the next. */
export const useSheet = create<{ request: SheetRequest | null; serial: number }>(() => ({ request: null, serial: 0 }))

/** Opens a lead's note, task or follow-up sheet, from any screen. */
export function openSheet(request: SheetRequest): void {
  useSheet.setState(({ serial }) => ({ request, serial: serial + 1 }))
}

export function closeSheet(): void {
  useSheet.setState({ request: null })
}

onSignOut(closeSheet)
