import type { Unsubscribe } from './listeners'
import { createQueue, type InTurn } from './turns'

// A phone runs one copy of the app, background tasks included.

export const HAS_TABS: boolean = false

/** Runs a job while no other tab runs one. */
export const exclusively: InTurn = createQueue()

/** Starts this tab afresh when another one changes a stored value. */
export function reloadWhenChangedElsewhere(_storageKey: string): Unsubscribe {
  return () => undefined
}

/** Hears of each stored value that another tab changes. */
export function onChangedElsewhere(_listener: (storageKey: string) => void): void {}

/** Puts a count in the tab's title. */
export function showCountInTitle(_count: string | null): Unsubscribe {
  return () => undefined
}
