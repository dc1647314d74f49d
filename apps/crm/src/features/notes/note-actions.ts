import { bodyOf, type NewNote, type Note, type NotePatch } from '@leadcrm/contract/notes'
import * as api from '@/api/generated'
import { showToast } from '@/components/ui/Toast'
import { commit, orSay, signedInUser, unlessGone } from '@/features/activity/changes'

function pathOf({ id, lead_id }: Note): { id: string; note_id: string } {
  return { id: lead_id, note_id: id }
}

/** Throws if refused. The id is made once for each form, so that a second try cannot make a second note. */
export function createNote(
  leadId: string,
  { quote = null, ...fields }: NewNote & { id: string; quote?: string | null },
): Promise<Note> {
  const me = signedInUser()
  const body = bodyOf(fields)
  const outcome = fields.outcome ?? null
  const record: Note = {
    id: fields.id,
    lead_id: leadId,
    author_id: me.id,
    author_name: me.name,
    body,
    links: [],
    outcome,
    message_id: fields.message_id ?? null,
    quote,
    pinned: false,
    created_at: new Date().toISOString(),
    edited_at: null,
  }
  return commit({ kind: 'note', record }, async () => {
    const stored = await api.createNote({ path: { id: leadId }, body: { ...fields, outcome: outcome ?? undefined } })
    // If the reply to an earlier try was lost, the server answers with what that try stored.
    if (stored.body === body && stored.outcome === outcome) return stored
    return api.updateNote({ path: pathOf(stored), body: { body, outcome: outcome ?? undefined } })
  })
}

/** Throws if refused. */
export function patchNote(note: Note, patch: NotePatch): Promise<Note> {
  const reworded = patch.body !== undefined && { links: [], edited_at: new Date().toISOString() }
  return commit({ kind: 'note', record: { ...note, ...patch, ...reworded } }, () =>
    api.updateNote({ path: pathOf(note), body: patch }),
  )
}

export function togglePin(note: Note): void {
  void orSay(note.pinned ? 'Note not unpinned' : 'Note not pinned', patchNote(note, { pinned: !note.pinned }))
}

export function deleteNote(note: Note): void {
  const path = pathOf(note)
  const restore = (): Promise<Note> => commit({ kind: 'note', record: note }, () => api.restoreNote({ path }))
  showToast('Note deleted', { label: 'Undo', onPress: () => void orSay('Note not restored', restore()) })
  const deleting = commit({ kind: 'note', record: note, deleted: true }, async () => {
    await api.deleteNote({ path }).catch(unlessGone)
    return note
  })
  void orSay('Note not deleted', deleting)
}
