import type { Lead } from '@leadcrm/contract/leads'
import { updateLead } from '@/api/generated'
import { ApiProblem } from '@/api/problem'
import { showToast } from '@/components/ui/Toast'
import { unlessGone } from '@/features/activity/changes'
import { showSavedLead } from '@/features/leads/lead-queries'
import { createNote } from '@/features/notes/note-actions'
import { createTask, patchTask } from '@/features/tasks/task-actions'
import { formatMoment } from '@/lib/time'
import { completionHaptic } from '@/theme/haptics'
import type { ContactDraft } from './drafts'

/** Another change to the lead is no reason to stop, unless it was to the status. */
async function startProspecting({ id, status, version }: Lead): Promise<void> {
  if (status !== 'new') return
  try {
    showSavedLead(await updateLead({ path: { id }, body: { version, status: 'prospecting' } }))
  } catch (error) {
    if (!(error instanceof ApiProblem && error.lead)) throw error
    await startProspecting(error.lead)
  }
}

/** Throws if any part is refused. Each part can be sent again, so the same draft serves for another try. */
export async function logContact(lead: Lead, draft: ContactDraft): Promise<void> {
  const { id, outcome, body, next, completes } = draft
  const task = next?.due_at ? { id: next.id, title: next.title.trim(), due_at: next.due_at } : null
  completionHaptic()
  await Promise.all([
    createNote(lead.id, { id, outcome, body: body.trim() }).then(() =>
      draft.startProspecting ? startProspecting(lead) : undefined,
    ),
    task && createTask(lead.id, { ...task, remind_offset_min: 0 }),
    completes && patchTask(completes, { done: true }).catch(unlessGone),
  ])
  showToast(task ? `Logged. Reminder set for ${formatMoment(task.due_at, Date.now())}` : 'Logged')
}
