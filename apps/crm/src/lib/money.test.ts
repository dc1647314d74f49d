import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatMoney, moneyAsTyped, readMoney } from './money'

test.each([
  ['8500', 850_000],
  ['$8,500', 850_000],
  ['8,500.5', 850_050],
  ['8 500', 850_000],
  ['8.500,50', 850_050],
  ['12,34,567', 123_456_700],
  ['8500 usd', 850_000],
  ['8.5k', 850_000],
  ['19.99', 1999],
  ['.5', 50],
  ['0', 0],
  ['-5', -500],
  ['  ', null],
  ['8.500', NaN],
  ['1,2,3', NaN],
  ['1e3', NaN],
  ['8-9k', NaN],
  ['$', NaN],
])('%j is read as %d cents', (typed, cents) => {
  expect(readMoney(typed, 'USD', 'en-US')).toBe(cents)
})

test('a German 8.500 is thousands', () => {
  expect(readMoney('8.500 €', 'EUR', 'de-DE')).toBe(850_000)
})

test('any amount is read back from how it is shown and from how a form holds it', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR')
  const currencies = fc.constantFrom('USD', 'EUR', 'CAD', 'JPY', 'SEK')
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), currencies, locales, (cents, currency, locale) => {
      expect(readMoney(formatMoney(cents, currency, locale), currency, locale)).toBe(cents)
      expect(readMoney(moneyAsTyped(cents, locale), currency, locale)).toBe(cents)
    }),
    { seed: 1, numRuns: 300 },
  )
})
