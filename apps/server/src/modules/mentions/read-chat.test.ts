import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { chat, CHICAGO, FRIDAY, inChicago, LONDON } from '../../../test/chat-scripts'
import { readChat } from './read-chat'
import { readWhen } from './read-when'

async function found(script: string, locale = CHICAGO) {
  const { items } = await readChat(chat(script), locale)
  return items
    .filter((item) => item.sender === 'visitor')
    .map((item) =>
      item.kind === 'when' ? [item.date?.replace('2027-', ''), item.time].filter(Boolean).join(' ') : item.value,
    )
    .join(', ')
}

afterEach(() => vi.unstubAllEnvs())

describe('days and times', () => {
  test.each([
    ['Monday', '03-15'],
    ['can you come Friday?', '03-19'],
    ['Friday at 3', '03-12 15:00'],
    ['Friday at 9am', '03-19 09:00'],
    ['next Tuesday at half past 3 in the afternoon', '03-16 15:30'],
    ['quarter to 5 on the 20th', '03-20 16:45'],
    ['the 5th', '04-05'],
    ['the twenty-first of this month', '03-21'],
    ['March 16, 10 in the morning', '03-16 10:00'],
    ['Tuesday the 23rd at 10.30am', '03-23 10:30'],
    ['Tuesday, March 23 @ 4', '03-23 16:00'],
    ['September 20', '09-20'],
    ['January 4th', '2028-01-04'],
    ['4/3 at 2 p.m.', '04-03 14:00'],
    ['2027-04-02 14:00', '04-02 14:00'],
    ['day after tomorrow, noon', '03-14 12:00'],
    ['tommorow evening around 8', '03-13 20:00'],
    ['tonight at 9', '03-12 21:00'],
    ['next week on Saturday', '03-20'],
    ['a week from Monday', '03-22'],
    ['in 3 days', '03-15'],
    ['two weeks from now at 3', '03-26 15:00'],
    ['it began 2 days ago', '03-10'],
    ['in a week on Monday', '03-22'],
    ['call me in 2 hours', '03-12 12:00'],
    ['in half an hour', '03-12 10:30'],
    ['Monday 2-4pm', '03-15 14:00'],
    ['Monday 11-1pm', '03-15 11:00'],
    ['Monday between 9 and 11', '03-15 09:00'],
    ['Mon 930am', '03-15 09:30'],
    ['call after 5', '17:00'],
    ['three thirty pm', '15:30'],
    ['3pm Eastern on Monday', '03-15 14:00'],
    ['Monday 2pm, Tuesday 3pm', '03-15 14:00, 03-16 15:00'],
    ['not Monday, 3pm Tuesday', '03-15, 03-16 15:00'],
    ['it started leaking on Tuesday', '03-09'],
    ['> What time suits you? | 3', '15:00'],
    ['> What time suits you? | 10ish', '10:00'],
    ['> What time suits you? | 10-12', '10:00'],
    ['> What time suits you? | 1530', '15:30'],
  ])('%s', async (script, expected) => expect(await found(script)).toBe(expected))

  test.each([
    'I need 2 skylights, about 10-12 feet',
    '20*30*2',
    'the room is 12 by 10',
    'I live at 12 Oak Street, apt 4',
    'we are on the 2nd floor, at 5th and Main',
    'a 1/2 inch pipe, or 3/4',
    'the roof has a 4/12 pitch, maybe 4:12 pitch',
    'are you open 24/7?',
    'priced at 10.50, or $3.30 each',
    '2 may be enough',
    'I sat in the sun for 3 days',
    'Good morning! 2 questions',
    'Thanks for your help today',
    'That is all for today',
    'I need it now, wait a second',
    'there are 2 I am told',
    'we moved in 2019 and have a 200 amp panel',
    'I like the second',
    'the flat at One on Center',
    '> How many windows? | around 10',
    '> How many windows? | 3',
    '> What time suits you? | I have 3 dogs',
  ])('finds none in: %s', async (script) => expect(await found(script)).toBe(''))

  test('the country decides the order of day and month', async () => {
    expect(await found('on 4/5 at 2pm')).toBe('04-05 14:00')
    expect(await found('on 4/5 at 2pm, or March 21 at half 3', LONDON)).toBe('05-04 14:00, 03-21 15:30')
  })

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'a server in %s reads the same',
    async (zone) => {
      vi.stubEnv('TZ', zone)
      // Still Friday in Chicago.
      const { items } = await readChat(
        chat('tomorrow at 9 | next Monday | in 2 days | the 12th', '2027-03-13T05:30:00.000Z'),
        CHICAGO,
      )
      expect(items).toMatchObject(['2027-03-13', '2027-03-15', '2027-03-14', '2027-03-12'].map((date) => ({ date })))
    },
  )
})

