import { idParams } from '@leadcrm/contract/fields'
import { lead } from '@leadcrm/contract/leads'
import { pageOf } from '@leadcrm/contract/paging'
import {
  aheadQuery,
  transcriptFindQuery,
  transcriptMatches,
  transcriptPage,
  transcriptQuery,
  transcriptSummary,
  transcriptSummaryQuery,
} from '@leadcrm/contract/transcript'
import { route, type Route } from '../../http/route'
import { listLeadsAhead } from './ahead'
import { findInTranscript, getTranscript, summarizeTranscript } from './service'

export const transcriptRoutes: Route[] = [
  route({
    name: 'getTranscript',
    summary: "A page of a lead's chat, oldest first: from its start, from its end or at a message",
    method: 'GET',
    path: '/leads/:id/transcript',
    access: 'member',
    params: idParams,
    query: transcriptQuery,
    reply: transcriptPage,
    handle: ({ caller, params, query }) => getTranscript(caller.scope, params.id, query),
  }),
  route({
    name: 'getTranscriptSummary',
    summary: "A chat's size and span, and the first message that the reader has not seen",
    method: 'GET',
    path: '/leads/:id/transcript/summary',
    access: 'member',
    params: idParams,
    query: transcriptSummaryQuery,
    reply: transcriptSummary,
    handle: ({ caller, params, query }) => summarizeTranscript(caller.scope, params.id, query.seen),
  }),
  route({
    name: 'findInTranscript',
    summary: 'The messages of one chat that hold some text, and how often, ignoring case and accents',
    method: 'GET',
    path: '/leads/:id/transcript/matches',
    access: 'member',
    params: idParams,
    query: transcriptFindQuery,
    reply: transcriptMatches,
    handle: async ({ caller, params, query }) => ({
      items: await findInTranscript(caller.scope, params.id, query.q),
    }),
  }),
  route({
    name: 'listLeadsAhead',
    summary: 'The leads to keep for reading offline: the newest 30 unread, and those with an open task due in a period',
    method: 'GET',
    path: '/leads-ahead',
    access: 'member',
    query: aheadQuery,
    reply: pageOf(lead),
    handle: async ({ caller, query }) => ({ items: await listLeadsAhead(caller, query), next_cursor: null }),
  }),
]
