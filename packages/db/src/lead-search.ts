import { type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Connection, DialectName } from './engine'
import type { AccountScope } from './scopes'

/** A lead matches when its `search_text` holds every term of any one alternative. */
export type SearchTerms = string[][]

/** Above this many matches, walking the newest leads fills a page sooner than sorting them all. */
const FEW_MATCHES = 300

export function searchPattern(dialect: DialectName, term: string): string {
  return dialect === 'sqlite' ? term : `%${term.replace(/[\\%_]/g, '\\$&')}%`
}

/** `pattern` comes from `searchPattern`. PostgreSQL's trigram index serves LIKE by itself. */
export function searchTextHolds(dialect: DialectName, pattern: string): RawBuilder<SqlBool> {
  return dialect === 'sqlite' ? sql`instr(leads.search_text, ${pattern}) > 0` : sql`leads.search_text like ${pattern}`
}

/** SQLite only. `candidates` is a JSON array of `seq`. */
export function isCandidate(candidates: string): RawBuilder<SqlBool> {
  return sql`leads.seq in (select value from json_each(${candidates}))`
}

/** SQLite only: the few leads that can match, from the trigram index. Undefined when it cannot narrow the search. */
export async function findCandidates(scope: AccountScope, alternatives: SearchTerms): Promise<string | undefined> {
  const indexed = alternatives.map((terms) => terms.filter((term) => Array.from(term).length >= 3))
  if (indexed.some((terms) => terms.length === 0)) return undefined
  const match = indexed.map((terms) => `(${terms.map(quoted).join(' ')})`).join(' OR ')
  const { rows } = await scope.connection.run<{ count: number; found: string }>(
    `select count(*) as count, json_group_array(seq) as found from (
       select lead_trigrams.rowid & 0xffffffff as seq from accounts cross join lead_trigrams
       where accounts.id = ? and lead_trigrams match ?
         and lead_trigrams.rowid between accounts.seq << 32 and (accounts.seq << 32) + 0xffffffff
       limit ${FEW_MATCHES + 1})`,
    [scope.accountId, match],
  )
  return rows[0]!.count > FEW_MATCHES ? undefined : rows[0]!.found
}

function quoted(term: string): string {
  return `"${term.replaceAll('"', '""')}"`
}

const PAGES_PER_MERGE = 16

/** SQLite only: one short step of merging the trigram index's pieces into one. Resolves to whether it did any work. */
export async function mergeTrigrams(connection: Connection, first: boolean): Promise<boolean> {
  const changes = async (): Promise<number> =>
    (await connection.run<{ count: number }>('select total_changes() as count', [])).rows[0]!.count
  const before = await changes()
  // A negative count starts a merge of everything, and a positive one carries it on.
  await connection.run(`insert into lead_trigrams (lead_trigrams, rank) values ('merge', ?)`, [
    first ? -PAGES_PER_MERGE : PAGES_PER_MERGE,
  ])
  return (await changes()) - before >= 2
}
