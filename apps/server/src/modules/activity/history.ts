import type { ActivityEntry, ActivityKind } from '@leadcrm/contract/activity'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { type AccountScope, prepare } from '@leadcrm/db'
import { sql } from 'kysely'
import { beyond, fromCursor, type Position, toPage } from '../../core/cursors'
import { ofLead, requireLead } from '../leads/rows'
import { toNote } from '../notes/rows'
import { toTask } from '../tasks/rows'

type Slice = Partial<Position> & { leadId: string; rows: number }
type Placed = ActivityEntry & { seq: number }

// Each of the three walks an index of its own from the cursor, so a page costs the same however long the history is.

const selectNotes = prepare((db, slice: Slice) =>
  db
    .selectFrom('notes')
    .selectAll()
    .where('lead_id', '=', slice.leadId)
    .where('deleted_at', 'is', null)
    .where(beyond('created_at', 'seq', '<', slice))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(slice.rows),
)

const selectCompletedTasks = prepare((db, slice: Slice) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('lead_id', '=', slice.leadId)
    .where('done', '=', true)
    .where('done_at', 'is not', null)
    .where('deleted_at', 'is', null)
    .where(beyond('done_at', 'seq', '<', slice))
    .orderBy('done_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(slice.rows),
)

// A note stands for its own event, and a deleted note leaves no trace here.
const selectEvents = prepare((db, slice: Slice) =>
  db
    .selectFrom('lead_events')
    .selectAll()
    .where(ofLead(slice.leadId))
    .where('type', '<>', sql.lit('note_added'))
    .where(beyond('created_at', 'seq', '<', slice))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(slice.rows),
)

const SOURCES: Record<ActivityKind, (scope: AccountScope, slice: Slice) => Promise<Placed[]>> = {
  event: async (scope, slice) =>
    (await selectEvents(scope, slice)).map((event) => ({ kind: 'event', at: event.created_at, seq: event.seq, event })),
  note: async (scope, slice) =>
    (await selectNotes(scope, slice)).map((note) => ({
      kind: 'note',
      at: note.created_at,
      seq: note.seq,
      note: toNote(note),
    })),
  task: async (scope, slice) =>
    (await selectCompletedTasks(scope, slice)).map((row) => ({
      kind: 'task',
      at: row.done_at!,
      seq: row.seq,
      task: toTask(row),
    })),
}
const KINDS = Object.keys(SOURCES) as ActivityKind[]

export async function listActivity(
  scope: AccountScope,
  leadId: string,
  { cursor, limit, kind: only }: PageRequest & { kind?: ActivityKind },
): Promise<Page<ActivityEntry>> {
  await requireLead(scope, leadId)
  const from = fromCursor(cursor)
  const entries: Placed[] = []
  // The tables count their rows apart. Interleaving the counts gives entries of one instant a single order.
  for (const [lane, kind] of KINDS.entries()) {
    if (only && kind !== only) continue
    const seq = from.seq === undefined ? undefined : Math.max(0, Math.ceil((from.seq - lane) / KINDS.length))
    const found = await SOURCES[kind](scope, { leadId, rows: limit + 1, at: from.at, seq })
    entries.push(...found.map((entry) => ({ ...entry, seq: entry.seq * KINDS.length + lane })))
  }
  entries.sort((a, b) => (a.at === b.at ? b.seq - a.seq : a.at < b.at ? 1 : -1))
  return toPage(entries, limit, (entry) => entry)
}
