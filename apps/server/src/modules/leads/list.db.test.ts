import { fold } from '@leadcrm/contract/text'
import { indexNewLeads, indexReach } from '@leadcrm/db'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()

test('search ignores case, accents and the punctuation of phones, and treats wildcards as text', async () => {
  const { owner, chat } = await server.team()
  await (await server.team()).chat({ name: 'José Other' })
  await chat({ name: 'José Müller', email: null, phone: '+13125550142' })
  await chat({ name: 'Søren O’Brien', email: 'a_b@example.test', company: '100% "Dry" 24-7 \\ [5*]' })
  await chat({ name: 'Ивана 李', email: 'axb@example.test', phone: '(773) 555-0199' })
  await indexAll()
  const found = async (q: string) =>
    (await owner.all(`/leads?q=${encodeURIComponent(q)}`)).map(({ name }) => name.split(' ')[0]).join()

  for (const q of ['jose', 'JOSÉ', 'muller jos', '555-0142', '(312) 555 0142', '+1 312 555 0142'])
    expect(await found(q), q).toBe('José')
  for (const q of ['soren', "o'brien", 'a_b', '%', '_', '"dry"', '24-7', '\\', '*', '[5*]'])
    expect(await found(q), q).toBe('Søren')
  for (const q of ['ИВАНА', '李', '7735550199', '+1 773 555 0199']) expect(await found(q), q).toBe('Ивана')
  for (const q of ['jose brien', '" OR "a', 'j%e', 'j*e', '?', '[j]', 'NEAR(']) expect(await found(q), q).toBe('')
  expect(await found(' ')).toBe('Ивана,Søren,José')
})

/** Brings SQLite's trigram index up to date, which the server does by itself within a second. */
function indexAll() {
  return server.backend().writeSystem('test', async ({ connection }) => {
    if (connection.dialect !== 'sqlite') return
    for (let reach; (reach = await indexReach(connection)).reached < reach.newest;) await indexNewLeads(connection)
  })
}

test('search follows a rename and a delete, before and after the lead is indexed', async () => {
  const { owner, websites } = await server.team()
  const found = async (q: string) => (await owner.all(`/leads?q=${q}`)).length
  const { id } = (await owner.post('/leads', { name: 'Ruiz', phone: '5550100', website_id: websites[0].id })).body
  await owner.patch(`/leads/${id}`, { version: 1, name: 'Whitfield' })
  expect([await found('ruiz'), await found('whitf')]).toEqual([0, 1])
  await indexAll()
  expect(await found('whitf')).toBe(1)
  await owner.patch(`/leads/${id}`, { version: 2, name: 'Okafor' })
  expect([await found('whitf'), await found('okaf')]).toEqual([0, 1])
  await owner.delete(`/leads/${id}`)
  expect(await found('okaf')).toBe(0)
})

test('any filter, search and page size lists exactly the matching leads, newest first', async () => {
  const { owner, chat, websites } = await server.team()
  // Enough of one word that the search walks the list, and few enough of the others that it uses the index.
  const names = Array.from({ length: 330 }, (_, n) => `Anna ${['Bélanger', 'Cole', 'Colebrook'][n % 3]} ${n}`)
  server.clock.freeze(new Date().toISOString())
  const leads = await Promise.all(names.map((name, n) => chat({ name, email: null, website_id: websites[n % 2].id })))
  await Promise.all(leads.slice(0, 40).map(({ id }) => owner.patch(`/leads/${id}`, { version: 1, status: 'lost' })))
  await indexAll()
  const everything = await owner.all('/leads?limit=200')
  expect(new Set(everything.map(({ id }) => id)).size).toBe(330)
  expect(everything.slice(0, 40).every(({ status }) => status === 'lost')).toBe(true)

  const filters = fc.record({
    website_id: fc.constantFrom('', websites[0].id, websites[1].id),
    status: fc.constantFrom('', 'new', 'lost', 'closed'),
    q: fc.constantFrom('', 'anna', 'an', 'cole', 'belanger anna', 'brook', 'zed'),
    limit: fc.integer({ min: 20, max: 200 }).map(String),
  })
  await fc.assert(
    fc.asyncProperty(filters, async (filter) => {
      const expected = everything.filter(
        (lead) =>
          [lead.website_id, ''].includes(filter.website_id) &&
          [lead.status, ''].includes(filter.status) &&
          filter.q.split(' ').every((word) => fold(lead.name).includes(word)),
      )
      expect(await owner.all(`/leads?${new URLSearchParams(filter)}`)).toEqual(expected)
    }),
    { seed: 2, numRuns: 40 },
  )
})

test('a lead that moves to the top between pages leaves no gap', async () => {
  const { owner, chat } = await server.team()
  for (const name of ['D', 'C', 'B', 'A']) await chat({ name })
  const first = (await owner.get('/leads?limit=2')).body
  await owner.patch(`/leads/${first.items[1].id}`, { version: 1, status: 'lost' })
  const second = (await owner.get(`/leads?limit=2&cursor=${first.next_cursor}`)).body
  expect(second).toMatchObject({ items: [{ name: 'C' }, { name: 'D' }], next_cursor: null })
})

test.each(['cursor=abc', 'cursor=zzzzzzzzzz.1', 'limit=0', 'limit=201', 'limit=x', 'status=won', 'website_id=1'])(
  '%s is a 422',
  async (query) => {
    const { owner } = await server.team()
    const { status, body } = await owner.get(`/leads?${query}`)
    expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]])
  },
)
