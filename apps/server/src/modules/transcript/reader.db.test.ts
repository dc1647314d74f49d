import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()
const said = (id: string, minute: number, text = id) => ({
  id,
  sender: 'visitor',
  text,
  sent_at: `2027-03-12T10:0${minute}:00Z`,
})

/** Reads A to G, though sent out of order and with ties. */
async function sevenMessages() {
  const team = await server.team()
  const messages = [said('G', 3), said('A', 0), said('B', 0), said('F', 2), said('C', 0), said('D', 1), said('E', 1)]
  const lead = await team.chat({ messages })
  const path = `/leads/${lead.id}/transcript`
  async function page(query: string) {
    const { body } = await team.owner.get(`${path}?${query}`)
    return { ...body, ids: body.items.map(({ id }: any) => id).join('') }
  }
  return { ...team, lead, path, page }
}

test('pages run backwards from the end, and forwards again, in one order', async () => {
  const { page } = await sevenMessages()
  const last = await page('from=end&limit=3')
  expect(last).toMatchObject({ ids: 'EFG', next_cursor: null })
  const middle = await page(`from=end&limit=3&cursor=${last.prev_cursor}`)
  expect(middle.ids).toBe('BCD')
  const first = await page(`limit=3&cursor=${middle.prev_cursor}`)
  expect(first).toMatchObject({ ids: 'A', prev_cursor: null })
  expect(await page(`from=end&cursor=${first.next_cursor}`)).toMatchObject({ ids: 'BCDEFG', next_cursor: null })
  expect(await page('')).toMatchObject({ ids: 'ABCDEFG', prev_cursor: null, next_cursor: null })
})

test('a page can start at a message, with some before it', async () => {
  const { page, owner, path } = await sevenMessages()
  const at = await page('around=C&limit=2')
  expect(at.ids).toBe('CD')
  expect((await page(`around=C&cursor=${at.prev_cursor}`)).ids).toBe('AB')
  expect((await page(`around=C&cursor=${at.next_cursor}`)).ids).toBe('EFG')
  expect((await page('around=E&lead_in=2&limit=4')).ids).toBe('CDEF')
  expect((await page('around=E&lead_in=9&limit=2')).ids).toBe('DE')
  expect(await page('around=B&lead_in=5')).toMatchObject({ ids: 'ABCDEFG', prev_cursor: null, next_cursor: null })
  for (const query of ['around=Z', 'around=%00', 'cursor=-', 'from=middle', 'lead_in=-1']) {
    expect((await owner.get(`${path}?${query}`)).status, query).toBe(422)
  }
})

test('the summary finds the first unseen message, also when it sorts into the middle', async () => {
  const { owner, intake, lead, path, chat, page } = await sevenMessages()
  const { body: before } = await owner.get(`${path}/summary`)
  expect(before).toEqual({
    count: 7,
    first_sent_at: '2027-03-12T10:00:00.000Z',
    last_sent_at: '2027-03-12T10:03:00.000Z',
    last_arrival: Math.max(...(await page('')).items.map(({ arrival }: any) => arrival)),
    first_new_id: null,
  })
  const sinceThen = async () => (await owner.get(`${path}/summary?seen=${before.last_arrival}`)).body
  expect((await sinceThen()).first_new_id).toBeNull()
  await intake.patch(`/intake/leads/${lead.id}`, { messages: [said('end', 9), said('middle', 1)] })
  expect(await sinceThen()).toMatchObject({ count: 9, first_new_id: 'middle' })

  const empty = await owner.get(`/leads/${(await chat()).id}/transcript/summary?seen=0`)
  expect(empty.body).toMatchObject({ count: 0, first_sent_at: null, last_arrival: null, first_new_id: null })
})

test('finding covers the whole chat, ignoring case and accents', async () => {
  const { owner, chat } = await server.team()
  const filler = Array.from({ length: 420 }, (_, index) => said(`m${index}`, 1, 'cab'))
  const lead = await chat({
    messages: [said('last', 2, 'the CAFE roof, 5%'), ...filler, said('first', 0, 'Mon café, cafe')],
  })
  const find = async (q: string) =>
    (await owner.get(`/leads/${lead.id}/transcript/matches?q=${encodeURIComponent(q)}`)).body.items
  expect(await find('afÉ')).toEqual([
    { message_id: 'first', count: 2 },
    { message_id: 'last', count: 1 },
  ])
  expect(await find('%')).toEqual([{ message_id: 'last', count: 1 }])
  expect(await find('c_b')).toEqual([])
  expect(await find(' ')).toEqual([])

  const { owner: stranger } = await server.team()
  for (const route of ['summary', 'matches?q=a']) {
    expect((await stranger.get(`/leads/${lead.id}/transcript/${route}`)).status).toBe(404)
  }
})
