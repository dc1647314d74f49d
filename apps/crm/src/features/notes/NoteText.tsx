import type { Lead } from '@leadcrm/contract/leads'
import type { Note } from '@leadcrm/contract/notes'
import type { ReactNode } from 'react'
import { LongText } from '@/features/activity/LongText'
import { QuoteLink } from '@/features/activity/Quote'
import { useContact } from '@/features/leads/use-contact'

interface NoteTextProps {
  lead: Lead
  note: Note
  unfolded: boolean
}

export function NoteText({ lead, note, unfolded }: NoteTextProps): ReactNode {
  const contact = useContact(lead)
  // A note that is just the message would say it twice.
  const quoted = note.quote === note.body ? { ...note, quote: 'From the chat' } : note
  return (
    <>
      <QuoteLink of={quoted} />
      <LongText text={note.body} links={note.links} onContact={contact.start} unfolded={unfolded} />
    </>
  )
}
