import { LEAD_STATUSES } from '@leadcrm/contract/leads'
import { type AccountTables, insertRows, prepare } from '@leadcrm/db'
import type { Insertable, Selectable } from 'kysely'
import type { Change } from '../../core/backend'
import { beyond, type Position } from '../../core/cursors'
import { dayOf, zoneOf } from './calendar'

export const TALLIED = ['chat', 'manual', ...LEAD_STATUSES] as const
const COUNTED_FIELDS = ['website_id', 'source', 'created_at', 'status', 'status_changed_at'] as const
const LEADS_PER_READ = 5000

type Tally = Insertable<AccountTables['lead_tallies']>
type CountedLead = Pick<Selectable<AccountTables['leads']>, (typeof COUNTED_FIELDS)[number]>

const NONE = { chat: 0, manual: 0, new: 0, prospecting: 0, qualified: 0, closed: 0, lost: 0 }

/** A lead counts twice: under its source on the day it was created, and under its status on the day that was set. */
function count(tallies: Map<string, Tally>, lead: CountedLead, zone: string, step: 1 | -1): void {
  const { website_id } = lead
  const createdOn = dayOf(lead.created_at, zone)
  const changedOn = lead.status_changed_at === lead.created_at ? createdOn : dayOf(lead.status_changed_at, zone)
  for (const [day, column] of [
    [createdOn, lead.source],
    [changedOn, lead.status],
  ] as const) {
    const key = `${day} ${website_id}`
    const tally = tallies.get(key) ?? { day, website_id, ...NONE }
    tally[column] += step
    tallies.set(key, tally)
  }
}

const addToTally = prepare((db, tally: Tally) =>
  db
    .insertInto('lead_tallies')
    .values(tally)
    .onConflict((same) =>
      same
        .columns(['account_id', 'day', 'website_id'])
        .doUpdateSet((eb) =>
          Object.fromEntries(
            TALLIED.map((name) => [name, eb(`lead_tallies.${name}`, '+', eb.ref(`excluded.${name}`))]),
          ),
        ),
    ),
)

/** Keeps the tallies in step with one write. `before` is null for a new lead, and `after` for a deleted one. */
export async function tallyLead(change: Change, before: CountedLead | null, after: CountedLead | null): Promise<void> {
  if (COUNTED_FIELDS.every((field) => before?.[field] === after?.[field])) return
  const zone = await zoneOf(change)
  const steps = new Map<string, Tally>()
  if (before) count(steps, before, zone, -1)
  if (after) count(steps, after, zone, 1)
  for (const step of steps.values()) await addToTally(change, step)
}

const selectCounted = prepare((db, after: Partial<Position>) =>
  db
    .selectFrom('leads')
    .select([...COUNTED_FIELDS, 'updated_at', 'seq'])
    .where(beyond('updated_at', 'seq', '>', after))
    .orderBy('updated_at')
    .orderBy('seq')
    .limit(LEADS_PER_READ),
)

/** Counts every lead afresh, in the account's present zone. */
export async function recountLeads(change: Change): Promise<void> {
  const zone = await zoneOf(change)
  const tallies = new Map<string, Tally>()
  let leads = await selectCounted(change, {})
  while (leads.length > 0) {
    for (const lead of leads) count(tallies, lead, zone, 1)
    const { updated_at, seq } = leads.at(-1)!
    leads = await selectCounted(change, { at: updated_at, seq })
  }
  await change.db.deleteFrom('lead_tallies').execute()
  await insertRows(change, 'lead_tallies', [...tallies.values()])
}
