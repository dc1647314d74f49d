import { pageOf } from '@leadcrm/contract/paging'
import { push, pushTokenRequest } from '@leadcrm/contract/pushes'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { listMissedPushes, setPushToken } from './devices'

export function pushRoutes(backend: Backend): Route[] {
  return [
    route({
      name: 'putPushToken',
      summary: "Tie a push token to this device's session",
      method: 'PUT',
      path: '/push-token',
      access: 'member',
      body: pushTokenRequest,
      handle: ({ caller, body }) => setPushToken(backend, caller, body.token, body.platform),
    }),
    route({
      name: 'listMissedPushes',
      summary: "The last 100 of this device's pushes that are still news, and that the relay did not carry",
      method: 'GET',
      path: '/pushes/missed',
      access: 'member',
      reply: pageOf(push),
      handle: ({ caller }) => listMissedPushes(backend, caller),
    }),
  ]
}
