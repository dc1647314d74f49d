import fc from 'fast-check'
import { expect, test } from 'vitest'
import { countTicks, labelledDays } from './axes'

test('the count axis has a few round whole numbers, and reaches the busiest day', () => {
  expect([0, 3, 7, 130].map(countTicks)).toEqual([
    [0, 1, 2],
    [0, 1, 2, 3],
    [0, 2, 4, 6, 8],
    [0, 50, 100, 150],
  ])
  fc.assert(
    fc.property(fc.nat(200_000), (most) => {
      const ticks = countTicks(most)
      return ticks.length <= 5 && ticks.every(Number.isInteger) && ticks.at(-1)! >= most
    }),
    { seed: 6 },
  )
})

test('the day axis always names today, and fits its room', () => {
  expect(labelledDays(7, 9)).toEqual([6, 5, 4, 3, 2, 1, 0])
  expect(labelledDays(90, 4)).toEqual([89, 66, 43, 20])
  expect(labelledDays(30, 0)).toEqual([29])
})
