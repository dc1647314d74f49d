import { useEffect, useState } from 'react'
import { onForegroundChange } from '@/platform/foreground'

const TICK_MS = 20_000

/** The time, renewed often enough for text that counts minutes. Call it once for a list, and pass it to the rows. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const tick = (): void => setNow(Date.now())
    const timer = setInterval(tick, TICK_MS)
    // Timers stand still while a phone sleeps.
    const stopWatching = onForegroundChange(tick)
    return () => {
      clearInterval(timer)
      stopWatching()
    }
  }, [])
  return now
}
