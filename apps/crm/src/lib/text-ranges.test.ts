import { countFolded, fold } from '@leadcrm/contract/text'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { cutText, findRanges } from './text-ranges'

const found = (text: string, wanted: string) => findRanges(text, wanted).map(({ start, end }) => text.slice(start, end))

test('matches are traced back through letters that fold to more or fewer units', () => {
  expect(found('Straße 👍🏽 ﬁne cafe\u0301, CAFÉ', 'café')).toEqual(['cafe\u0301', 'CAFÉ'])
  expect(found('Große Straße', 'SS')).toEqual(['ß', 'ß'])
  expect(found('ΟΔΟΣ ΟΔΟΣ', 'οδος')).toEqual(['ΟΔΟΣ', 'ΟΔΟΣ'])
  expect(found('20*30 2030', '0*3')).toEqual(['0*3'])
  expect(found('anything', '\u0301')).toEqual([])
})

const tricky = fc.string({ unit: fc.constantFrom(...'asSßéeﬁfİΣ 👍한\u0301'), maxLength: 12 })

test('a text has as many matches as the server would count, and each holds what was wanted', () => {
  fc.assert(
    fc.property(tricky, tricky, tricky, fc.boolean(), (before, wanted, after, present) => {
      const text = before + (present ? wanted : '') + after
      const matches = found(text, wanted)
      expect(matches.length).toBe(fold(wanted) ? countFolded(text, fold(wanted)) : 0)
      for (const match of matches) expect(fold(match)).toContain(fold(wanted))
    }),
    { seed: 3, numRuns: 500 },
  )
})

test('cutting loses and repeats nothing, whatever ranges it is given', () => {
  const range = fc.record({ start: fc.integer({ min: -2, max: 14 }), end: fc.integer({ min: -2, max: 14 }) })
  fc.assert(
    fc.property(tricky, fc.array(range), (text, ranges) => {
      const parts = cutText({ start: 0, end: text.length }, ranges)
      expect(parts.map(({ start, end }) => text.slice(start, end)).join('')).toBe(text)
    }),
    { seed: 3 },
  )
})
