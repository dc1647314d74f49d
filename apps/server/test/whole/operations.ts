// Builds requests from the OpenAPI document, so that a new route is tested without anyone remembering to.
import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import type { Backend } from '../../src/core/backend'
import type { Client } from '../client'

export interface Operation {
  name: string
  method: string
  path: string
  token: 'accessToken' | 'intakeKey' | undefined
  ownersOnly: boolean
  query: { name: string; required: boolean }[]
  body?: { properties: Record<string, any>; required?: string[] }
  uploads: boolean
}

export async function operationsOf(anonymous: Client): Promise<Operation[]> {
  const { paths } = (await anonymous.get('/openapi.json')).body
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(
      ([method, { operationId, security, description, parameters = [], requestBody }]) => ({
        name: operationId,
        method: method.toUpperCase(),
        path,
        token: Object.keys(security[0] ?? {})[0] as Operation['token'],
        ownersOnly: description === 'Owners only.',
        query: parameters.filter((parameter: any) => parameter.in === 'query'),
        body: requestBody?.content['application/json']?.schema,
        uploads: requestBody?.content['multipart/form-data'] !== undefined,
      }),
    ),
  )
}

export function textFile(content = 'A quote') {
  const form = new FormData()
  form.append('file', new File([content], 'quote.txt'))
  return form
}

interface Furnishable {
  owner: Client
  intake: Client
  websites: { id: string }[]
}

export type Firm = Awaited<ReturnType<typeof furnish>>

/** Gives the team's account one of everything, all bearing `word`. */
export async function furnish<Team extends Furnishable>(team: Team, word: string) {
  const { owner, intake } = team
  const website_id = team.websites[0]!.id
  const message = {
    id: `${word}-1`,
    sender: 'visitor',
    text: `${word} tomorrow at 2pm`,
    sent_at: '2027-01-11T10:00:00Z',
  }
  const { body: chat } = await intake.post('/intake/leads', {
    name: word,
    email: 'same@example.test',
    website_id,
    messages: [message],
  })
  const created = async (path: string, body: object): Promise<string> => (await owner.post(path, body)).body.id
  const ids = {
    chat: chat.id as string,
    manual: await created('/leads', { name: word, email: 'same@example.test', website_id }),
    note: await created(`/leads/${chat.id}/notes`, { body: word }),
    task: await created(`/leads/${chat.id}/tasks`, {
      title: word,
      due_at: '2099-01-01T00:00:00Z',
      remind_offset_min: 0,
    }),
    file: await created(`/leads/${chat.id}/attachments`, textFile(word)),
    website: website_id,
    user: (await owner.post('/members', { name: word, email: `${randomUUID()}@example.test` })).body.user_id as string,
  }
  return { ...team, word, message, ids }
}

/** Every way of filling the path with these ids. */
export function pathsWith(path: string, ids: string[]): string[] {
  return path.includes('{') ? ids.flatMap((id) => pathsWith(path.replace(/\{\w+\}/, id), ids)) : [path]
}

/** The path with the firm's own record of the right kind in each place. */
export function ownPath({ path, method }: Operation, { ids }: Firm): string {
  const lead = method === 'DELETE' && path === '/leads/{id}' ? ids.manual : ids.chat
  const byKind: Record<string, string> = {
    leads: lead,
    notes: ids.note,
    tasks: ids.task,
    attachments: ids.file,
    files: ids.file,
    websites: ids.website,
    members: ids.user,
  }
  return path.replace(/(\w+)\/\{\w+\}/g, (_all, kind) => `${kind}/${byKind[kind]}`)
}

/** A good value for each field name, with the firm's ids. */
export function goodValues({ ids, word, message }: Firm): Record<string, unknown> {
  return {
    name: 'Sam',
    email: `${ids.chat.slice(0, 8)}@example.test`,
    domain: `${ids.chat.slice(0, 8)}.example.test`,
    title: 'Call',
    body: 'Rang',
    text: 'tomorrow at 2pm',
    q: word,
    days: 30,
    version: 1,
    due_at: '2099-01-02T00:00:00Z',
    due_from: '2099-01-01T00:00:00Z',
    due_before: '2099-01-02T00:00:00Z',
    token: 'a-token',
    password: 'long enough',
    platform: 'local',
    timezone: 'America/Chicago',
    website_id: ids.website,
    website_ids: ids.website,
    assignee_id: ids.user,
    message_id: message.id,
    items: [{ task_id: ids.task, remind_at: '2099-01-01T00:00:00Z' }],
    messages: [message],
  }
}

export function goodRequest({ query, body, uploads }: Operation, firm: Firm) {
  const values = goodValues(firm)
  const pick = (names: string[]) =>
    Object.fromEntries(names.filter((name) => name in values).map((name) => [name, values[name]]))
  return {
    query: pick(query.map(({ name }) => name)),
    body: uploads ? textFile() : body && pick(Object.keys(body.properties)),
  }
}

export function withQuery(path: string, query: Record<string, unknown>): string {
  return `${path}?${new URLSearchParams(query as Record<string, string>)}`
}

/** Puts deletes last, so that each good request finds its record. */
export function inWorkableOrder(operations: Operation[]): Operation[] {
  const rank = ({ method }: Operation) => ['GET', 'PATCH', 'PUT', 'POST', 'DELETE'].indexOf(method)
  return operations.toSorted((a, b) => rank(a) - rank(b))
}

/** Prepares the good request of the firm's own owner or chat service. Call the result to send it. */
export async function ownCall(operation: Operation, firm: Firm) {
  const { query, body } = goodRequest(operation, firm)
  const versioned = body && 'version' in body
  const current = versioned
    ? { ...body, version: (await firm.owner.get(`/leads/${firm.ids.chat}`)).body.version }
    : body
  const caller = operation.token === 'intakeKey' ? firm.intake : firm.owner
  return () => caller.send(operation.method, withQuery(ownPath(operation, firm), query), current)
}

const FIRMS_DATA = 'memberships websites leads messages lead_events read_marks notes tasks attachments pushes'.split(
  ' ',
)

/** What the account has stored, to compare before and after. */
export async function storedFor({ store }: Backend, accountId: string): Promise<string[]> {
  const rowsOf = (table: string, column: string) =>
    sql`select * from ${sql.table(table)} where ${sql.ref(column)} = ${accountId}`.execute(store.system.db)
  const results = await Promise.all([
    rowsOf('accounts', 'id'),
    ...FIRMS_DATA.map((table) => rowsOf(table, 'account_id')),
  ])
  return results.flatMap(({ rows }) => rows.map((row) => JSON.stringify(row))).sort()
}
