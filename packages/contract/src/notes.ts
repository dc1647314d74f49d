import { z } from 'zod'
import { flagField, idField, requiredText, storedId, storedInstant, trimmedText } from './fields'
import { LIMITS } from './limits'
import { pageQuery } from './paging'
import { quotedMessageField, quoteFields } from './quotes'

export const contactOutcome = z.enum(['reached', 'voicemail', 'no_answer', 'texted', 'emailed'])
export type ContactOutcome = z.infer<typeof contactOutcome>

export const OUTCOME_LABELS: Record<ContactOutcome, string> = {
  reached: 'Reached',
  voicemail: 'Voicemail',
  no_answer: 'No answer',
  texted: 'Texted',
  emailed: 'Emailed',
}

export const note = z.object({
  id: storedId,
  lead_id: storedId,
  author_id: storedId,
  author_name: z.string(),
  body: z.string(),
  /** The phones, emails and web links in `body`, in order. Offsets are in UTF-16 units. */
  links: z.array(
    z.object({ kind: z.enum(['phone', 'email', 'link']), value: z.string(), start: z.number(), end: z.number() }),
  ),
  /** Set on a contact record. */
  outcome: contactOutcome.nullable(),
  ...quoteFields,
  pinned: z.boolean(),
  created_at: storedInstant,
  edited_at: storedInstant.nullable(),
})
export type Note = z.infer<typeof note>

const EMPTY_NOTE = 'Write something before saving'

export const noteBodyField = requiredText('A note', LIMITS.noteLength, EMPTY_NOTE)

export const newNote = z
  .object({
    id: idField.optional(),
    body: trimmedText('A note', LIMITS.noteLength).optional(),
    outcome: contactOutcome.nullish(),
    message_id: quotedMessageField,
  })
  .refine(({ body, outcome }) => body || outcome, { error: EMPTY_NOTE, path: ['body'] })
export type NewNote = z.infer<typeof newNote>

export const notePatch = z.object({
  body: noteBodyField.optional(),
  outcome: contactOutcome.optional(),
  pinned: z.boolean('Use true or false').optional(),
})
export type NotePatch = z.infer<typeof notePatch>

export const noteParams = z.object({ id: idField, note_id: idField })
export const notesQuery = pageQuery.extend({ pinned: flagField.optional() })

/** A contact record with nothing typed holds its outcome's label. */
export function bodyOf({ body, outcome }: Pick<NewNote, 'body' | 'outcome'>): string {
  return body || (outcome ? OUTCOME_LABELS[outcome] : '')
}
