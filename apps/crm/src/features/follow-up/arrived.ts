import { bodyOf, type Note } from '@leadcrm/contract/notes'
import type { Task } from '@leadcrm/contract/tasks'
import type { FormDraft } from './drafts'

/** Whether a save that got no answer did arrive, whole, going by the records that the server has listed. */
export function hasArrived(draft: FormDraft, listed: (Note | Task)[]): boolean {
  if (!draft.unanswered) return false
  const holds = (fields: Partial<Note> | Partial<Task>): boolean =>
    listed.some((record) => Object.entries(fields).every(([name, value]) => Reflect.get(record, name) === value))
  const id = draft.base?.id ?? draft.id
  switch (draft.kind) {
    case 'note':
      // With no comment of its own, a note from the chat is the message.
      return holds(draft.body.trim() ? { id, body: draft.body.trim() } : { id })
    case 'task': {
      const { title, due_at, remind_offset_min, assignee_id } = draft
      return holds({ id, title: title.trim(), due_at: due_at!, remind_offset_min, assignee_id })
    }
    case 'contact': {
      const { outcome, body, next, completes } = draft
      return (
        holds({ id, outcome, body: bodyOf({ body: body.trim(), outcome }) }) &&
        (!next || holds({ id: next.id, title: next.title.trim(), due_at: next.due_at! })) &&
        (!completes || holds({ id: completes.id, done: true }))
      )
    }
  }
}
