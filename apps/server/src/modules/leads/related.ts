import type { Lead } from '@leadcrm/contract/leads'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { Caller } from '../../core/callers'
import { selectPageBy } from '../../core/cursors'
import { requireLead } from './rows'
import { selectShownLeads, toLeads } from './view'

/** The same visitor's other leads. They are only ever linked, never merged. */
export async function listRelatedLeads(caller: Caller, id: string, page: PageRequest): Promise<Page<Lead>> {
  const { email_key, phone_key } = await requireLead(caller.scope, id)
  const query = selectShownLeads(caller.scope.db, caller.userId)
    // In SQL a missing key equals nothing, so leads with no email are not related by that.
    .where((eb) => eb.or([eb('email_key', '=', email_key), eb('phone_key', '=', phone_key)]))
    .where('leads.id', '<>', id)
  const { items, next_cursor } = await selectPageBy(query, ['leads', 'created_at', 'desc'], page)
  return { items: await toLeads(caller.scope, caller, items), next_cursor }
}
