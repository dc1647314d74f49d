import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely'
import { invalid } from './problem'

/** A place in a list sorted by a time, then by arrival. */
export interface Position {
  at: string
  seq: number
}

export function toCursor({ at, seq }: Position): string {
  return `${Date.parse(at).toString(36)}.${seq.toString(36)}`
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z')

/** Empty for the first page, so it can be spread into a prepared query's arguments. */
export function fromCursor(cursor: string | undefined): Partial<Position> {
  if (cursor === undefined) return {}
  const [, time, seq] = /^([0-9a-z]{1,10})\.([0-9a-z]{1,10})$/.exec(cursor) ?? []
  if (!time || !seq || parseInt(time, 36) > LAST_INSTANT) throw invalid({ cursor: 'Not a cursor from this list' })
  return { at: new Date(parseInt(time, 36)).toISOString(), seq: parseInt(seq, 36) }
}

/** The rows past a position; all rows when there is none. */
export function beyond(
  timeColumn: string,
  seqColumn: string,
  direction: '<' | '>',
  { at, seq }: Partial<Position>,
): RawBuilder<SqlBool> {
  if (at === undefined) return sql`true`
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(seqColumn)}) ${sql.raw(direction)} (${at}, ${seq})`
}

/** `rows` holds up to `limit + 1`: the extra one only shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => Position): Page<Row> {
  if (rows.length <= limit) return { items: rows, next_cursor: null }
  return { items: rows.slice(0, limit), next_cursor: toCursor(positionOf(rows[limit - 1]!)) }
}

/** Runs a query for one page, sorted by a time column of `table` that the query selects along with `seq`. */
export async function selectPageBy<
  Tables,
  From extends keyof Tables & string,
  Column extends string,
  Row extends { seq: number } & Record<Column, string>,
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  [table, column, order]: [From, Column, 'asc' | 'desc'],
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  const [time, seq] = [`${table}.${column}`, `${table}.seq`]
  const rows = (await query
    .where(beyond(time, seq, order === 'asc' ? '>' : '<', fromCursor(cursor)))
    .orderBy(sql.ref(time), order)
    .orderBy(sql.ref(seq), order)
    .limit(limit + 1)
    .execute()) as Row[]
  return toPage(rows, limit, (row) => ({ at: row[column], seq: row.seq }))
}
