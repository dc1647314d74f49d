import type { ActivityEntry, ActivityKind } from '@leadcrm/contract/activity'
import type { Note } from '@leadcrm/contract/notes'
import type { Task } from '@leadcrm/contract/tasks'
import type { FormDraft } from '@/features/follow-up/drafts'
import { entryId } from './merge'

/** `id` is the record's own wherever there is one. */
export type Row = { id: string } & (
  | { type: 'heading'; title: string }
  | { type: 'draft'; draft: FormDraft }
  | { type: 'pinned'; note: Note }
  | { type: 'task'; task: Task }
  | { type: 'entry'; entry: ActivityEntry }
)

interface Contents {
  drafts: FormDraft[]
  pinned: Note[]
  tasks: Task[]
  history: ActivityEntry[]
  /** An old entry that a link leads to, shown first so that the pages before it need not be loaded. */
  linked: ActivityEntry[]
}

const HISTORY_TITLES: Record<ActivityKind, string> = { note: 'Notes', task: 'Completed', event: 'History' }

function section(title: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [{ type: 'heading', id: `heading ${title}`, title }, ...rows] : []
}

/** The whole tab from top to bottom. A record is in one place only, even while its lists are refreshed one by one. */
export function rowsOfActivity({ drafts, pinned, tasks, history, linked }: Contents, only?: ActivityKind): Row[] {
  const shows = (kind: ActivityKind): boolean => (only ?? kind) === kind
  const placed = new Set([...pinned, ...tasks].map(({ id }) => id))
  const unplaced = (entries: ActivityEntry[]): Row[] =>
    entries.flatMap((entry) => {
      const id = entryId(entry)
      if (placed.has(id) || !shows(entry.kind)) return []
      placed.add(id)
      return { type: 'entry', id, entry }
    })

  return [
    ...drafts
      .filter(({ kind }) => shows(kind === 'task' ? 'task' : 'note'))
      .map((draft): Row => ({ type: 'draft', id: `draft ${draft.id}`, draft })),
    ...section('From your link', unplaced(linked)),
    ...(shows('note') ? pinned : []).map((note): Row => ({ type: 'pinned', id: note.id, note })),
    ...section(
      'Tasks',
      (shows('task') ? tasks : []).map((task) => ({ type: 'task', id: task.id, task })),
    ),
    ...section(HISTORY_TITLES[only ?? 'event'], unplaced(history)),
  ]
}
