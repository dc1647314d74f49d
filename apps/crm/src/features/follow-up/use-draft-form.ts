import { useRef, useState } from 'react'
import { useCanSave } from '@/api/connection'
import { hasCode, isPassing, messageOf } from '@/api/problem'
import { showToast } from '@/components/ui/Toast'
import { newId } from '@/platform/ids'
import { dropDraft, type FormDraft, isSameSubject, keepDraft, useLeadDrafts, useSending } from './drafts'
import { closeSheet, openSheet, type SheetRequest, useSheet } from './sheets'

/** A sheet stays this long after Save, so that the second half of a double tap cannot land on what is behind it. */
const DOUBLE_TAP_MS = 300

const NOUNS: Record<FormDraft['kind'], string> = { note: 'Note', task: 'Task', contact: 'Follow-up' }

export interface DraftForm<Draft> {
  draft: Draft
  /** There is something to lose, and so a draft is stored. */
  unsaved: boolean
  saving: boolean
  change: (changes: Partial<Draft>) => void
  /** Closes the sheet without waiting for `save`. The draft goes only once that has succeeded. */
  submit: (save: () => Promise<unknown>) => void
  close: () => void
  discard: () => void
}

/** If its record has been deleted meanwhile, the text can still be saved as a new one. */
function afterFailure<Draft extends FormDraft>(draft: Draft, error: unknown): Draft {
  const deleted = hasCode(error, 'id_taken') || (hasCode(error, 'not_found') && draft.base)
  if (!deleted) return { ...draft, failure: messageOf(error) }
  const next = draft.kind === 'contact' && draft.next && { next: { ...draft.next, id: newId() } }
  return { ...draft, ...next, id: newId(), base: undefined, failure: 'It has been deleted. Save again to add it anew.' }
}

/** A form that stores what is typed. Use it only once the lead's drafts have been read. */
export function useDraftForm<Draft extends FormDraft>(
  { leadId, draftId }: SheetRequest,
  blank: Omit<Draft, 'id'>,
  isUnsaved: (draft: Draft) => boolean,
): DraftForm<Draft> {
  const stored = useLeadDrafts(leadId)
  const online = useCanSave()
  const [draft, setDraft] = useState(() => {
    const fresh = { ...blank, id: newId() } as Draft
    // One that the server may have is continued only when asked for: other words typed over it would replace its record.
    const continues = (other: FormDraft): boolean =>
      draftId ? other.id === draftId : !other.unanswered && isSameSubject(other, fresh)
    return (stored?.find(continues) as Draft) ?? fresh
  })
  const saving = useSending((sending) => Boolean(sending[draft.id]))
  // Set within the press itself: a second one can come before the next render.
  const submitted = useRef(false)
  const isStored = stored?.some(({ id }) => id === draft.id)

  const submit = (save: () => Promise<unknown>): void => {
    if (submitted.current || !online) return
    submitted.current = true
    const { serial } = useSheet.getState()
    const isShown = (): boolean => useSheet.getState().serial === serial && useSheet.getState().request !== null
    const closing = setTimeout(() => isShown() && closeSheet(), DOUBLE_TAP_MS)
    keepDraft(leadId, { ...draft, failure: undefined, unanswered: true })
    useSending.setState({ [draft.id]: true })

    const refuse = (error: unknown): void => {
      clearTimeout(closing)
      const kept = afterFailure({ ...draft, unanswered: isPassing(error) }, error)
      keepDraft(leadId, kept)
      if (kept.id !== draft.id) dropDraft(leadId, draft.id)
      useSending.setState({ [draft.id]: false })
      submitted.current = false
      if (isShown()) return setDraft(kept)
      const reopen = (): void => openSheet({ kind: kept.kind, leadId, draftId: kept.id })
      showToast(`${NOUNS[kept.kind]} not saved. ${kept.failure}`, { label: 'Open draft', onPress: reopen })
    }
    save().then(() => dropDraft(leadId, draft.id), refuse)
  }

  return {
    draft,
    unsaved: isUnsaved(draft),
    saving,
    submit,
    change(changes) {
      if (submitted.current) return
      const changed = { ...draft, ...changes, failure: undefined }
      setDraft(changed)
      if (!isStored) useSheet.setState({ begunDraft: draft.id })
      if (isUnsaved(changed)) keepDraft(leadId, changed)
      else dropDraft(leadId, changed.id)
    },
    close() {
      closeSheet()
      if (!submitted.current && isStored) showToast('Kept as a draft in Activity')
    },
    discard() {
      dropDraft(leadId, draft.id)
      closeSheet()
      showToast('Draft discarded', { label: 'Undo', onPress: () => keepDraft(leadId, draft) })
    },
  }
}
