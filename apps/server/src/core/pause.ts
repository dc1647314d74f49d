import { setImmediate } from 'node:timers/promises'

const TURN_MS = 4

export type Pause = () => Promise<void> | undefined

/** Await the result between pieces of work: it lets other requests run once this one has had its turn. */
export function createPause(): Pause {
  let turnStart = performance.now()
  return () => {
    if (performance.now() - turnStart < TURN_MS) return undefined
    return setImmediate().then(() => {
      turnStart = performance.now()
    })
  }
}
