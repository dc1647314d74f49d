import type { IncomingMessage } from 'node:http'
import type { z } from 'zod'
import type { AccountAccess, Caller } from '../core/callers'

interface CallerByAccess {
  public: null
  intake: AccountAccess
  member: Caller
  owner: Caller
}
export type Access = keyof CallerByAccess

/** What a create returns: `created` is false when its id had been sent before. */
export interface Saved<Row> {
  record: Row
  created: boolean
}

interface Call<Who extends Access, Params, Query, Body> {
  caller: CallerByAccess[Who]
  params: z.output<Params>
  query: z.output<Query>
  body: z.output<Body>
  /** For cookies and uploads. */
  request: IncomingMessage
  /** Headers to add to a successful reply. */
  headers: Record<string, string>
}

type Outcome<Reply, Creates> = Reply extends z.ZodType
  ? Creates extends true
    ? Saved<z.input<Reply>>
    : z.input<Reply>
  : Response | void

interface Definition<Who extends Access, Params, Query, Body, Reply, Creates> {
  /** The operation's name in the OpenAPI document and the generated client. */
  name: string
  summary: string
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Below /api. */
  path: string
  access: Who
  params?: Params
  query?: Query
  body?: Body
  /** The most bytes of JSON, if not the usual limit. */
  bodyBytes?: number
  /** Documents a multipart body, which the handler reads from `request` itself. */
  upload?: z.ZodObject
  /** Checks the answer, and drops any field that it does not list. With neither this nor `produces`, the reply is 204. */
  reply?: Reply
  /** The media type of the Response that the handler returns. */
  produces?: string
  /** Answers 201, or 200 for a repeat. */
  creates?: Creates
  handle(call: Call<Who, Params, Query, Body>): Promise<Outcome<NoInfer<Reply>, NoInfer<Creates>>>
}

type Optional<Schema> = Schema | undefined

export type Route = Omit<Definition<Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType, boolean>, 'handle'> & {
  handle(call: Call<Access, z.ZodType, z.ZodType, z.ZodType>): Promise<unknown>
}

/** Ties a handler's types to its schemas. */
export function route<
  Who extends Access,
  Params extends Optional<z.ZodObject> = undefined,
  Query extends Optional<z.ZodObject> = undefined,
  Body extends Optional<z.ZodType> = undefined,
  Reply extends Optional<z.ZodType> = undefined,
  Creates extends boolean = false,
>(definition: Definition<Who, Params, Query, Body, Reply, Creates>): Route {
  return definition as unknown as Route
}
