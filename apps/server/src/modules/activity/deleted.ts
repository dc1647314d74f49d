import { sql } from 'kysely'
import type { Backend } from '../../core/backend'
import { idTaken, notFound } from '../../core/problem'
import { DAY, shifted } from '../../core/time'

const UNDO_WINDOW = DAY

/** A note or a task. A deleted one keeps its row, so that a late retry of its create cannot bring it back. */
interface Deletable {
  lead_id: string
  deleted_at: string | null
}

export function present<Row extends Deletable>(what: string, row: Row | undefined, leadId: string): Row {
  if (row?.lead_id !== leadId || row.deleted_at !== null) throw notFound(what)
  return row
}

/** One that is not deleted counts too, so that a restore can be retried. */
export function restorable<Row extends Deletable>(
  what: string,
  row: Row | undefined,
  leadId: string,
  now: string,
): Row {
  if (row?.lead_id !== leadId || (row.deleted_at ?? now) <= shifted(now, -UNDO_WINDOW)) throw notFound(what)
  return row
}

/** The record that an earlier create with this id made, if there was one. */
export function repeated<Row extends Deletable>(row: Row | undefined, leadId: string): Row | undefined {
  if (row && (row.lead_id !== leadId || row.deleted_at !== null)) throw idTaken()
  return row
}

/** Blanks the words of what can no longer be restored. */
export function eraseDeleted(backend: Backend): Promise<void> {
  return backend.writeSystem('deleted notes and tasks', async ({ db, now }) => {
    for (const [table, words, derived] of [
      ['notes', 'body', { links: '[]' }],
      ['tasks', 'title', {}],
    ] as const) {
      await db
        .updateTable(table)
        .set({ [words]: '', ...derived, quote: null, message_id: null })
        .where('deleted_at', '<=', shifted(now, -UNDO_WINDOW))
        .where(sql.ref(words), '<>', sql.lit(''))
        .execute()
    }
  })
}
