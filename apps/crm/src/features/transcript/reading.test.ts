import { expect, test } from 'vitest'
import { askedTime } from './asked-time'
import { chatRows } from './chat-rows'
import { chatFileName } from './chat-text'
import { contactDetails } from './contact-details'
import { matchesAmong, placeAmong, placeBeside } from './match-places'

const local = (day: number, hour: number, minute = 0) => new Date(2027, 2, day, hour, minute)
const said = (id: string, at: Date, sender = 'visitor', sender_name: string | null = null): any => ({
  id,
  sender,
  sender_name,
  sent_at: at.toISOString(),
})

test('a run ends at another speaker, a pause, midnight or the new messages', () => {
  const rows = chatRows(
    [
      said('a', local(10, 23, 40)),
      said('b', local(10, 23, 45)),
      said('c', local(10, 23, 51)),
      said('d', local(10, 23, 52), 'operator', 'Sam'),
      said('e', local(10, 23, 59), 'operator', 'Jo'),
      said('f', local(11, 0, 0), 'operator', 'Jo'),
      said('g', local(11, 0, 1), 'operator', 'Jo'),
    ],
    'g',
  )
  const where = (flag: keyof (typeof rows)[0]) => rows.flatMap((row) => (row[flag] ? row.message.id : [])).join('')
  expect([where('endsRun'), where('startsDay'), where('startsNew')]).toEqual(['bcdefg', 'f', 'g'])
})

test("the key details hold each of the visitor's contacts once, the latest first, and none of the operator's", () => {
  const phone = (formatted: string, sender = 'visitor'): any => ({ kind: 'phone', sender, formatted })
  const email = (value: string): any => ({ kind: 'email', sender: 'visitor', value })
  const details = contactDetails([
    email('DANA@example.test'),
    email('dana@example.test'),
    phone('+1 312 555 0142'),
    phone('(312) 555-0141'),
    phone('(312) 555-0142'),
    phone('(312) 555-0100', 'operator'),
  ])
  expect(details.map(({ value }) => value)).toEqual(['(312) 555-0142', 'dana@example.test', '(312) 555-0141'])
})

test('a day with no hour is offered until it is over, at a time still to come', () => {
  const mentions = { follow_up: null, follow_up_day: { date: '2027-03-15', message_id: 'a' } }
  const offered = (now: Date) => askedTime(mentions, now.getTime())!
  expect(offered(local(14, 20))).toMatchObject({ label: 'Tomorrow', at: local(15, 9).toISOString(), past: false })
  expect(offered(local(15, 13, 20))).toMatchObject({ label: 'Today', at: local(15, 14).toISOString(), past: false })
  expect(offered(local(16, 0, 1)).past).toBe(true)
})

test('a part of the day is offered until that part is over', () => {
  const follow_up = { at: local(15, 9).toISOString(), message_id: 'a', part_of_day: 'morning' as const }
  const offered = (now: Date) => askedTime({ follow_up, follow_up_day: null }, now.getTime())!
  expect(offered(local(15, 9, 30))).toMatchObject({
    label: 'This morning',
    at: local(15, 10).toISOString(),
    past: false,
  })
  expect(offered(local(15, 12)).past).toBe(true)
})

test("a visitor's name cannot steer the file that a chat is saved to", () => {
  expect(chatFileName('../../Zoë\u202e/x.exe')).toBe('Chat with Zoë x exe.txt')
  expect(chatFileName('🙂')).toBe('Chat with a visitor.txt')
})

test('find counts and steps through every occurrence, and keeps its place when a late message arrives', () => {
  const texts = { a: 'Café, cafe', b: 'tea', c: 'CAFE' }
  const found = matchesAmong(
    Object.entries(texts).map(([id, text]) => ({ id, text })),
    'cafe',
  )
  const first = placeAmong(found)!
  expect(first).toEqual({ id: 'a', index: 0, number: 1, total: 3 })
  const second = placeBeside(found, first, 1)
  expect(placeAmong(found, second)).toMatchObject({ id: 'a', number: 2 })
  const last = placeBeside(found, first, -1)
  expect([placeBeside(found, second, 1), placeBeside(found, last, -1)]).toEqual([last, second])
  expect(placeAmong([{ message_id: 'late', count: 4 }, ...found], last)).toMatchObject({ id: 'c', number: 7, total: 7 })
})
