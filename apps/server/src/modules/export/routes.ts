import { leadFilter } from '@leadcrm/contract/leads'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { exportLeads } from './service'

export function exportRoutes(backend: Backend): Route[] {
  return [
    route({
      name: 'exportLeads',
      summary: "The leads that match, as CSV, with times in the account's zone",
      method: 'GET',
      path: '/leads/export',
      access: 'member',
      query: leadFilter,
      produces: 'text/csv',
      handle: ({ caller, query }) => exportLeads(caller, query, backend.now()),
    }),
  ]
}
