import Sqlite, { type Database } from 'better-sqlite3'
import type { Connection, Engine } from './engine'
import { sqliteConnection, threadConnection } from './sqlite-connection'
import { sqliteThread } from './sqlite-thread'

export const IN_MEMORY = ':memory:'

/** Bounds how long one commit keeps other requests waiting. */
const MOST_WRITES_PER_COMMIT = 200

interface QueuedWrite {
  work: (connection: Connection) => Promise<unknown>
  resolve: (result: unknown) => void
  reject: (error: unknown) => void
}

export function openSqlite(file: string): Engine {
  const writing = openFile(file)
  const reading = file === IN_MEMORY ? writing : openFile(file)
  const writer = sqliteConnection(writing)
  const queue: QueuedWrite[] = []
  const thread = file === IN_MEMORY ? null : sqliteThread(file)
  let draining: Promise<void> | null = null

  // Group commit: writes that arrive together share one fsync, and a savepoint keeps each one's failure its own.
  async function commitTogether(writes: QueuedWrite[]): Promise<void> {
    const settlements: (() => void)[] = []
    try {
      await writer.run('begin immediate', [])
      for (const { work, resolve, reject } of writes) {
        await writer.run('savepoint one_write', [])
        try {
          const result = await work(writer)
          settlements.push(() => resolve(result))
        } catch (error) {
          if (!writing.inTransaction) throw error
          await writer.run('rollback to one_write', [])
          settlements.push(() => reject(error))
        }
        await writer.run('release one_write', [])
      }
      await writer.run('commit', [])
      for (const settle of settlements) settle()
    } catch (error) {
      for (const { reject } of writes) reject(error)
      if (writing.inTransaction) writing.exec('rollback')
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      await new Promise(setImmediate)
      await commitTogether(queue.splice(0, MOST_WRITES_PER_COMMIT))
    }
    draining = null
  }

  return {
    reader: { ...sqliteConnection(reading), aside: thread ? threadConnection(reading, thread) : undefined },
    messagePool: null,
    transact<Result>(_lock: string, work: (connection: Connection) => Promise<Result>): Promise<Result> {
      return new Promise<Result>((resolve, reject) => {
        queue.push({ work, resolve: resolve as QueuedWrite['resolve'], reject })
        draining ??= drain()
      })
    },
    async close(): Promise<void> {
      await draining
      await thread?.close()
      reading.close()
      writing.close()
    },
  }
}

function openFile(file: string): Database {
  const database = new Sqlite(file, { timeout: 10_000 })
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  database.pragma('wal_autocheckpoint = 8000')
  // Savepoint journals would otherwise spill to temporary files.
  database.pragma('temp_store = MEMORY')
  return database
}
