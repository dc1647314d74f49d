import type { LeadChanges } from '@leadcrm/contract/leads'
import { type AccountScope, type AccountTables, prepare } from '@leadcrm/db'
import { type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely'
import type { Change } from '../../core/backend'
import { idTaken, notFound } from '../../core/problem'
import { discardAttachments } from '../files/loose-files'
import { tallyLead } from '../reports/tallies'
import { lookupColumns } from './lookup'

export type LeadRow = Selectable<AccountTables['leads']>

type Derived = 'seq' | 'account_id' | 'updated_at' | 'status_changed_at' | 'version' | 'update_sounded_at'
export type NewLeadRow = Omit<LeadRow, Derived | keyof ReturnType<typeof lookupColumns>>

const selectLead = prepare((db, { id }: { id: string }) => db.selectFrom('leads').selectAll().where('id', '=', id))

const insertUnlessTaken = prepare((db, row: Omit<LeadRow, 'seq' | 'account_id'>) =>
  db
    .insertInto('leads')
    .values(row)
    .onConflict((same) => same.column('id').doNothing())
    .returning('seq'),
)

/** Picks a lead's messages or events by the column that they are indexed on. */
export function ofLead(id: string): RawBuilder<SqlBool> {
  return sql`lead_seq = (select leads.seq from leads where leads.id = ${id})`
}

export async function findLead(scope: AccountScope, id: string): Promise<LeadRow | undefined> {
  return (await selectLead(scope, { id }))[0]
}

export async function requireLead(scope: AccountScope, id: string): Promise<LeadRow> {
  const lead = await findLead(scope, id)
  if (!lead) throw notFound('Lead')
  return lead
}

// Every write to a lead's fields goes through the three functions below.

export async function insertLead(change: Change, fields: NewLeadRow): Promise<LeadRow> {
  const row = {
    updated_at: change.now,
    status_changed_at: fields.created_at,
    version: 1,
    update_sounded_at: null,
    ...fields,
    ...lookupColumns(fields),
  }
  const [stored] = await insertUnlessTaken(change, row)
  if (!stored) throw idTaken()
  await tallyLead(change, null, row)
  return { seq: stored.seq, account_id: change.accountId, ...row }
}

export async function applyChanges(change: Change, lead: LeadRow, changes: LeadChanges): Promise<LeadRow> {
  const columns = {
    ...changes,
    ...lookupColumns({ ...lead, ...changes }),
    ...(changes.status && { status_changed_at: change.now }),
    version: lead.version + 1,
  }
  await change.db.updateTable('leads').set(columns).where('id', '=', lead.id).execute()
  const changed = { ...lead, ...columns }
  await tallyLead(change, lead, changed)
  return changed
}

/** Its messages, notes, tasks, files, events and read marks go with it. */
export async function eraseLead(change: Change, lead: LeadRow): Promise<void> {
  await tallyLead(change, lead, null)
  await discardAttachments(change, 'lead_id', lead.id)
  await change.db.deleteFrom('leads').where('id', '=', lead.id).execute()
}
