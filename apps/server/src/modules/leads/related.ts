import type { Lead } from '@leadcrm/contract/leads'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { Caller } from '../../core/callers'
import { beyond, fromCursor, toPage } from '../../core/cursors'
import { requireLead } from './rows'
import { selectShownLeads, toLeads } from './view'

/** The same visitor's other leads. They are only ever linked, never merged. */
export async function listRelatedLeads(
  caller: Caller,
  id: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Lead>> {
  const { email_key, phone_key } = await requireLead(caller.scope, id)
  const rows = await selectShownLeads(caller.scope.db, caller.userId)
    // In SQL a missing key equals nothing, so leads with no email are not related by that.
    .where((eb) => eb.or([eb('email_key', '=', email_key), eb('phone_key', '=', phone_key)]))
    .where('leads.id', '<>', id)
    .where(beyond('leads.created_at', 'leads.seq', '<', fromCursor(cursor)))
    .orderBy('leads.created_at', 'desc')
    .orderBy('leads.seq', 'desc')
    .limit(limit + 1)
    .execute()
  const { items, next_cursor } = toPage(rows, limit, ({ created_at, seq }) => ({ at: created_at, seq }))
  return { items: await toLeads(caller.scope, caller, items), next_cursor }
}
