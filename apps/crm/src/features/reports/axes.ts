const MOST_STEPS = 4

/** Round whole numbers from zero to at least `most`. */
export function countTicks(most: number): number[] {
  const least = Math.max(1, most / MOST_STEPS)
  const power = 10 ** Math.floor(Math.log10(least))
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= least)!
  return Array.from({ length: Math.max(2, Math.ceil(most / step)) + 1 }, (_, index: number) => index * step)
}

/** Which days get a label: evenly spaced, counted back from today, and no more than there is `room` for. */
export function labelledDays(days: number, room: number): number[] {
  const every = Math.ceil(days / Math.max(1, room))
  return Array.from({ length: Math.ceil(days / every) }, (_, index: number) => days - 1 - index * every)
}
