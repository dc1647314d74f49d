import type { Me } from '@leadcrm/contract/accounts'
import type { ActivityEntry, ActivityKind } from '@leadcrm/contract/activity'
import type { Note } from '@leadcrm/contract/notes'
import type { Page } from '@leadcrm/contract/paging'
import type { Task } from '@leadcrm/contract/tasks'
import type { InfiniteData, QueryKey } from '@tanstack/react-query'
import { create } from 'zustand'
import { hasCode, messageOf } from '@/api/problem'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { changedBySync, markStale } from '@/api/staleness'
import { showToast } from '@/components/ui/Toast'
import { type Change, entryId, historyWith, openTasksWith, pinnedNotesWith } from './merge'

// Unconfirmed changes are laid over the loaded lists and never written into them. So a refetch cannot wipe one,
// the offline copy never holds one, and rolling one back is just letting go of it.
const usePending = create<Change[]>(() => [])
const lastSent = new Map<string, Promise<unknown>>()

export function usePendingChanges(leadId: string): Change[] {
  return usePending().filter(({ record }) => record.lead_id === leadId)
}

/** Any list of tasks with this device's unconfirmed edits applied. Deleted ones are left out, and done ones are not. */
export function useChangedTasks<Row extends Task>(tasks: Row[]): Row[] {
  const pending = usePending()
  return tasks.flatMap((task) => {
    const change = pending.findLast(({ record }) => record.id === task.id)
    return change?.deleted ? [] : [{ ...task, ...change?.record }]
  })
}

export function signedInUser(): Me['user'] {
  return queryClient.getQueryData<Me>(keys.me)!.user
}

/**
 * Shows a change at once and sends it, after any earlier change to the same record. `send` resolves to the saved
 * record. If it throws, the change is rolled back and the error is passed on.
 */
export async function commit<Made extends Change>(
  change: Made,
  send: () => Promise<Made['record']>,
): Promise<Made['record']> {
  const { id, lead_id } = change.record
  const letGo = (): void => usePending.setState((pending) => pending.filter((other) => other !== change), true)
  usePending.setState((pending) => [...pending, change], true)

  const sending = (lastSent.get(id) ?? Promise.resolve()).then(send, send)
  lastSent.set(id, sending)
  try {
    const record = await sending
    writeToLists({ ...change, record } as Change)
    // Lists across leads are not written to, so they need the change until they have been fetched again.
    const listed = change.kind === 'task' ? queryClient.invalidateQueries({ queryKey: keys.reminders }) : null
    void Promise.resolve(listed).then(letGo)
    return record
  } catch (error) {
    letGo()
    throw error
  } finally {
    if (lastSent.get(id) === sending) lastSent.delete(id)
    markStale(changedBySync({ kind: `${change.kind}s`, lead_id }))
  }
}

/** For a change with no form behind it. Resolves to null after telling the user why it was refused. */
export function orSay<Saved>(failure: string, saving: Promise<Saved>): Promise<Saved | null> {
  return saving.catch((error: unknown) => {
    showToast(`${failure}. ${messageOf(error)}`)
    return null
  })
}

/** What is already gone, because a reply was lost or a colleague was quicker, counts as deleted. */
export function unlessGone(error: unknown): void {
  if (!hasCode(error, 'not_found')) throw error
}

/** The confirmed change stays on screen even if the signal goes before the lists are fetched again. */
function writeToLists(change: Change): void {
  const { id, lead_id } = change.record
  edit<Task[]>(keys.tasks(lead_id), (tasks) => openTasksWith(tasks, [change]))
  edit<Note[]>(keys.notes(lead_id), (notes) => pinnedNotesWith(notes, [change]))
  edit<Change>([...keys.linkedEntry(lead_id), { id }], () => change)
  edit<InfiniteData<Page<ActivityEntry>>>(keys.activity(lead_id), (data, key) => ({
    ...data,
    pages: data.pages.map(({ items, next_cursor }, index) => ({
      next_cursor,
      items:
        index === 0
          ? historyWith(items, [change], key[3] as ActivityKind | undefined)
          : items.filter((entry) => entryId(entry) !== id),
    })),
  }))
}

function edit<Data>(queryKey: QueryKey, update: (data: Data, key: QueryKey) => Data): void {
  for (const [key, data] of queryClient.getQueriesData<Data>({ queryKey })) {
    if (!data) continue
    // An answer that is on its way may be from before the change.
    void queryClient.cancelQueries({ queryKey: key, exact: true })
    queryClient.setQueryData(key, update(data, key))
  }
}
