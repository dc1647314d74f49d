import type { Command } from 'commander'
import { type Backend, openBackend } from '../core/backend'
import { readSettings } from '../core/settings'

/** What a command prints: `json` with --json, else `text`. */
export interface Printout {
  json: object
  text: string
}

/** Gives a command its action and the --json option. */
export function prints<Options>(
  command: Command,
  action: (options: Options, args: string[]) => Promise<Printout>,
): void {
  command.option('--json', 'print one JSON object').action(async () => {
    const options = command.opts<Options & { json?: true }>()
    const { json, text } = await action(options, command.args)
    console.log(options.json ? JSON.stringify(json) : text)
  })
}

/** As `prints`, with the data open. A server may be running on it. */
export function printsFromData<Options>(
  command: Command,
  action: (backend: Backend, options: Options) => Promise<Printout>,
): void {
  prints(command, async (options: Options) => {
    const backend = await openBackend(readSettings(process.env))
    return action(backend, options).finally(backend.store.close)
  })
}

/** The one line that a failed command ends with. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  // A refused connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError) return describeFailure(error.errors[0])
  return error.cause ? `${error.message}: ${describeFailure(error.cause)}` : error.message
}

/** Lets `stop` finish on SIGTERM or Ctrl-C. npm passes a signal on as well, so a repeat is ignored. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))))
}
