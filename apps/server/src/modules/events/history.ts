import type { LeadEvent } from '@leadcrm/contract/events'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { AccountScope } from '@leadcrm/db'
import { beyond, fromCursor, toPage } from '../../core/cursors'
import { requireLead } from '../leads/rows'

export async function listLeadEvents(
  scope: AccountScope,
  leadId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<LeadEvent>> {
  await requireLead(scope, leadId)
  const rows = await scope.db
    .selectFrom('lead_events')
    .selectAll()
    .where('lead_id', '=', leadId)
    .where(beyond('created_at', 'seq', '<', fromCursor(cursor)))
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(rows, limit, ({ created_at, seq }) => ({ at: created_at, seq }))
}
