import { expect, test } from 'vitest'
import { applyOrder, extendOrder, holdOrder } from './held-order'

const lead = (id: string, hour: number) => ({ id, updated_at: `2027-01-11T0${hour}:00:00.000Z` })

test('held rows change in place, later pages follow them, and arrivals are kept back', () => {
  const paged = extendOrder(holdOrder([lead('a', 5), lead('b', 4)]), [lead('a', 5), lead('b', 4), lead('c', 3)])
  const latest = [lead('c', 7), lead('new', 6), lead('a', 5), lead('d', 2)]
  const held = extendOrder(paged, latest)

  expect(applyOrder(held, latest)).toEqual({
    rows: [lead('a', 5), lead('c', 7), lead('d', 2)],
    arrivals: [lead('new', 6)],
  })
  expect(extendOrder(held, latest)).toBe(held)
})
