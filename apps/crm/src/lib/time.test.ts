import { expect, test } from 'vitest'
import { formatAge, formatDay, formatMinutes } from './time'

const local = (day: number, hour: number, minute = 0) => new Date(2027, 0, day, hour, minute).getTime()
const now = local(11, 19)

test("days are the device's calendar days, not spans of 24 hours", () => {
  expect(formatDay(local(11, 23, 59), now)).toBe('Today')
  expect(formatDay(local(12, 0, 1), now)).toBe('Tomorrow')
  expect(formatDay(local(10, 23, 59), now)).toBe('Yesterday')
  expect(formatDay(local(18, 9), now)).toMatch(/18/)
  expect(formatDay(local(-30, 9), now)).toMatch(/2026/)
})

test('ages round down, and a clock that is behind gives no negative age', () => {
  const ages = [local(11, 19, 5), local(11, 18, 1), local(10, 19, 1), local(5, 19)].map((at) => formatAge(at, now))
  expect(ages).toEqual(['now', '59m', '23h', '6d'])
  expect([0, 59, 60, 2879, 2880].map(formatMinutes)).toEqual(['under 1 min', '59 min', '1 h', '47 h', '2 days'])
})
