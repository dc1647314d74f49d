import { fieldErrors } from '@leadcrm/contract/fields'
import type { Lead } from '@leadcrm/contract/leads'
import { type ContactOutcome, contactOutcome, newNote, OUTCOME_LABELS } from '@leadcrm/contract/notes'
import { shorten } from '@leadcrm/contract/text'
import type { Task } from '@leadcrm/contract/tasks'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { useMe } from '@/api/account-queries'
import { ChipGroup } from '@/components/ui/Chip'
import { DateTimeField } from '@/components/ui/DateTimeField'
import { Field } from '@/components/ui/Field'
import { TextField } from '@/components/ui/TextField'
import { Toggle } from '@/components/ui/Toggle'
import type { Channel } from '@/features/leads/contact-links'
import { NoteField } from '@/features/notes/NoteField'
import { QuickTimeChips } from '@/features/tasks/QuickTimeChips'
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

function isUnsaved({ body, next }: ContactDraft): boolean {
  return body.trim() !== '' || next !== null
}

/** Someone who calls from their own reminder, once it has rung, is doing that task. */
function isAnswered({ assignee_id, remind_at }: Task, myId: string): boolean {
  return assignee_id === myId && remind_at !== null && Date.parse(remind_at) <= Date.now()
}

interface ContactSheetProps {
  lead: Lead
  request: SheetRequest & { kind: 'contact' }
}

/** One sheet closes the loop: how it went, what comes next, and the status. */
export function ContactSheet({ lead, request }: ContactSheetProps): ReactNode {
  const { channel = 'call', task } = request
  const myId = useMe().data!.user.id
  const blank = {
    kind: 'contact',
    outcome: PRESUMED[channel],
    body: '',
    next: null,
    startProspecting: true,
    completes: task && isAnswered(task, myId) ? task : null,
  } as const
  const form = useDraftForm<ContactDraft>(request, blank, isUnsaved)
  const { draft, change } = form
  const { next } = draft
  // Saving changes both of these, and the sheet must not shift under a finger.
  const [{ openTask, wasNew }] = useState({
    openTask: draft.completes ?? task ?? lead.next_task,
    wasNew: lead.status === 'new',
  })
  // Kept through None and back, in case a save that seemed to fail has already made the task.
  const [nextId] = useState(() => next?.id ?? newId())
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
    form.submit(() => logContact(lead, draft))
  }

  const chooseTime = (due_at: string | null): void => {
    const title = draft.outcome === 'voicemail' || draft.outcome === 'no_answer' ? 'Call again' : 'Follow up'
    change({ next: { id: nextId, title, ...next, due_at } })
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
        <QuickTimeChips
          label="Next task"
          none={{ chosen: !next, onChoose: () => change({ next: null }) }}
          value={next?.due_at ?? null}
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
          label={`Complete ${openTask.assignee_id === myId ? '' : `${openTask.assignee_name}’s task `}“${shorten(openTask.title, 60)}”`}
          value={draft.completes !== null}
          onChange={(on) => change({ completes: on ? openTask : null })}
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
