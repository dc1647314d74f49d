import { idParams } from '@leadcrm/contract/fields'
import { pageOf } from '@leadcrm/contract/paging'
import { transcriptMessage, transcriptQuery } from '@leadcrm/contract/transcript'
import { route, type Route } from '../../http/route'
import { getTranscript } from './service'

export const transcriptRoutes: Route[] = [
  route({
    name: 'getTranscript',
    summary: "A lead's chat, oldest first",
    method: 'GET',
    path: '/leads/:id/transcript',
    access: 'member',
    params: idParams,
    query: transcriptQuery,
    reply: pageOf(transcriptMessage),
    handle: ({ caller, params, query }) => getTranscript(caller.scope, params.id, query),
  }),
]
