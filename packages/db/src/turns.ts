export type TakeTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>

/** Within this process, work with the same key runs one piece after another. */
export function createTurns(): TakeTurn {
  const latest = new Map<string, Promise<unknown>>()
  return (key, work) => {
    const outcome = (latest.get(key) ?? Promise.resolve()).then(work, work)
    latest.set(key, outcome)
    return outcome.finally(() => latest.get(key) === outcome && latest.delete(key))
  }
}
