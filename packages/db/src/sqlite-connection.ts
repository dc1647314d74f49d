import type { Database, Statement } from 'better-sqlite3'
import type { QueryResult } from 'kysely'
import { LRUCache } from 'lru-cache'
import type { Connection } from './engine'
import type { SqliteThread } from './sqlite-thread'

type Runner = (parameters: unknown[]) => QueryResult<Record<string, unknown>>
type RowMapper = (values: unknown[]) => Record<string, unknown>

/** Prepares each statement once, and converts the booleans that SQLite lacks. */
export function sqliteConnection(database: Database): Connection {
  const runners = new LRUCache<string, Runner>({
    max: 1000,
    memoMethod: (sql: string) => runnerFor(database.prepare(sql)),
  })
  return {
    dialect: 'sqlite',
    async run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
      return runners.memo(sql)(parameters.map(bindable)) as QueryResult<Row>
    },
  }
}

/** Reads on the thread. `database` only describes each statement's columns. */
export function threadConnection(database: Database, thread: SqliteThread): Connection {
  const mappers = new LRUCache<string, RowMapper>({
    max: 1000,
    memoMethod: (sql: string) => rowMapper(database.prepare(sql)),
  })
  return {
    dialect: 'sqlite',
    async run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
      const toRow = mappers.memo(sql)
      return { rows: (await thread.all(sql, parameters.map(bindable))).map(toRow) as Row[] }
    },
  }
}

// A JavaScript number binds as a float, which cannot seek in a full-text index's rowids.
function bindable(value: unknown): unknown {
  return typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value as number) : value
}

function runnerFor(statement: Statement<unknown[], unknown[]>): Runner {
  if (!statement.reader) {
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) })
  }
  const toRow = rowMapper(statement.raw())
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) })
}

function rowMapper(statement: Statement): RowMapper {
  const columns = statement.columns()
  const names = columns.map((column) => column.name)
  const booleans = columns.filter((column) => column.type?.toLowerCase() === 'boolean').map((column) => column.name)
  // Copying one blank row keeps every row in the same fast shape; the addon's own objects cost twice as much.
  const blank = Object.fromEntries(names.map((name) => [name, null]))
  return (values) => {
    const row: Record<string, unknown> = { ...blank }
    for (let index = 0; index < names.length; index++) if (values[index] !== null) row[names[index]!] = values[index]
    for (const name of booleans) if (row[name] !== null) row[name] = row[name] === 1
    return row
  }
}
