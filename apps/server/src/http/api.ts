import type { IncomingMessage, ServerResponse } from 'node:http'
import { LIMITS } from '@leadcrm/contract/limits'
import { type Context, Elysia } from 'elysia'
import { NodeRequest, NodeResponse, sendNodeResponse } from 'srvx/node'
import type { Backend } from '../core/backend'
import type { AccountAccess, Caller, Guards } from '../core/callers'
import { notFound, Problem, validated } from '../core/problem'
import { rateLimiter } from './rate-limit'
import { errorReply, jsonReply } from './replies'
import { bearerToken, callerAddress, readJsonObject } from './request'
import type { Route, Saved } from './route'

export const API_PREFIX = '/api'

export type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void

/** Elysia finds the route. Its body parsing and validation are left off, so that a caller is known before either runs. */
export function apiHandler(backend: Backend, guards: Guards, routes: Route[]): RequestHandler {
  const countRequest = rateLimiter(backend.settings.rateLimitPerMinute)

  async function identify({ access, path }: Route, request: IncomingMessage): Promise<Caller | AccountAccess | null> {
    if (access === 'public') {
      if (path !== '/health') countRequest(callerAddress(request, backend.settings))
      return null
    }
    if (access === 'intake') {
      const service = await guards.intake(bearerToken(request))
      countRequest(service.scope.accountId)
      return service
    }
    const caller = await guards.member(bearerToken(request))
    countRequest(caller.sessionId)
    if (access === 'owner' && caller.role !== 'owner') throw new Problem('forbidden', 'Only an owner can do this')
    return caller
  }

  async function answer(route: Route, request: IncomingMessage, path: unknown, search: object): Promise<Response> {
    const caller = await identify(route, request)
    const params = route.params?.safeParse(path)
    if (params?.error) throw notFound('Record')
    // A form sends `status=` for a filter that is not set.
    const given = Object.fromEntries(Object.entries(search).filter(([, value]) => value !== ''))
    const query = route.query && validated(route.query, given)
    const body = route.body && validated(route.body, await readJsonObject(request, route.bodyBytes ?? LIMITS.jsonBytes))
    const headers: Record<string, string> = {}

    const outcome = await route.handle({ caller, params: params?.data, query, body, request, headers })
    if (route.produces) return outcome as Response
    if (!route.reply) return new NodeResponse(null, { status: 204, headers })
    const { record, created } = route.creates ? (outcome as Saved<unknown>) : { record: outcome, created: false }
    return jsonReply(created ? 201 : 200, route.reply.parse(record), headers)
  }

  const app = new Elysia({ prefix: API_PREFIX }).onError(({ code, error }) =>
    errorReply(code === 'NOT_FOUND' ? notFound('Route') : error, backend.log),
  )
  for (const route of routes) {
    const handle = ({ request, params, query }: Context): Promise<Response> =>
      answer(route, nodeRequestOf(request), params, query).catch((error: unknown) => errorReply(error, backend.log))
    app.route(route.method, route.path, handle, { parse: 'none' })
  }

  return async (request, response) => {
    try {
      const reply = await app.fetch(new NodeRequest({ req: request, res: response }))
      // A refused body is thrown away as it arrives; otherwise the sender would see a reset instead of the reply.
      request.resume()
      await sendNodeResponse(response, reply)
    } catch (error) {
      backend.log.error({ error }, 'Reply failed')
      response.destroy()
    }
  }
}

function nodeRequestOf(request: Request): IncomingMessage {
  return (request as InstanceType<typeof NodeRequest>).runtime!.node!.req as IncomingMessage
}
