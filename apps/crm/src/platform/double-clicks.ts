import type { Unsubscribe } from './listeners'

/** A phone's screens slide in, and so leave no room for a stray second tap. */
export function ignoreStrayDoubleClicks(): Unsubscribe {
  return () => undefined
}
