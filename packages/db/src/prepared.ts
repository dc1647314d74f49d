import type { Compilable, CompiledQuery, Insertable, Kysely } from 'kysely'
import { LRUCache } from 'lru-cache'
import { accountFilter } from './account-filter'
import { builderOn } from './builder'
import type { Connection, DialectName } from './engine'
import type { AccountScope } from './scopes'
import type { AccountTables, AllTables, ScopedTables } from './tables'

/** Stands in a compiled query for a value that each call supplies. */
class Slot {
  constructor(readonly name: string | number) {}
}
const ACCOUNT = new Slot('account')

type Values = Record<string | number, unknown>
type Build<Tables, Args, Row> = (db: Kysely<Tables>, args: Args, dialect: DialectName) => Compilable<Row>

/**
 * A hot query, built and compiled once. `build` gets placeholders instead of values: it may pass them to the query,
 * and branch on whether one is undefined, but must not compute with them.
 */
export function prepare<Args extends object, Row>(
  build: Build<ScopedTables, Args, Row>,
): (scope: AccountScope, args: Args) => Promise<Row[]> {
  const compiledFor = compileOnce(build, scopedBuilder)
  return ({ connection, accountId }, args) => run(connection, compiledFor(connection, args), args as Values, accountId)
}

/** As `prepare`, across accounts: see `SystemScope`. */
export function prepareSystem<Args extends object, Row>(
  build: Build<AllTables, Args, Row>,
): (scope: { connection: Connection }, args: Args) => Promise<Row[]> {
  const compiledFor = compileOnce(build, builderOn<AllTables>)
  return ({ connection }, args) => run(connection, compiledFor(connection, args), args as Values)
}

const ROWS_PER_INSERT = 50
const compiledInserts = new LRUCache<string, CompiledQuery>({ max: 300 })

/** Inserts rows that all have the same keys, in order, with compiled statements. */
export async function insertRows<Table extends keyof AccountTables>(
  { connection, accountId }: AccountScope,
  table: Table,
  rows: Insertable<AccountTables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {})
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT) as Values[]
    const shape = `${connection.dialect} ${table} ${columns} ${batch.length}`
    let compiled = compiledInserts.get(shape)
    if (!compiled) {
      let position = 0
      const slots = batch.map(() => Object.fromEntries(columns.map((column) => [column, new Slot(position++)])))
      compiled = scopedBuilder(connection)
        .insertInto(table)
        .values(slots as never)
        .compile()
      compiledInserts.set(shape, compiled)
    }
    const values: unknown[] = []
    for (const row of batch) for (const column of columns) values.push(row[column] ?? null)
    await run(connection, compiled, values as unknown as Values, accountId)
  }
}

function scopedBuilder(connection: Connection): Kysely<ScopedTables> {
  return builderOn(connection, [accountFilter(ACCOUNT, connection.dialect)])
}

function compileOnce<Tables, Args extends object, Row>(
  build: Build<Tables, Args, Row>,
  builderFor: (connection: Connection) => Kysely<Tables>,
): (connection: Connection, args: Args) => CompiledQuery<Row> {
  const byShape = new Map<string, CompiledQuery<Row>>()
  return (connection, args) => {
    const given = Object.keys(args).filter((name) => (args as Values)[name] !== undefined)
    const shape = `${connection.dialect} ${given}`
    let compiled = byShape.get(shape)
    if (!compiled) {
      const slots = Object.fromEntries(given.map((name) => [name, new Slot(name)])) as Args
      compiled = build(builderFor(connection), slots, connection.dialect).compile()
      byShape.set(shape, compiled)
    }
    return compiled
  }
}

async function run<Row>(
  connection: Connection,
  { sql, parameters }: CompiledQuery<Row>,
  values: Values,
  accountId?: string,
): Promise<Row[]> {
  const filled = parameters.map((parameter) => {
    if (parameter === ACCOUNT) return accountId
    return parameter instanceof Slot ? values[parameter.name] : parameter
  })
  return (await connection.run<Row>(sql, filled)).rows
}
