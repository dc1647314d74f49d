import { Problem } from '../core/problem'
import { MINUTE } from '../core/time'

/** Counts each key's requests in the present minute, and refuses those past the limit. */
export function rateLimiter(perMinute: number): (key: string) => void {
  const counts = new Map<string, number>()
  let windowEnd = 0
  return (key: string): void => {
    if (perMinute === 0) return
    const now = performance.now()
    if (now >= windowEnd) {
      counts.clear()
      windowEnd = now + MINUTE
    }
    const count = (counts.get(key) ?? 0) + 1
    counts.set(key, count)
    if (count > perMinute) {
      const retry_after = Math.ceil((windowEnd - now) / 1000)
      throw new Problem('rate_limited', 'Too many requests. Try again in a minute.', { retry_after })
    }
  }
}
