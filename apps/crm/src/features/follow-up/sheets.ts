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
  | { kind: 'contact'; channel?: Channel; task?: Task }
  | { kind: 'open-tasks' }
)

interface SheetState {
  request: SheetRequest | null
  /** Tells one opening from the next. */
  serial: number
  /** The draft that the open sheet has begun. Listing it would move the page behind at the first letter. */
  begunDraft: string | null
}

export const useSheet = create<SheetState>(() => ({ request: null, serial: 0, begunDraft: null }))

/** Opens a lead's note, task or follow-up sheet, from any screen. */
export function openSheet(request: SheetRequest): void {
  useSheet.setState(({ serial }) => ({ request, serial: serial + 1, begunDraft: null }))
}

export function closeSheet(): void {
  useSheet.setState({ request: null, begunDraft: null })
}

onSignOut(closeSheet)
