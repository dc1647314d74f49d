import type { QueryResult } from 'kysely'
import type { Pool } from 'pg'

export type DialectName = 'sqlite' | 'postgres'

export interface Connection {
  dialect: DialectName
  run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>>
  /** Where queries would otherwise run in this process: the same data, read on another core. */
  aside?: Connection
}

/** All that differs between the two databases when running a query. */
export interface Engine {
  /** Sees committed rows only. */
  reader: Connection
  /** Transactions with the same lock run one after another. Resolves once the commit is on disk. */
  transact<Result>(lock: string, work: (connection: Connection) => Promise<Result>): Promise<Result>
  /** PostgreSQL only: lets several servers pass socket events to each other. */
  messagePool: Pool | null
  close(): Promise<void>
}

const OUTAGE_CODES = /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOSPC|DQUOT)|08|53|57P|58)/

/** A full disk or a lost database: trying again later can succeed. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  // pg reports a dropped or unobtainable connection with no code.
  return 'code' in error
    ? OUTAGE_CODES.test(String(error.code))
    : /connection (terminated|error)|to connect/i.test(error.message)
}
