import { remindAt } from '@leadcrm/contract/tasks'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useMe, useMembers } from '@/api/account-queries'
import { ChipGroup } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { TextField } from '@/components/ui/TextField'
import { showToast } from '@/components/ui/Toast'
import type { TaskDraft } from '@/features/follow-up/drafts'
import { FormSheet } from '@/features/follow-up/FormSheet'
import { closeSheet, quoteFieldsOf, type SheetRequest } from '@/features/follow-up/sheets'
import { useDraftForm } from '@/features/follow-up/use-draft-form'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { size } from '@/theme/tokens'
import { DueField } from './DueField'
import { tomorrowMorning } from './quick-times'
import { createTask, editsTo, patchTask, undoPatch } from './task-actions'
import { checkTask, REMINDER_CHOICES, timingOf } from './task-form'
import { TypedTime } from './TypedTime'

function isUnsaved({ base, due_at, ...values }: TaskDraft): boolean {
  if (!base) return values.title.trim() !== ''
  return Object.keys(editsTo(base, { ...values, title: values.title.trim(), due_at: due_at ?? '' })).length > 0
}

async function save(leadId: string, draft: TaskDraft, due_at: string): Promise<void> {
  const { id, base, message, remind_offset_min, assignee_id } = draft
  const fields = { title: draft.title.trim(), due_at, remind_offset_min, assignee_id }
  if (base) {
    const patch = editsTo(base, fields)
    await patchTask(base, patch)
    showToast('Task updated', { label: 'Undo', onPress: () => void undoPatch(base, patch) })
  } else {
    await createTask(leadId, { id, ...fields, ...quoteFieldsOf(message) })
    showToast(`Task added for ${formatMoment(due_at, Date.now())}`)
  }
}

export function TaskSheet({ request }: { request: SheetRequest & { kind: 'task' } }): ReactNode {
  const { task } = request
  const myId = useMe().data!.user.id
  const members = useMembers().data ?? []
  const now = useNow()
  const blank = {
    kind: 'task',
    base: task,
    message: request.message,
    title: task?.title ?? request.title ?? '',
    due_at: task?.due_at ?? request.dueAt ?? tomorrowMorning(now),
    remind_offset_min: task ? task.remind_offset_min : 0,
    assignee_id: task?.assignee_id ?? myId,
  } as const
  const form = useDraftForm<TaskDraft>(request, blank, isUnsaved)
  const { draft, change } = form
  const [triedAt, setTriedAt] = useState(0)
  const errors = checkTask(draft, Math.max(now, triedAt))
  const timing = errors.due_at ? null : timingOf(draft)
  const ring = timing && remindAt(timing)

  const submit = (): void => {
    const { due_at } = draft
    setTriedAt(Date.now())
    const wrong = checkTask(draft, Date.now())
    // The keyboard may be hiding the field that is to blame.
    if (!wrong.title) Keyboard.dismiss()
    if (!due_at || Object.keys(wrong).length > 0) return
    if (draft.base && !form.unsaved) return closeSheet()
    form.submit(() => save(request.leadId, draft, due_at))
  }

  return (
    <FormSheet title={draft.base ? 'Edit task' : 'Add task'} form={form} onSave={submit}>
      <TextField
        autoFocus={!blank.title}
        label="Title"
        placeholder="Call back tomorrow 2pm"
        returnKeyType="done"
        // A phone's return key only puts the keyboard away, to uncover the rest of the form.
        onSubmitEditing={Platform.OS === 'web' ? submit : undefined}
        value={draft.title}
        error={triedAt || draft.title.trim() ? errors.title : undefined}
        onChangeText={(title) => change({ title })}
        style={{ minHeight: size.target }}
      />
      {draft.title !== draft.base?.title && (
        <TypedTime title={draft.title} dueAt={draft.due_at} now={now} onAccept={change} />
      )}
      <DueField
        value={draft.due_at}
        error={triedAt ? errors.due_at : undefined}
        onChange={(due_at) => change({ due_at })}
      />
      <Field
        label="Reminder"
        error={errors.remind_offset_min}
        hint={ring && Date.parse(ring) > now ? `Rings ${formatMoment(ring, now)}` : undefined}
      >
        <ChipGroup
          label="Reminder"
          choices={REMINDER_CHOICES}
          value={draft.remind_offset_min}
          onChange={(remind_offset_min) => change({ remind_offset_min })}
        />
      </Field>
      {members.length > 1 && (
        <Field label="Assigned to">
          <ChipGroup
            label="Assigned to"
            choices={members.map(({ user_id, name }) => ({ value: user_id, label: user_id === myId ? 'You' : name }))}
            value={draft.assignee_id}
            onChange={(assignee_id) => change({ assignee_id })}
          />
        </Field>
      )}
    </FormSheet>
  )
}
