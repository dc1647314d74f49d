import { fieldErrors } from '@leadcrm/contract/fields'
import type { Lead } from '@leadcrm/contract/leads'
import { type ContactOutcome, contactOutcome, newNote, OUTCOME_LABELS } from '@leadcrm/contract/notes'
import { shorten } from '@leadcrm/contract/text'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { ChipGroup } from '@/components/ui/Chip'
import { DateTimeField } from '@/components/ui/DateTimeField'
import { Field } from '@/components/ui/Field'
import { TextField } from '@/components/ui/TextField'
import { Toggle } from '@/components/ui/Toggle'
import type { Channel } from '@/features/leads/contact-links'
import { NoteField } from '@/features/notes/NoteField'
import { quickTimes } from '@/features/tasks/quick-times'
import { checkTask } from '@/features/tasks/task-form'
import { newId } from '@/platform/ids'
import { size } from '@/theme/tokens'
import type { ContactDraft } from './drafts'
import { FormSheet } from './FormSheet'
import { logContact } from './log-contact'
import type { SheetRequest } from './sheets'
import { useDraftForm } from './use-draft-form'

const OUTCOMES = contactOutcome.options.map((value) => ({ value, label: OUTCOME_LABELS[value] }))
const PRESUMED: Record<Channel, ContactOutcome | null> = { call: null, text: 'texted', email: 'emailed' }
const NO_TASK = 'none'

function isUnsaved({ body, next }: ContactDraft): boolean {
  return body.trim() !== '' || next !== null
}

interface ContactSheetProps {
  lead: Lead
  request: SheetRequest & { kind: 'contact' }
}

/** One sheet closes the loop: how it went, what comes next, and the status. */
export function ContactSheet({ lead, request }: ContactSheetProps): ReactNode {
  const { channel = 'call' } = request
  const blank = {
    kind: 'contact',
    outcome: PRESUMED[channel],
    body: '',
    next: null,
    startProspecting: true,
    completes: null,
  } as const
  const form = useDraftForm<ContactDraft>(request, blank, isUnsaved)
  const { draft, change } = form
  const { next } = draft
  const [times] = useState(() => quickTimes(Date.now()).map(({ label, at }) => ({ label, value: at })))
  // Saving changes both of these, and the sheet must not shift under a finger.
  const [{ openTask, wasNew }] = useState({ openTask: lead.next_task, wasNew: lead.status === 'new' })
  const [triedAt, setTriedAt] = useState(0)

  const check = (now: number): Record<string, string> => ({
    ...(next && checkTask({ ...next, remind_offset_min: 0 }, now)),
    ...(draft.outcome
      ? fieldErrors(newNote.safeParse({ body: draft.body, outcome: draft.outcome }).error?.issues ?? [])
      : { outcome: 'Choose how it went' }),
  })
  const errors = triedAt ? check(triedAt) : {}

  const save = (): void => {
    setTriedAt(Date.now())
    Keyboard.dismiss()
    if (Object.keys(check(Date.now())).length > 0) return
    form.submit(() => logContact(lead, draft, openTask?.id === draft.completes ? openTask : undefined))
  }

  const chooseTime = (due_at: string | null): void => {
    const title = draft.outcome === 'voicemail' || draft.outcome === 'no_answer' ? 'Call again' : 'Follow up'
    change({ next: due_at === NO_TASK ? null : { id: newId(), title, ...next, due_at } })
  }

  return (
    <FormSheet title={`How did it go with ${shorten(lead.name, 40)}?`} form={form} cancelLabel="Not now" onSave={save}>
      <Field label="Outcome" error={errors.outcome}>
        <ChipGroup
          label="Outcome"
          choices={OUTCOMES}
          value={draft.outcome}
          onChange={(outcome) => change({ outcome })}
        />
      </Field>
      <NoteField
        label="Note (optional)"
        minHeight={size.target}
        value={draft.body}
        onChangeText={(body) => change({ body })}
      />
      <Field label="Next task">
        <ChipGroup
          label="Next task"
          choices={[{ value: NO_TASK, label: 'None' }, ...times]}
          value={next ? next.due_at : NO_TASK}
          onChange={chooseTime}
        />
      </Field>
      {next && (
        <>
          <TextField
            label="Title"
            value={next.title}
            error={errors.title}
            onChangeText={(title) => change({ next: { ...next, title } })}
            style={{ minHeight: size.target }}
          />
          <DateTimeField
            label="Due"
            value={next.due_at}
            error={errors.due_at ?? errors.remind_offset_min}
            onChange={chooseTime}
          />
        </>
      )}
      {openTask && (
        <Toggle
          label={`Complete “${shorten(openTask.title, 60)}”`}
          value={draft.completes === openTask.id}
          onChange={(on) => change({ completes: on ? openTask.id : null })}
        />
      )}
      {wasNew && (
        <Toggle
          label="Move to Prospecting"
          value={draft.startProspecting}
          onChange={(startProspecting) => change({ startProspecting })}
        />
      )}
    </FormSheet>
  )
}
