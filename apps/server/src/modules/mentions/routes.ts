import { idParams } from '@leadcrm/contract/fields'
import { chatMentions, typedWhen, whenQuery } from '@leadcrm/contract/mentions'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { readWhen } from './read-when'
import { createMentionReader, localeOf } from './service'

export function mentionRoutes(backend: Backend): Route[] {
  const readMentions = createMentionReader()
  return [
    route({
      name: 'getMentions',
      summary: 'The phones, emails, links and times in a chat, and when the visitor wants to be followed up',
      method: 'GET',
      path: '/leads/:id/mentions',
      access: 'member',
      params: idParams,
      reply: chatMentions,
      handle: ({ caller, params }) => readMentions(caller.scope, params.id),
    }),
    route({
      name: 'readWhen',
      summary: 'The day and time in a typed task title, counted from now',
      method: 'GET',
      path: '/when',
      access: 'member',
      query: whenQuery,
      reply: typedWhen,
      async handle({ caller, query }) {
        const { timezone, country } = await localeOf(caller.scope)
        return readWhen(query.text, new Date(backend.now()), { country, timezone: query.timezone ?? timezone })
      },
    }),
  ]
}
