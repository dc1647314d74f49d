import type { Logger } from 'pino'

export interface Job {
  /** Runs it as soon as the present round is over. */
  wake(): void
  stop(): Promise<void>
}

/** Runs `round` now and then after each pause, never twice at once. A failed round is logged, and the next one retries. */
export function repeat(log: Logger, name: string, pauseMs: number, round: () => Promise<void>): Job {
  let running: Promise<void> | null = null
  let wanted = false
  let stopped = false
  let timer: NodeJS.Timeout | undefined

  async function run(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false
      await round().catch((error: unknown) => log.error({ error }, `${name} failed`))
      // SQLite never yields by itself, and a job that keeps waking must not starve requests.
      await new Promise(setImmediate)
    }
    running = null
    if (!stopped) timer = setTimeout(wake, pauseMs)
  }

  function wake(): void {
    if (stopped) return
    clearTimeout(timer)
    wanted = true
    running ??= run()
  }

  timer = setTimeout(wake)
  return {
    wake,
    async stop(): Promise<void> {
      stopped = true
      clearTimeout(timer)
      await running
    },
  }
}
