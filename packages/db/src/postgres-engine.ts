import type { QueryResult } from 'kysely'
import pg, { type Pool, type PoolClient } from 'pg'
import type { Connection, Engine } from './engine'
import { createTurns } from './turns'

const types = new pg.TypeOverrides()
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ)
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString())
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

function openPool(url: string, max: number, connectionTimeoutMillis: number): Pool {
  const pool = new pg.Pool({ connectionString: url, types, max, connectionTimeoutMillis, keepAlive: true })
  // A dropped connection fails its own query. Left unheard, the event would end the process as well.
  const ignore = (): void => {}
  return pool.on('error', ignore).on('connect', (client: PoolClient) => client.on('error', ignore))
}

export function openPostgres(url: string): Engine {
  const pool = openPool(url, 12, 10_000)
  // One connection listens and one sends, which keeps events in order. However long their queue, none is dropped.
  const messagePool = openPool(url, 2, 0)

  const takeTurn = createTurns()

  async function transact<Result>(lock: string, work: (connection: Connection) => Promise<Result>): Promise<Result> {
    const client = await pool.connect()
    let broken = false
    try {
      await client.query(`begin; select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(lock)}, 0))`)
      const result = await work(connectionOn(client))
      await client.query('commit')
      return result
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true))
      throw error
    } finally {
      client.release(broken)
    }
  }

  return {
    reader: connectionOn(pool),
    messagePool,
    // Waiting here, one account's burst holds a single connection and leaves the rest to others.
    transact: (lock, work) => takeTurn(lock, () => transact(lock, work)),
    close: async () => void (await Promise.all([pool.end(), messagePool.end()])),
  }
}

function connectionOn(client: Pool | PoolClient): Connection {
  return {
    dialect: 'postgres',
    async run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
      const { rows, rowCount } = await client.query(sql, parameters as unknown[])
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) }
    },
  }
}
