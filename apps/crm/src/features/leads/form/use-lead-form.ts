import { changedFields, EDITABLE_FIELDS, type Lead } from '@leadcrm/contract/leads'
import { useEffect, useRef, useState } from 'react'
import { type Control, useForm } from 'react-hook-form'
import { ApiProblem, messageOf } from '@/api/problem'
import { showToast } from '@/components/ui/Toast'
import { askAboutOpenTasks } from '@/features/follow-up/OpenTasksSheet'
import { type Draft, useDraft } from '@/platform/drafts'
import { showSavedLead } from '../lead-queries'
import { checkValues, fieldsOf, type FormValues, typedChanges, valuesOf } from './form-values'
import { saveEdit, saveNew } from './save-lead'

/** What an edit is measured against. */
export interface Basis {
  /** For a new lead, made on this device so that saving twice makes one lead. */
  id: string
  /** The lead as it was when editing began. Null for a new one. */
  base: Lead | null
  start: FormValues
  /** What the user had changed when a save met a conflict, until they re-apply or drop it. */
  setAside: Partial<FormValues> | null
}

export interface LeadDraft extends Basis {
  values: FormValues
}

interface LeadFormOptions {
  fresh: Basis
  storage: Draft<LeadDraft>
  currency: string
  onSaved: (lead: Lead) => void
}

interface LeadForm {
  control: Control<FormValues>
  setAside: Basis['setAside']
  /** The form began from a draft. */
  restored: boolean
  saving: boolean
  /** Why the last save failed, if no field is to blame. */
  failure: string | null
  hasUnsaved: () => boolean
  submit: () => void
  reapply: () => void
  dropSetAside: () => void
  startOver: () => void
  discard: () => void
}

/** `leadId` is undefined for a new lead. */
export function useLeadDraft(leadId: string | undefined): Draft<LeadDraft> {
  return useDraft<LeadDraft>(`lead-form/${leadId ?? 'new'}`)
}

function isUnsaved({ start, setAside }: Basis, values: FormValues): boolean {
  return setAside !== null || Object.keys(typedChanges(start, values)).length > 0
}

export function useLeadForm({ fresh, storage, currency, onSaved }: LeadFormOptions): LeadForm {
  const { draft, save: saveDraft, clear: clearDraft } = storage
  const [basis, setBasis] = useState<Basis>(draft ?? fresh)
  const [restored, setRestored] = useState(draft !== null)
  const [saving, setSaving] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)
  // Saved, discarded or left. A closing screen still gets blur events and late replies, which must change nothing.
  const closed = useRef(false)
  useEffect(() => {
    closed.current = false
    return () => {
      closed.current = true
    }
  }, [])

  const { control, getValues, handleSubmit, reset, setError, subscribe } = useForm<FormValues>({
    defaultValues: draft?.values ?? fresh.start,
    resolver: (values: FormValues) => {
      const wrong = Object.entries(checkValues(values, basis.base, currency))
      if (wrong.length === 0) return { values, errors: {} }
      return {
        values: {},
        errors: Object.fromEntries(wrong.map(([field, message]) => [field, { type: 'rule', message }])),
      }
    },
  })

  useEffect(() => {
    const keep = (values: FormValues): void => {
      if (closed.current) return
      if (isUnsaved(basis, values)) saveDraft({ ...basis, values })
      else clearDraft()
    }
    keep(getValues())
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) })
  }, [basis, getValues, subscribe, saveDraft, clearDraft])

  const restart = (next: Basis, values: FormValues): void => {
    reset(values)
    setBasis(next)
    setRestored(false)
  }

  const discard = (): void => {
    closed.current = true
    clearDraft()
  }

  const finish = (saved: Lead): void => {
    const onScreen = !closed.current
    discard()
    showSavedLead(saved)
    if (onScreen) onSaved(saved)
    if (saved.status !== basis.start.status) askAboutOpenTasks(saved)
  }

  const meetConflict = (present: Lead, values: FormValues): void => {
    const start = valuesOf(present)
    const mine = { ...start, ...typedChanges(basis.start, values) }
    // A save whose reply was lost conflicts with itself when it is tried again.
    if (Object.keys(changedFields(present, fieldsOf(mine, currency))).length === 0) return finish(present)
    showSavedLead(present)
    restart({ id: present.id, base: present, start, setAside: typedChanges(start, mine) }, start)
  }

  const refuse = (error: unknown, values: FormValues): void => {
    if (closed.current) return showToast(`Lead not saved. ${messageOf(error)}`)
    const problem = error instanceof ApiProblem ? error : null
    if (problem?.lead) return meetConflict(problem.lead, values)
    const blamed = EDITABLE_FIELDS.filter((field) => problem?.fields?.[field])
    for (const field of blamed) setError(field, { message: problem?.fields?.[field] }, { shouldFocus: true })
    if (blamed.length === 0) setFailure(messageOf(error))
  }

  const save = async (values: FormValues): Promise<void> => {
    const fields = fieldsOf(values, currency)
    setFailure(null)
    setSaving(true)
    const request = basis.base ? saveEdit(basis.base, fields) : saveNew(basis.id, fields)
    await request.then(finish, (error: unknown) => refuse(error, values))
    setSaving(false)
  }

  return {
    control,
    setAside: basis.setAside,
    restored,
    saving,
    failure,
    hasUnsaved: () => isUnsaved(basis, getValues()),
    submit: () => void handleSubmit(save)(),
    reapply: () => restart({ ...basis, setAside: null }, { ...getValues(), ...basis.setAside }),
    dropSetAside: () => setBasis({ ...basis, setAside: null }),
    startOver: () => restart(fresh, fresh.start),
    discard,
  }
}
