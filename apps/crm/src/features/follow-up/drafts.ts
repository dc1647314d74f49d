import type { ContactOutcome, Note } from '@leadcrm/contract/notes'
import type { Task } from '@leadcrm/contract/tasks'
import { create } from 'zustand'
import { editDraft, useDraft } from '@/platform/drafts'
import type { QuotedMessage } from './sheets'

interface Drafted {
  /** Also the id of the record that it will create. */
  id: string
  /** Why the last save failed. */
  failure?: string
  /** Save was pressed and no answer came, as when the app is closed just after. The server may have it. */
  unanswered?: boolean
}

export interface NoteDraft extends Drafted {
  kind: 'note'
  /** What is being edited, as it was when editing began. */
  base?: Note
  message?: QuotedMessage
  body: string
}

export interface TaskDraft extends Drafted, Pick<Task, 'title' | 'remind_offset_min' | 'assignee_id'> {
  kind: 'task'
  base?: Task
  message?: QuotedMessage
  due_at: string | null
}

export interface ContactDraft extends Drafted {
  kind: 'contact'
  base?: undefined
  message?: undefined
  outcome: ContactOutcome | null
  body: string
  /** The task that follows, if one was chosen. */
  next: { id: string; title: string; due_at: string | null } | null
  startProspecting: boolean
  /** An open task that this contact completes. */
  completes: Task | null
}

export type FormDraft = NoteDraft | TaskDraft | ContactDraft

type LeadDrafts = Record<string, FormDraft>

/** Drafts on their way to the server stay stored, in case the app is closed, but are not offered for editing. */
export const useSending = create<Record<string, boolean>>(() => ({}))

function keyOf(leadId: string): string {
  return `activity/${leadId}`
}

/** This user's unsaved notes, tasks and contact records on one lead. Null until they have been read. */
export function useLeadDrafts(leadId: string): FormDraft[] | null {
  const { ready, draft } = useDraft<LeadDrafts>(keyOf(leadId))
  const sending = useSending()
  if (!ready) return null
  // Whoever has just been told that a save failed expects to find its draft, and to try again.
  const told = (each: FormDraft): FormDraft => (each.id in sending ? { ...each, unanswered: false } : each)
  return Object.values(draft ?? {})
    .filter(({ id }) => !sending[id])
    .map(told)
}

export function keepDraft(leadId: string, draft: FormDraft): void {
  editDraft<LeadDrafts>(keyOf(leadId), (drafts) => ({ ...drafts, [draft.id]: draft }))
}

export function dropDraft(leadId: string, id: string): void {
  editDraft<LeadDrafts>(keyOf(leadId), (drafts) => {
    const { [id]: _dropped, ...rest } = drafts ?? {}
    return Object.keys(rest).length > 0 ? rest : null
  })
}

/** Two drafts of the same thing: a new note, say, or an edit of one task, or a task from one message. */
export function isSameSubject(a: FormDraft, b: FormDraft): boolean {
  return a.kind === b.kind && a.base?.id === b.base?.id && a.message?.id === b.message?.id
}
