import { me, member, mePatch, website } from '@leadcrm/contract/accounts'
import { pageOf, pageQuery } from '@leadcrm/contract/paging'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { getMe, setPushSwitches } from './accounts'
import { listMembers } from './members'
import { listWebsites } from './websites'

export function accountRoutes(backend: Backend): Route[] {
  return [
    route({
      name: 'getMe',
      summary: 'The signed-in user, their membership and their account',
      method: 'GET',
      path: '/me',
      access: 'member',
      reply: me,
      handle: ({ caller }) => getMe(backend, caller),
    }),
    route({
      name: 'updateMe',
      summary: 'Switch pushes on or off',
      method: 'PATCH',
      path: '/me',
      access: 'member',
      body: mePatch,
      reply: me,
      async handle({ caller, body }) {
        await setPushSwitches(caller, body)
        return getMe(backend, caller)
      },
    }),
    route({
      name: 'listWebsites',
      summary: "The account's websites",
      method: 'GET',
      path: '/websites',
      access: 'member',
      query: pageQuery,
      reply: pageOf(website),
      handle: ({ caller, query }) => listWebsites(caller.scope, query),
    }),
    route({
      name: 'listMembers',
      summary: "The account's members",
      method: 'GET',
      path: '/members',
      access: 'member',
      query: pageQuery,
      reply: pageOf(member),
      handle: ({ caller, query }) => listMembers(caller.scope, query),
    }),
  ]
}
