import { randomUUID } from 'node:crypto'
import { SHELF_SIZE } from '@leadcrm/db'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()
const SENT_AT = '2027-03-12T10:00:00.000Z'
const saying = (...texts: string[]) => ({
  messages: texts.map((text, index) => ({ id: `m${index}`, sender: 'visitor', text, sent_at: SENT_AT })),
})

async function searchingTeam() {
  const team = await server.team()
  const hits = (q: string, more = '') => team.owner.all(`/search?q=${encodeURIComponent(q)}${more}`)
  const write = (work: (db: any) => Promise<unknown>) => server.backend().write(team.account_id, ({ db }) => work(db))
  return {
    ...team,
    hits,
    write,
    snippets: async (q: string, more = '') => (await hits(q, more)).map(({ snippet }) => snippet),
    /** Straight into the table: the index must follow whatever code writes there. */
    note(lead_id: string, body: string) {
      const author = { author_id: team.owner.id, author_name: team.owner.name }
      const note = { id: randomUUID(), lead_id, body, created_at: server.backend().now(), ...author }
      return write((db) => db.insertInto('notes').values(note).execute())
    },
  }
}

test('words match in any order, case and accent, and the last as a prefix', async () => {
  const { chat, hits, snippets } = await searchingTeam()
  const lead = await chat(saying('The Café roof leaks', 'waterproof roofing', '屋根の修理をお願いします', 'Straße 👍'))
  await (await server.team()).chat(saying('The cafe roof leaks too'))

  expect(await hits('LEAKS, cafe ro')).toEqual([
    {
      lead_id: lead.id,
      lead_name: 'Dana Ruiz',
      kind: 'message',
      id: 'm0',
      at: SENT_AT,
      snippet: 'The Café roof leaks',
      matches: [
        { start: 4, end: 8 },
        { start: 9, end: 11 },
        { start: 14, end: 19 },
      ],
    },
  ])
  expect(await snippets('roof')).toEqual(['waterproof roofing', 'The Café roof leaks'])
  expect(await snippets('修理')).toHaveLength(1)
  expect(await snippets('strasse 👍')).toHaveLength(1)
  for (const q of ['caf roof', 'proof', '理修', '', ' ']) expect(await snippets(q), q).toEqual([])
})

test('signs and query syntax are plain characters', async () => {
  const { chat, snippets } = await searchingTeam()
  const texts = ['100% sure', '100 dollars, 5%', 'a_b@example.test', 'a b axb', 'a 6" pipe', 'O’Neil', 'x OR y\\z *']
  await chat(saying(...texts))
  const expected = {
    '100%': [0],
    '%': [1, 0],
    a_b: [2],
    _: [2],
    '"': [4],
    "o'neil": [5],
    'or y\\z': [6],
    '*': [6],
    'a:* | !b': [],
  }
  for (const [q, indexes] of Object.entries(expected))
    expect(await snippets(q), q).toEqual(indexes.map((index) => texts[index]))
})

test('the index follows notes as they are edited, deleted and restored, and goes with their lead', async () => {
  const { owner, websites, note, write, snippets } = await searchingTeam()
  const { body: lead } = await owner.post('/leads', {
    name: 'Lee',
    email: 'lee@example.test',
    website_id: websites[0]!.id,
  })
  const change = (columns: object) => write((db) => db.updateTable('notes').set(columns).execute())
  await note(lead.id, 'wants slate')
  expect(await snippets('slate')).toEqual(['wants slate'])
  await change({ body: 'wants cedar' })
  expect([await snippets('slate'), await snippets('cedar')]).toEqual([[], ['wants cedar']])
  await change({ deleted_at: SENT_AT })
  expect(await snippets('cedar')).toEqual([])
  await change({ deleted_at: null })
  expect(await snippets('cedar')).toEqual(['wants cedar'])
  expect((await owner.delete(`/leads/${lead.id}`)).status).toBe(204)
  expect(await snippets('cedar')).toEqual([])
})

test('pages run through notes and messages newest first, and keep to a website', async () => {
  const { chat, note, snippets, websites, owner } = await searchingTeam()
  const gutters = await chat({ website_id: websites[1]!.id, ...saying('leak 1', 'leak 2') })
  server.clock.advance(1000)
  await note(gutters.id, 'leak 3')
  server.clock.advance(1000)
  const roofing = await chat(saying('leak 4'))
  server.clock.advance(1000)
  await note(roofing.id, 'leak 5')
  for (const limit of [1, 2, 5]) {
    expect(await snippets('leak', `&limit=${limit}`)).toEqual(['leak 5', 'leak 4', 'leak 3', 'leak 2', 'leak 1'])
  }
  expect(await snippets('leak', `&limit=2&website_id=${websites[1]!.id}`)).toEqual(['leak 3', 'leak 2', 'leak 1'])
  for (const query of ['q=a&cursor=x', 'q=a&website_id=1', `q=${'a'.repeat(201)}`]) {
    expect((await owner.get(`/search?${query}`)).status).toBe(422)
  }
})

test('a match is found behind thousands of near misses and on an older shelf', async () => {
  const { chat, snippets, websites } = await searchingTeam()
  await chat({ website_id: websites[1]!.id, ...saying('gutter old') })
  await server
    .backend()
    .store.transact('test', (connection) =>
      connection.run(
        connection.dialect === 'sqlite'
          ? `update sqlite_sequence set seq = seq + ${2 * SHELF_SIZE} where name = 'messages'`
          : `select setval('messages_seq_seq', nextval('messages_seq_seq') + ${2 * SHELF_SIZE})`,
        [],
      ),
    )
  await chat({ website_id: websites[1]!.id, ...saying('gutter new') })
  await chat(saying(...Array(2100).fill('gutter')))
  expect(await snippets('gutter', `&website_id=${websites[1]!.id}`)).toEqual(['gutter new', 'gutter old'])
})

test('the queue outlasts a restart, and empties with no search', async () => {
  const { chat, account_id, snippets } = await searchingTeam()
  await chat(saying(...Array(8).fill('shingle '.repeat(2500)), 'flashing'))
  await server.restart()
  const queued = server.backend().store.account(account_id).db.selectFrom('unindexed_texts').select('key')
  await expect.poll(() => queued.execute()).toEqual([])
  expect(await snippets('flashing')).toEqual(['flashing'])
})
