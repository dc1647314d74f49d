import { inboxEvent, leadEvent } from '@leadcrm/contract/events'
import { idParams } from '@leadcrm/contract/fields'
import { unreadCounts } from '@leadcrm/contract/leads'
import { pageOf, pageQuery } from '@leadcrm/contract/paging'
import { route, type Route } from '../../http/route'
import { listLeadEvents } from './history'
import { getUnreadCounts, listInbox, readAllEvents } from './inbox'

export const eventRoutes: Route[] = [
  route({
    name: 'listLeadEvents',
    summary: "A lead's events, newest first",
    method: 'GET',
    path: '/leads/:id/events',
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: pageOf(leadEvent),
    handle: ({ caller, params, query }) => listLeadEvents(caller.scope, params.id, query),
  }),
  route({
    name: 'listEvents',
    summary: "The inbox: other people's events, newest first",
    method: 'GET',
    path: '/events',
    access: 'member',
    query: pageQuery,
    reply: pageOf(inboxEvent),
    handle: ({ caller, query }) => listInbox(caller, query),
  }),
  route({
    name: 'readAllEvents',
    summary: 'Mark the whole inbox read',
    method: 'POST',
    path: '/events/read-all',
    access: 'member',
    handle: ({ caller }) => readAllEvents(caller),
  }),
  route({
    name: 'getUnreadCounts',
    summary: 'Unread leads and inbox events, each counted up to 100 among the newest 1,000',
    method: 'GET',
    path: '/unread',
    access: 'member',
    reply: unreadCounts,
    handle: ({ caller }) => getUnreadCounts(caller),
  }),
]
