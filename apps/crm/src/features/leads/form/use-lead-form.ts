import { changedFields, EDITABLE_FIELDS, type Lead } from '@leadcrm/contract/leads'
import { useEffect, useState } from 'react'
import { type Control, useForm } from 'react-hook-form'
import { ApiProblem, messageOf } from '@/api/problem'
import type { Draft } from '@/platform/drafts'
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
    const keep = (values: FormValues): void =>
      isUnsaved(basis, values) ? saveDraft({ ...basis, values }) : clearDraft()
    keep(getValues())
    return subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) })
  }, [basis, getValues, subscribe, saveDraft, clearDraft])

  const restart = (next: Basis, values: FormValues): void => {
    reset(values)
    setBasis(next)
    setRestored(false)
  }

  const showConflict = (present: Lead, values: FormValues): void => {
    const start = valuesOf(present)
    const mine = { ...basis.setAside, ...typedChanges(basis.start, values) }
    restart({ id: present.id, base: present, start, setAside: typedChanges(start, { ...start, ...mine }) }, start)
  }

  const finish = (saved: Lead): void => {
    clearDraft()
    onSaved(saved)
  }

  const refuse = (error: unknown, values: FormValues): void => {
    const problem = error instanceof ApiProblem ? error : null
    if (problem?.lead) {
      showSavedLead(problem.lead)
      // A save whose reply was lost conflicts with itself when it is tried again.
      const alreadySaved = Object.keys(changedFields(problem.lead, fieldsOf(values, currency))).length === 0
      return alreadySaved ? finish(problem.lead) : showConflict(problem.lead, values)
    }
    const blamed = EDITABLE_FIELDS.filter((field) => problem?.fields?.[field])
    for (const field of blamed) setError(field, { message: problem?.fields?.[field] }, { shouldFocus: true })
    if (blamed.length === 0) setFailure(messageOf(error))
  }

  const save = async (values: FormValues): Promise<void> => {
    const fields = fieldsOf(values, currency)
    setFailure(null)
    setSaving(true)
    await (basis.base ? saveEdit(basis.base, fields) : saveNew(basis.id, fields)).then(
      (saved) => {
        showSavedLead(saved)
        finish(saved)
      },
      (error: unknown) => refuse(error, values),
    )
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
  }
}
