import { ERROR_STATUS } from '@leadcrm/contract/errors'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { Reply } from '../client'
import { serverForTests } from '../harness'
import { furnish, goodRequest, type Operation, operationsOf, ownPath, storedFor, withQuery } from './operations'

const server = await serverForTests()
const operations = (await operationsOf(server.anonymous)).filter(({ name }) => name !== 'signOut')

const AWKWARD = [
  ...[null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], {}, { toString: 1 }],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '\'%_\\"',
    '9'.repeat(3000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
    '__proto__',
  ],
]
const awkward = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...AWKWARD), weight: 4 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
)
const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value))

function expectRefusal({ status, body }: Reply, what: string) {
  expect(status, `${what}: ${body.message}`).toBeLessThan(500)
  expect({ status, message: typeof body.message }, what).toEqual({
    status: ERROR_STATUS[body.code as 'invalid'],
    message: 'string',
  })
}

test('one awkward value in a good request never causes a 500, and a refusal stores nothing', async () => {
  const firm = await furnish(await server.team(), 'plain')
  const stored = () => storedFor(server.backend(), firm.account_id)
  const callerOf = ({ token }: Operation) => (token === 'intakeKey' ? firm.intake : firm.owner)
  let before = await stored()

  for (const operation of operations) {
    const places = [
      ...operation.query.map(({ name }) => ['query', name]),
      ...Object.keys(operation.body?.properties ?? {}).map((name) => ['body', name]),
      ...(operation.path.includes('{') ? [['path', '']] : []),
    ]
    if (places.length === 0) continue
    const property = fc.asyncProperty(fc.constantFrom(...places), awkward, async ([part, name], value) => {
      const { query, body } = goodRequest(operation, firm)
      const segment = new URLSearchParams({ x: `x${asText(value)}` }).toString().slice(2)
      const { version } =
        body && 'version' in body ? (await firm.owner.get(`/leads/${firm.ids.chat}`)).body : { version: 0 }
      const reply = await callerOf(operation).send(
        operation.method,
        withQuery(
          part === 'path' ? operation.path.replace(/\{\w+\}/g, segment) : ownPath(operation, firm),
          part === 'query' ? { ...query, [name]: asText(value) } : query,
        ),
        part === 'body' ? { ...body, version, [name]: value } : body,
      )
      if (reply.status >= 300) expectRefusal(reply, operation.name)
      if (operation.method === 'GET') return
      const after = await stored()
      if (reply.status >= 300) expect(after, operation.name).toEqual(before)
      before = after
    })
    await fc.assert(property, {
      seed: 7,
      numRuns: Number(process.env.RUNS_PER_FIELD ?? 4) * places.length,
      endOnFailure: true,
    })
  }
}, 300_000)

test('a body that is broken, nested without end or too large is refused, and stores nothing', async () => {
  const firm = await furnish(await server.team(), 'plain')
  const before = await storedFor(server.backend(), firm.account_id)
  for (const operation of operations.filter(({ body, uploads }) => body || uploads)) {
    const forIntake = operation.token === 'intakeKey'
    const bodies: [string | Uint8Array, number][] = [
      ['{"password": "hunter2hunter2",', 400],
      [Uint8Array.of(0x7b, 0xff, 0x7d), 400],
      ['null', 422],
      [`${'['.repeat(200_000)}${']'.repeat(200_000)}`, 422],
      [' '.repeat((forIntake ? 8 : 1) * 1024 * 1024 + 1), 413],
    ]
    for (const [body, status] of bodies) {
      const reply = await (forIntake ? firm.intake : firm.owner).send(operation.method, ownPath(operation, firm), body)
      expectRefusal(reply, operation.name)
      if (operation.body) expect(reply.status, operation.name).toBe(status)
      expect(JSON.stringify(reply.body)).not.toContain('hunter2')
    }
  }
  expect(await storedFor(server.backend(), firm.account_id)).toEqual(before)
})

test.each(['/nothing', '/leads/%E0%A4%A', '/leads/1', '/leads//transcript'])('%s is a 404', async (path) => {
  const { owner } = await server.team()
  expect(await owner.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } })
})
