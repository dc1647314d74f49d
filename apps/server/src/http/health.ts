import { z } from 'zod'
import type { Backend } from '../core/backend'
import { route, type Route } from './route'

export function healthRoute({ store }: Backend): Route {
  return route({
    name: 'getHealth',
    summary: 'Whether the server and its database answer',
    method: 'GET',
    path: '/health',
    access: 'public',
    reply: z.object({ ok: z.boolean() }),
    async handle() {
      await store.system.connection.run('select 1', [])
      return { ok: true }
    },
  })
}
