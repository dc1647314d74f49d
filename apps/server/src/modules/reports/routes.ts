import { report, reportQuery } from '@leadcrm/contract/reports'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { getReport } from './service'

export function reportRoutes(backend: Backend): Route[] {
  return [
    route({
      name: 'getReport',
      summary: "Counts for the last calendar days in the account's time zone, today included",
      method: 'GET',
      path: '/reports',
      access: 'member',
      query: reportQuery,
      reply: report,
      handle: ({ caller, query }) => getReport(caller.scope, backend.now(), query),
    }),
  ]
}
