import { randomUUID } from 'node:crypto'
import { bodyOf, type ContactOutcome, type NewNote, type Note, type NotePatch } from '@leadcrm/contract/notes'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { AccountScope } from '@leadcrm/db'
import { sql } from 'kysely'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { beyond, fromCursor, toPage } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { idTaken, Problem } from '../../core/problem'
import type { Saved } from '../../http/route'
import { present, repeated, restorable } from '../activity/deleted'
import { quoteOf } from '../activity/quotes'
import { recordEvent } from '../events/record'
import { requireLead } from '../leads/rows'
import { findNote, linksIn, type NoteRow, toNote } from './rows'

const CONTACT_SUMMARIES: Record<ContactOutcome, string> = {
  reached: 'Called and reached them',
  voicemail: 'Left a voicemail',
  no_answer: 'Called, with no answer',
  texted: 'Sent a text',
  emailed: 'Sent an email',
}

async function requireNote(scope: AccountScope, leadId: string, id: string): Promise<NoteRow> {
  return present('Note', await findNote(scope, id), leadId)
}

export async function getNote(scope: AccountScope, leadId: string, id: string): Promise<Note> {
  return toNote(await requireNote(scope, leadId, id))
}

export async function listNotes(
  scope: AccountScope,
  leadId: string,
  { cursor, limit, pinned }: PageRequest & { pinned?: boolean },
): Promise<Page<Note>> {
  await requireLead(scope, leadId)
  const rows = await scope.db
    .selectFrom('notes')
    .selectAll()
    .where('lead_id', '=', leadId)
    .where('deleted_at', 'is', null)
    .$if(pinned !== undefined, (query) => query.where('pinned', '=', sql.lit(pinned!)))
    .where(beyond('created_at', 'seq', '<', fromCursor(cursor)))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute()
  const page = toPage(rows, limit, ({ created_at, seq }) => ({ at: created_at, seq }))
  return { ...page, items: page.items.map(toNote) }
}

export async function createNote(caller: Caller, leadId: string, fields: NewNote): Promise<Saved<Note>> {
  const id = fields.id ?? randomUUID()
  const outcome = fields.outcome ?? null
  const body = bodyOf(fields)
  const links = await linksIn(caller.scope, body)
  return caller.write(async (change) => {
    const before = await requireLead(change, leadId)
    const existing = repeated(await findNote(change, id), leadId)
    if (existing) return { record: toNote(existing), created: false }

    const quote = await quoteOf(change, leadId, fields.message_id)
    const summary = outcome ? CONTACT_SUMMARIES[outcome] : 'Added a note'
    const { updated_at } = await recordEvent(change, before, caller, 'note_added', summary)
    const record = await change.db
      .insertInto('notes')
      .values({
        id,
        lead_id: leadId,
        author_id: caller.userId,
        author_name: caller.name,
        body,
        links,
        outcome,
        ...quote,
        // Its event's time, which is what keeps it in order among the lead's other events.
        created_at: updated_at,
      })
      .onConflict((same) => same.column('id').doNothing())
      .returningAll()
      .executeTakeFirst()
    if (!record) throw idTaken()
    return { record: toNote(record), created: true }
  })
}

export async function updateNote(
  caller: Caller,
  leadId: string,
  id: string,
  { body, outcome, pinned }: NotePatch,
): Promise<Note> {
  const links = await linksIn(caller.scope, body ?? '')
  return caller.write(async (change) => {
    const note = await requireNote(change, leadId, id)
    if ((body ?? outcome) !== undefined && note.author_id !== caller.userId) {
      throw new Problem('forbidden', 'Only the author can edit a note')
    }
    const edit = body === undefined || body === note.body ? {} : { body, links, edited_at: change.now }
    return revise(change, note, { ...edit, outcome: outcome ?? note.outcome, pinned: pinned ?? note.pinned })
  })
}

/** Its event stays, as a record that something was added. It never held the text. */
export function deleteNote(caller: Caller, leadId: string, id: string): Promise<void> {
  return caller.write(async (change) => {
    const note = await requireNote(change, leadId, id)
    requireAuthorOrOwner(caller, note, 'delete')
    await revise(change, note, { deleted_at: change.now })
  })
}

export function restoreNote(caller: Caller, leadId: string, id: string): Promise<Note> {
  return caller.write(async (change) => {
    const note = restorable('Note', await findNote(change, id), leadId, change.now)
    requireAuthorOrOwner(caller, note, 'restore')
    return revise(change, note, { deleted_at: null })
  })
}

function requireAuthorOrOwner({ userId, role }: Caller, note: NoteRow, verb: string): void {
  if (note.author_id !== userId && role !== 'owner') {
    throw new Problem('forbidden', `Only the author or an owner can ${verb} a note`)
  }
}

async function revise(
  change: Change,
  note: NoteRow,
  columns: Partial<Pick<NoteRow, 'body' | 'links' | 'outcome' | 'edited_at' | 'pinned' | 'deleted_at'>>,
): Promise<Note> {
  await change.db.updateTable('notes').set(columns).where('seq', '=', note.seq).execute()
  change.emit(syncNotice(rooms.account(change.accountId), 'notes', note.lead_id))
  return toNote({ ...note, ...columns })
}
