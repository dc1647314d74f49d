import type { Pool } from 'pg'
import type { Connection, Engine } from './engine'
import { migrate } from './migrations/migrate'
import { openPostgres } from './postgres-engine'
import { AccountScope, SystemScope } from './scopes'
import { openSqlite } from './sqlite-engine'

export type StoreLocation = { postgresUrl: string } | { sqliteFile: string }

export interface Store {
  account(accountId: string): AccountScope
  system: SystemScope
  /**
   * One transaction, acknowledged once it is on disk. Transactions with the same lock never overlap, so a check
   * followed by a write has no race. `work` must await nothing but its own queries: others wait for it.
   */
  transact<Result>(lock: string, work: (connection: Connection) => Promise<Result>): Promise<Result>
  messagePool: Pool | null
  close(): Promise<void>
}

export async function openStore(location: StoreLocation): Promise<Store> {
  const engine: Engine =
    'postgresUrl' in location ? openPostgres(location.postgresUrl) : openSqlite(location.sqliteFile)
  try {
    await migrate(engine)
  } catch (error) {
    await engine.close()
    throw error
  }
  return {
    account: (accountId) => new AccountScope(engine.reader, accountId),
    system: new SystemScope(engine.reader),
    transact: engine.transact,
    messagePool: engine.messagePool,
    close: engine.close,
  }
}
