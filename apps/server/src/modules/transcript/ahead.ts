import type { Lead } from '@leadcrm/contract/leads'
import type { AheadQuery } from '@leadcrm/contract/transcript'
import { prepare } from '@leadcrm/db'
import { sql } from 'kysely'
import type { Caller } from '../../core/callers'
import { markedRead } from '../leads/read-marks'
import { selectShownLeads, toLeads } from '../leads/view'

const UNREAD_LEADS = 30
/** Bounds the work for someone who has read everything. */
const NEWEST_LEADS = 2000
const DUE_TASKS = 100

const selectUnread = prepare((db, { userId, joinedAt }: { userId: string; joinedAt: string }) =>
  db
    .selectFrom(
      db
        .selectFrom('leads')
        .select(['id', 'updated_at', 'seq'])
        .where('updated_at', '>=', joinedAt)
        .orderBy('updated_at', 'desc')
        .orderBy('seq', 'desc')
        .limit(NEWEST_LEADS)
        .as('newest'),
    )
    .select('id')
    .where(({ not }) => not(markedRead(userId, 'newest.id', 'newest.updated_at')))
    .orderBy('updated_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(UNREAD_LEADS),
)

const selectDue = prepare((db, { due_from, due_before }: AheadQuery) =>
  db
    .selectFrom('tasks')
    .select('lead_id as id')
    .where(({ not }) => not(sql.ref<boolean>('done')))
    .where('deleted_at', 'is', null)
    .where('due_at', '>=', due_from)
    .where('due_at', '<', due_before)
    .orderBy('due_at')
    .limit(DUE_TASKS),
)

/** The leads that a device should keep for reading offline, the most recently updated first. */
export async function listLeadsAhead(caller: Caller, query: AheadQuery): Promise<Lead[]> {
  const { scope, userId, joinedAt } = caller
  const wanted = [...(await selectUnread(scope, { userId, joinedAt })), ...(await selectDue(scope, query))]
  if (wanted.length === 0) return []
  const rows = await selectShownLeads(scope.db, userId)
    .where(
      'leads.id',
      'in',
      wanted.map(({ id }) => id),
    )
    .execute()
  rows.sort((a, b) => b.updated_at.localeCompare(a.updated_at) || b.seq - a.seq)
  return toLeads(scope, caller, rows)
}
