import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()
const said = (id: string, text: string, minute: number, sender = 'visitor') => ({
  id,
  sender,
  text,
  sent_at: `2027-03-12T16:0${minute}:00Z`,
})

test("a chat's details follow its messages in reading order, as more arrive", async () => {
  const { owner, intake, chat } = await server.team()
  const lead = await chat({
    messages: [
      said('b', '2pm', 2),
      said('a', 'Monday, on 312-555-0142', 1),
      said('c', 'Will 3PM work?', 4, 'operator'),
    ],
  })
  const mentions = async () => (await owner.get(`/leads/${lead.id}/mentions`)).body
  expect(await mentions()).toEqual({
    items: [
      { message_id: 'a', sender: 'visitor', kind: 'when', start: 0, end: 6, date: '2027-03-15', time: null },
      {
        message_id: 'a',
        sender: 'visitor',
        kind: 'phone',
        start: 11,
        end: 23,
        value: '+13125550142',
        formatted: '(312) 555-0142',
      },
      { message_id: 'b', sender: 'visitor', kind: 'when', start: 0, end: 3, date: null, time: '14:00' },
      { message_id: 'c', sender: 'operator', kind: 'when', start: 5, end: 8, date: null, time: '15:00' },
    ],
    follow_up: { at: '2027-03-15T19:00:00.000Z', message_id: 'b' },
    follow_up_day: null,
    follow_up_words: { start: 0, end: 3 },
  })

  await intake.patch(`/intake/leads/${lead.id}`, { messages: [said('late', 'actually Tuesday', 3)] })
  expect((await mentions()).follow_up).toEqual({ at: '2027-03-16T19:00:00.000Z', message_id: 'late' })
  await intake.patch(`/intake/leads/${lead.id}`, { messages: [said('d', 'yes', 5)] })
  expect((await mentions()).follow_up).toEqual({ at: '2027-03-16T20:00:00.000Z', message_id: 'd' })

  // Read on from where it stopped, the chat gives what a first reading gives, to each of several readers at once.
  const more = [said('e', 'or ring 312-555-0199', 6), said('f', 'make it 4', 7)]
  const [early] = await Promise.all([mentions(), intake.patch(`/intake/leads/${lead.id}`, { messages: more })])
  expect(early.items.length).toBeGreaterThanOrEqual(5)
  const { items } = (await owner.get(`/leads/${lead.id}/transcript`)).body
  const copy = await chat({
    messages: items.map(({ id, sender, text, sent_at }: any) => ({ id, sender, text, sent_at })),
  })
  const fresh = (await owner.get(`/leads/${copy.id}/mentions`)).body
  expect(fresh.follow_up).toEqual({ at: '2027-03-16T21:00:00.000Z', message_id: 'f' })
  expect(await Promise.all([mentions(), mentions()])).toEqual([fresh, fresh])

  const stranger = await server.team()
  expect((await stranger.owner.get(`/leads/${lead.id}/mentions`)).status).toBe(404)
})

test('a long chat is read to its end, and an empty one has nothing', async () => {
  const { owner, chat } = await server.team({ timezone: null })
  const filler = Array.from({ length: 450 }, (_, index) => said(`m${index}`, 'hello', 0))
  const long = await chat({ messages: [...filler, said('last', 'Monday 2pm', 1)] })
  expect((await owner.get(`/leads/${long.id}/mentions`)).body.follow_up.at).toBe('2027-03-15T14:00:00.000Z')
  expect((await owner.get(`/leads/${(await chat()).id}/mentions`)).body).toMatchObject({ items: [], follow_up: null })
})

test("a typed phrase is read from now, in the given zone or else the account's", async () => {
  server.clock.set('2027-03-12T16:00:00Z')
  const { owner } = await server.team()
  const read = (query: Record<string, string>) => owner.get(`/when?${new URLSearchParams(query)}`)
  expect((await read({ text: 'Call on Monday at 2' })).body).toEqual({
    at: '2027-03-15T19:00:00.000Z',
    start: 5,
    end: 19,
  })
  expect((await read({ text: 'tomorrow 9am', timezone: 'Asia/Tokyo' })).body.at).toBe('2027-03-14T00:00:00.000Z')
  expect((await read({ text: 'Order 2 skylights' })).body).toEqual({ at: null, start: null, end: null })
  expect((await read({ text: '' })).body).toEqual({ at: null, start: null, end: null })
  expect((await read({ text: 'Monday', timezone: 'Mars/Base' })).status).toBe(422)
  expect((await read({ text: '1'.repeat(401) })).status).toBe(422)
})
