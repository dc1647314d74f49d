import { activityEntry, activityQuery } from '@leadcrm/contract/activity'
import { idParams } from '@leadcrm/contract/fields'
import { pageOf } from '@leadcrm/contract/paging'
import { quoteLink } from '@leadcrm/contract/quotes'
import { route, type Route } from '../../http/route'
import { listActivity } from './history'
import { listQuoteLinks } from './quotes'

export const activityRoutes: Route[] = [
  route({
    name: 'listActivity',
    summary: "A lead's notes, completed tasks and events as one history, newest first",
    method: 'GET',
    path: '/leads/:id/activity',
    access: 'member',
    params: idParams,
    query: activityQuery,
    reply: pageOf(activityEntry),
    handle: ({ caller, params, query }) => listActivity(caller.scope, params.id, query),
  }),
  route({
    name: 'listQuoteLinks',
    summary: 'The chat messages that notes and tasks were made from',
    method: 'GET',
    path: '/leads/:id/quotes',
    access: 'member',
    params: idParams,
    reply: pageOf(quoteLink),
    handle: ({ caller, params }) => listQuoteLinks(caller.scope, params.id),
  }),
]
