import type { LeadEvent } from '@leadcrm/contract/events'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { AccountScope } from '@leadcrm/db'
import { selectPageBy } from '../../core/cursors'
import { ofLead, requireLead } from '../leads/rows'

export async function listLeadEvents(scope: AccountScope, leadId: string, page: PageRequest): Promise<Page<LeadEvent>> {
  await requireLead(scope, leadId)
  const query = scope.db.selectFrom('lead_events').selectAll().where(ofLead(leadId))
  return selectPageBy(query, ['lead_events', 'created_at', 'desc'], page)
}
