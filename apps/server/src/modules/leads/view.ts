import type { Lead } from '@leadcrm/contract/leads'
import { type AccountScope, prepare, type ScopedTables } from '@leadcrm/db'
import { type InferResult, type Kysely, sql } from 'kysely'
import { notFound } from '../../core/problem'
import { toTask } from '../tasks/rows'
import { isUnread, type Reader } from './read-marks'

// Each column read costs time on every row of every page, so those that can be worked out are left out.
const SHOWN_COLUMNS = [
  'leads.seq',
  'leads.id',
  'leads.website_id',
  'leads.name',
  'leads.email',
  'leads.phone',
  'leads.company',
  'leads.details',
  'leads.status',
  'leads.value_cents',
  'leads.page_url',
  'leads.creator_id',
  'leads.created_at',
  'leads.updated_at',
  'leads.status_changed_at',
  'leads.version',
] as const

/** Leads with what `toLeads` needs to show them to one user. */
export function selectShownLeads(db: Kysely<ScopedTables>, userId: string) {
  return db
    .selectFrom('leads')
    .select(SHOWN_COLUMNS)
    .select(({ selectFrom }) => [
      selectFrom('read_marks')
        .select('read_at')
        .whereRef('read_marks.lead_id', '=', 'leads.id')
        .where('user_id', '=', userId)
        .as('read_at'),
      selectFrom('notes')
        .select('notes.seq')
        .whereRef('notes.lead_id', '=', 'leads.id')
        .where('outcome', 'is not', null)
        .where('deleted_at', 'is', null)
        .orderBy('notes.seq', 'desc')
        .limit(sql.lit(1))
        .as('contact_seq'),
      selectFrom('tasks')
        .select('tasks.seq')
        .whereRef('tasks.lead_id', '=', 'leads.id')
        .where('done', '=', sql.lit(false))
        .where('deleted_at', 'is', null)
        .orderBy('due_at')
        .orderBy('tasks.seq')
        .limit(sql.lit(1))
        .as('task_seq'),
    ])
}

type ShownRow = InferResult<ReturnType<typeof selectShownLeads>>[number]

export async function toLeads(scope: AccountScope, reader: Reader, rows: ShownRow[]): Promise<Lead[]> {
  const contacts = await rowsBySeq(
    rows.map((row) => row.contact_seq),
    (seqs) =>
      scope.db
        .selectFrom('notes')
        .select(['seq', 'outcome', 'author_name', 'created_at as at'])
        .where('seq', 'in', seqs)
        .execute(),
  )
  const tasks = await rowsBySeq(
    rows.map((row) => row.task_seq),
    (seqs) => scope.db.selectFrom('tasks').selectAll().where('seq', 'in', seqs).execute(),
  )
  return rows.map((row) => {
    const contact = contacts.get(row.contact_seq)
    const task = tasks.get(row.task_seq)
    return {
      id: row.id,
      account_id: scope.accountId,
      website_id: row.website_id,
      source: row.creator_id ? 'manual' : 'chat',
      name: row.name,
      email: row.email,
      phone: row.phone,
      company: row.company,
      details: row.details,
      status: row.status,
      value_cents: row.value_cents,
      page_url: row.page_url,
      created_by: row.creator_id ? 'client' : 'operator',
      creator_id: row.creator_id,
      created_at: row.created_at,
      updated_at: row.updated_at,
      status_changed_at: row.status_changed_at,
      version: row.version,
      unread: isUnread(reader, row.updated_at, row.read_at),
      last_contact: contact?.outcome
        ? { outcome: contact.outcome, author_name: contact.author_name, at: contact.at }
        : null,
      next_task: task ? toTask(task) : null,
    }
  })
}

const selectOne = prepare((db, { id, userId }: { id: string; userId: string }) =>
  selectShownLeads(db, userId).where('leads.id', '=', id),
)

export async function getLead(scope: AccountScope, reader: Reader, id: string): Promise<Lead> {
  const [lead] = await toLeads(scope, reader, await selectOne(scope, { id, userId: reader.userId }))
  if (!lead) throw notFound('Lead')
  return lead
}

async function rowsBySeq<Row extends { seq: number }>(
  wanted: (number | null)[],
  load: (seqs: number[]) => Promise<Row[]>,
): Promise<Map<number | null, Row>> {
  const seqs = wanted.filter((seq) => seq !== null)
  const rows = seqs.length > 0 ? await load(seqs) : []
  return new Map(rows.map((row) => [row.seq, row]))
}
