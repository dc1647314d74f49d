import { EventEmitter } from 'node:events'
import { mkdir } from 'node:fs/promises'
import {
  AccountScope,
  type Connection,
  IN_MEMORY,
  openStore,
  prepareSystem,
  type Store,
  SystemScope,
} from '@leadcrm/db'
import { type Logger, pino } from 'pino'
import type { Emission } from './emissions'
import { type Settings, sqliteFile } from './settings'
import type { Clock } from './time'

/** News within one process, sent after the commit. Background work also polls, so none of it depends on these. */
interface Signals {
  emissions: [outboxSeq: number, emissions: Emission[]]
  relay_owed: []
}

interface Effects {
  backend: Backend
  /** When the transaction took its turn. */
  now: string
  /** Stored with the transaction, and sent once it has committed. */
  emit(emission: Emission): void
  afterCommit(action: () => void): void
}

/** A transaction on one account. The account's other writes wait for it. */
export type Change = AccountScope & Effects
export type SystemChange = SystemScope & Effects

/** All that a module may depend on. */
export interface Backend {
  settings: Settings
  store: Store
  log: Logger
  signals: EventEmitter<Signals>
  now(): string
  write<Result>(accountId: string, work: (change: Change) => Promise<Result>): Promise<Result>
  writeSystem<Result>(lock: string, work: (change: SystemChange) => Promise<Result>): Promise<Result>
}

export interface BackendOptions {
  clock?: Clock
  log?: Logger
}

const storeEmissions = prepareSystem((db, row: { emissions: string; created_at: string }) =>
  db.insertInto('outbox').values(row).returning('seq'),
)

export async function openBackend(settings: Settings, options: BackendOptions = {}): Promise<Backend> {
  const { clock = Date.now, log = pino({ base: null, serializers: { error: withoutValues } }, process.stderr) } =
    options
  const store = await openData(settings)

  async function transact<Scope extends object, Result>(
    lock: string,
    scopeOn: (connection: Connection) => Scope,
    work: (change: Scope & Effects) => Promise<Result>,
  ): Promise<Result> {
    const actions: (() => void)[] = []
    const result = await store.transact(lock, async (connection) => {
      const emissions: Emission[] = []
      const now = backend.now()
      const effects: Effects = {
        backend,
        now,
        emit: (emission) => void emissions.push(emission),
        afterCommit: (action) => void actions.push(action),
      }
      const outcome = await work(Object.assign(scopeOn(connection), effects))
      if (emissions.length > 0) {
        const [row] = await storeEmissions({ connection }, { emissions: JSON.stringify(emissions), created_at: now })
        actions.unshift(() => backend.signals.emit('emissions', row!.seq, emissions))
      }
      return outcome
    })
    for (const action of actions) action()
    return result
  }

  const backend: Backend = {
    settings,
    store,
    log,
    signals: new EventEmitter<Signals>(),
    now: () => new Date(clock()).toISOString(),
    write: (accountId, work) => transact(accountId, (connection) => new AccountScope(connection, accountId), work),
    writeSystem: (lock, work) => transact(lock, (connection) => new SystemScope(connection), work),
  }
  return backend
}

/** A failure names the setting to look at. */
async function openData(settings: Settings): Promise<Store> {
  const { dataDir, databaseUrl, inMemory } = settings
  const blame = (setting: string) => (cause: unknown) => {
    throw new Error(`Cannot use ${setting}`, { cause })
  }
  const blameFolder = blame(`DATA_DIR (${dataDir})`)
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(blameFolder)
  return databaseUrl
    ? openStore({ postgresUrl: databaseUrl }).catch(blame('DATABASE_URL'))
    : openStore({ sqliteFile: inMemory ? IN_MEMORY : sqliteFile(settings) }).catch(blameFolder)
}

/** Database errors carry the row that failed in their other properties. */
function withoutValues(error: NodeJS.ErrnoException): object {
  // fetch says only "fetch failed", and keeps the reason in its cause.
  const cause = error.cause instanceof Error ? withoutValues(error.cause) : undefined
  return { code: error.code, stack: error.stack, cause }
}
