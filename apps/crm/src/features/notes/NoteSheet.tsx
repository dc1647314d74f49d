import { LIMITS } from '@leadcrm/contract/limits'
import { noteBodyField } from '@leadcrm/contract/notes'
import { shorten } from '@leadcrm/contract/text'
import { type ReactNode, useState } from 'react'
import { showToast } from '@/components/ui/Toast'
import type { NoteDraft } from '@/features/follow-up/drafts'
import { FormSheet } from '@/features/follow-up/FormSheet'
import { closeSheet, quoteFieldsOf, type SheetRequest } from '@/features/follow-up/sheets'
import { useDraftForm } from '@/features/follow-up/use-draft-form'
import { createNote, patchNote } from './note-actions'
import { NoteField } from './NoteField'

function isUnsaved({ body, base }: NoteDraft): boolean {
  return body.trim() !== (base?.body ?? '')
}

export function NoteSheet({ request }: { request: SheetRequest & { kind: 'note' } }): ReactNode {
  const { leadId, note } = request
  const blank = { kind: 'note', base: note, message: request.message, body: note?.body ?? '' } as const
  const form = useDraftForm<NoteDraft>(request, blank, isUnsaved)
  const [tried, setTried] = useState(false)
  const { id, base, message, body } = form.draft
  // With no comment of its own, a note from the chat is the message.
  const checked = noteBodyField.safeParse(body.trim() || shorten(message?.text ?? '', LIMITS.noteLength))

  const save = (): void => {
    setTried(true)
    if (!checked.success) return
    if (base && !form.unsaved) return closeSheet()
    form.submit(async () => {
      if (base) return patchNote(base, { body: checked.data })
      await createNote(leadId, { id, body: checked.data, ...quoteFieldsOf(message) })
      showToast('Note added')
    })
  }

  return (
    <FormSheet title={base ? 'Edit note' : 'Add note'} form={form} onSave={save}>
      <NoteField
        autoFocus
        label={message ? 'Your comment (optional)' : 'Note'}
        placeholder="What should the team know?"
        value={body}
        error={tried ? checked.error?.issues[0]?.message : undefined}
        onChangeText={(typed) => form.change({ body: typed })}
      />
    </FormSheet>
  )
}