describe('phones, emails and links', () => {
  test.each([
    ['(312) 555-0142', '+13125550142'],
    ['555-555-0142 or 312.555.0143', '+15555550142, +13125550143'],
    ['555-0142', '5550142'],
    ['+44 20 7946 0958', '+442079460958'],
    ['312-555-0142 ext. 12', '+13125550142 x12'],
    ['312-555-0142, 3pm', '+13125550142, 15:00'],
    ['312 555 0142 123 Main St', '+13125550142'],
    ['about my order, call 3125550142', '+13125550142'],
    ['order number 3125550142', ''],
    ['> What is your policy number? | 3125550142', ''],
    ['> Your phone number? | 55501423', '55501423'],
    ['ABC 123456789, zip 60601-1234, 500-1000 or $3125550142', ''],
    ['a_b_c@example.test 20*30*2 <b>hi</b>', 'a_b_c@example.test'],
    ["mail...dana.o'neil+x@example.test.", "dana.o'neil+x@example.test"],
    ['3125550142@example.test', '3125550142@example.test'],
    [
      '(see https://example.test/a_(b)?on=2027-03-15&t=3125550142).',
      'https://example.test/a_(b)?on=2027-03-15&t=3125550142',
    ],
    ['www.example.test/roof, ok.so', 'https://www.example.test/roof'],
    ['javascript:alert(1) ftp://dana@example.test file:///etc tel:1', ''],
  ])('%s', async (script, expected) => expect(await found(script)).toBe(expected))

  test('a phone is written for reading, with a country code only if it was typed or is needed', async () => {
    const { items } = await readChat(chat('3125550142 ext 7 | +13125550143 | 011442079460958 | 555-0142'), CHICAGO)
    expect(items.map((item) => item.kind === 'phone' && item.formatted)).toEqual([
      '(312) 555-0142 x7',
      '+1 312 555 0143',
      '+44 20 7946 0958',
      '555-0142',
    ])
  })

  test('the country decides the region', async () => {
    expect(await found('ring 020 7946 0958', LONDON)).toBe('+442079460958')
  })

  test('offsets are in UTF-16 units, wherever in a long message the phrase falls', async () => {
    for (let padding = 560; padding < 620; padding += 3) {
      const text = `${'😀'.repeat(padding / 2)} 312-555-0142 on Monday at 2pm. ${'x '.repeat(400)}`
      const { items } = await readChat(chat(text), CHICAGO)
      expect(items.map(({ start, end }) => text.slice(start, end))).toEqual(['312-555-0142', 'Monday at 2pm'])
    }
  })
})

describe('a typed task title', () => {
  test.each([
    ['Call Dana tomorrow at 3', '03-13 15:00', 'Call Dana '],
    ['Send quote by Monday', '03-15 09:00', 'Send quote '],
    ['on the 20th at 10am order 2 skylights', '03-20 10:00', ' order 2 skylights'],
    ['Ring back in 20 min', '03-12 10:20', 'Ring back '],
    ['Chase today', '03-12 10:30', 'Chase '],
    ['Check in next week', '03-15 09:00', 'Check in '],
    ['Ask if she received it Monday', '03-15 09:00', 'Ask if she received it '],
    ['Cancel the order Tuesday afternoon', '03-16 14:00', 'Cancel the order '],
  ])('%s', async (title, expected, rest) => {
    const { at, start, end } = await readWhen(title, new Date(FRIDAY), CHICAGO)
    expect([inChicago(at), title.slice(0, start!) + title.slice(end!)]).toEqual([expected, rest])
  })

  test.each(['Order 2 skylights', "Ask about yesterday's leak", 'Call 312-555-0142', ''])(
    'no time in: %s',
    async (title) => {
      expect(await readWhen(title, new Date(FRIDAY), CHICAGO)).toEqual({ at: null, start: null, end: null })
    },
  )
})

describe('any text', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'at on the not or to in next Monday tomorrow March may 31st week days ago pm noon morning half past EST yes > | , - : / . @ + http:// www. a@example.test 312-555-0142'.split(
        ' ',
      ),
    ),
    fc.nat(40).map(String),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  )
  const script = fc
    .array(fc.tuple(word, fc.constantFrom(' ', ' ', '')), { size: 'medium' })
    .map((parts) => parts.flat().join(''))
  const sentAt = fc.date({ min: new Date(0), max: new Date('9999-06-30'), noInvalidDate: true })

  test('gives mentions that are in order, apart, inside their message and well formed', async () => {
    const property = fc.asyncProperty(script, sentAt, fc.constantFrom(CHICAGO, LONDON), async (text, sent, locale) => {
      const messages = chat(text, sent.toISOString())
      const ends = messages.map(() => 0)
      for (const item of (await readChat(messages, locale)).items) {
        const index = Number(item.message_id)
        expect(item.start).toBeGreaterThanOrEqual(ends[index]!)
        expect(item.end).toBeGreaterThan(item.start)
        expect(item.end).toBeLessThanOrEqual(messages[index]!.text.length)
        ends[index] = item.end
        if (item.kind === 'link') expect(item.value).toMatch(/^https?:\/\//)
        if (item.kind === 'when')
          expect(`${item.date} ${item.time}`).toMatch(/^(null|\d{4}-\d\d-\d\d) (null|\d\d:\d\d)$/)
      }
      const { start, end } = await readWhen(text, sent, locale)
      expect(start === null || (start >= 0 && start < end! && end! <= text.length)).toBe(true)
    })
    await fc.assert(property, { seed: 3, numRuns: 400 })
  })

  test.each(['1', '1 ', '3/15/2027 ', 'Monday at 2pm, '])(
    'lets other work run during the longest message of "%s"',
    async (unit) => {
      // A clock that runs fast makes every piece a full turn, so the count does not depend on the machine.
      let now = 0
      const clock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 10))
      let turns = 0
      let timer = setImmediate(function count() {
        turns++
        timer = setImmediate(count)
      })
      await readChat(chat(unit.repeat(20_000 / unit.length)), CHICAGO)
      clearImmediate(timer)
      clock.mockRestore()
      expect(turns).toBeGreaterThan(90)
    },
  )
})
