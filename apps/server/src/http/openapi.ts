import { toOpenAPISchema } from '@elysia/openapi'
import { errorBody } from '@leadcrm/contract/errors'
import { Elysia } from 'elysia'
import { z } from 'zod'
import { API_PREFIX } from './api'
import { jsonReply } from './replies'
import { type Access, route, type Route } from './route'

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  intake: [{ intakeKey: [] }],
  member: [{ accessToken: [] }],
  owner: [{ accessToken: [] }],
}

function jsonSchema(schema: z.ZodType): object {
  const { $schema: _draft, ...described } = z.toJSONSchema(schema, { io: 'input' })
  return described
}

function responsesOf({ reply, produces, creates }: Route): object {
  const json = (schema: object): object => ({ 'application/json': { schema } })
  const refusal = {
    default: { description: 'Refused or failed', content: json({ $ref: '#/components/schemas/Error' }) },
  }
  if (produces) {
    const content = { [produces]: { schema: { type: 'string', format: 'binary' } } }
    return { 200: { description: 'The content', content }, ...refusal }
  }
  if (!reply) return { 204: { description: 'Done' }, ...refusal }
  const content = json(jsonSchema(reply))
  return creates
    ? { 200: { description: 'Stored before', content }, 201: { description: 'Created', content }, ...refusal }
    : { 200: { description: 'Success', content }, ...refusal }
}

export function openApiDocument(routes: Route[]): object {
  const described = new Elysia()
  for (const each of routes) {
    described.route(each.method, each.path, '', {
      params: each.params,
      query: each.query,
      body: each.body ?? each.upload,
      parse: each.upload ? 'formdata' : 'json',
      detail: {
        operationId: each.name,
        summary: each.summary,
        description: each.access === 'owner' ? 'Owners only.' : undefined,
        security: SECURITY[each.access],
        responses: responsesOf(each),
      },
    } as never)
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Lead CRM', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths: toOpenAPISchema(described, { staticFile: false }, undefined, { zod: jsonSchema }).paths,
    components: {
      schemas: { Error: jsonSchema(errorBody) },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', description: 'From sign-in or refresh.' },
        intakeKey: { type: 'http', scheme: 'bearer', description: "The account's intake key." },
      },
    },
  }
}

/** Adds the route that describes them all. */
export function withOpenApi(routes: Route[]): Route[] {
  let document: object | undefined
  const all: Route[] = [
    ...routes,
    route({
      name: 'getOpenApi',
      summary: 'This document',
      method: 'GET',
      path: '/openapi.json',
      access: 'public',
      produces: 'application/json',
      handle: async () => jsonReply(200, (document ??= openApiDocument(all))),
    }),
  ]
  return all
}
