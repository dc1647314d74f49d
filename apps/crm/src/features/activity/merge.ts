import type { ActivityEntry, ActivityKind } from '@leadcrm/contract/activity'
import type { Note } from '@leadcrm/contract/notes'
import type { Task } from '@leadcrm/contract/tasks'

/** A note or task as this device has made it, which the loaded lists may not show yet. */
export type Change = ({ kind: 'note'; record: Note } | { kind: 'task'; record: Task }) & { deleted?: boolean }

export function entryId(entry: ActivityEntry): string {
  return entry.kind === 'note' ? entry.note.id : entry.kind === 'task' ? entry.task.id : entry.event.id
}

/** Each row once. Changes replace the rows with their ids, and `rowFor` says what they are in this list, if anything. */
function merged<Row>(
  rows: Row[],
  idOf: (row: Row) => string,
  changes: Change[],
  rowFor: (change: Change) => Row | false,
): Row[] {
  const byId = new Map<string, Row | false>(rows.map((row) => [idOf(row), row]))
  for (const change of changes) byId.set(change.record.id, !change.deleted && rowFor(change))
  return [...byId.values()].filter((row): row is Row => row !== false)
}

function inOrder(a: string, b: string): number {
  return a < b ? -1 : Number(a > b)
}

export function openTasksWith(tasks: Task[], changes: Change[]): Task[] {
  return merged(
    tasks,
    (task) => task.id,
    changes,
    ({ kind, record }) => kind === 'task' && !record.done && record,
  ).sort((a, b) => inOrder(a.due_at, b.due_at))
}

export function pinnedNotesWith(notes: Note[], changes: Change[]): Note[] {
  return merged(
    notes,
    (note) => note.id,
    changes,
    ({ kind, record }) => kind === 'note' && record.pinned && record,
  ).sort((a, b) => inOrder(b.created_at, a.created_at))
}

export function historyWith(entries: ActivityEntry[], changes: Change[], only?: ActivityKind): ActivityEntry[] {
  return merged(entries, entryId, changes, (change) => (only ?? change.kind) === change.kind && entryFor(change)).sort(
    (a, b) => inOrder(b.at, a.at),
  )
}

/** An open task has no place in the history. */
function entryFor({ kind, record }: Change): ActivityEntry | false {
  if (kind === 'note') return { kind, at: record.created_at, note: record }
  return record.done_at !== null && { kind, at: record.done_at, task: record }
}
