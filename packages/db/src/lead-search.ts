import { type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Connection, DialectName } from './engine'
import type { AccountScope } from './scopes'

/** A lead matches when its `search_text` holds every term of any one alternative. */
export type SearchTerms = string[][]

export function searchPattern(dialect: DialectName, term: string): string {
  return dialect === 'sqlite' ? `*${term.replace(/[*?[]/g, '[$&]')}*` : `%${term.replace(/[\\%_]/g, '\\$&')}%`
}

/** `pattern` comes from `searchPattern`. The + stops SQLite planning afresh for each one. */
export function searchTextHolds(dialect: DialectName, pattern: string): RawBuilder<SqlBool> {
  return dialect === 'sqlite' ? sql`leads.search_text glob +${pattern}` : sql`leads.search_text like ${pattern}`
}

/** SQLite only. `candidates` is a JSON array of `seq`. */
export function isCandidate(candidates: string): RawBuilder<SqlBool> {
  return sql`leads.seq in (select value from json_each(${candidates}))`
}

/** Above this many matches, walking the newest leads fills a page sooner than sorting them all. */
const FEW_MATCHES = 300

/** On SQLite, the few leads that can match: those in the trigram index, and those too new for it. Else undefined. */
export async function findCandidates(scope: AccountScope, alternatives: SearchTerms): Promise<string | undefined> {
  if (scope.connection.dialect !== 'sqlite') return undefined
  const long = alternatives.map((terms) => terms.filter((term) => Array.from(term).length >= 3))
  if (long.some((terms) => terms.length === 0)) return undefined
  const match = long.map((terms) => `(${terms.map(quoted).join(' ')})`).join(' OR ')
  const { rows } = await scope.connection.run<{ count: number; found: string }>(
    `select count(*) as count, json_group_array(seq) as found from (
       select lead_trigrams.rowid & 0xffffffff as seq from accounts cross join lead_trigrams
       where accounts.id = ? and lead_trigrams match ?
         and lead_trigrams.rowid between accounts.seq << 32 and (accounts.seq << 32) + 0xffffffff
       union all
       select seq from leads not indexed where seq > (select seq from lead_trigrams_reach) and account_id = ?
       limit ${FEW_MATCHES + 1})`,
    [scope.accountId, match, scope.accountId],
  )
  return rows[0]!.count > FEW_MATCHES ? undefined : rows[0]!.found
}

const LEADS_PER_BATCH = 300

/** SQLite only: the `seq` of the newest lead, and of the newest in the trigram index. */
export async function indexReach(connection: Connection): Promise<{ newest: number; reached: number }> {
  const { rows } = await connection.run<{ newest: number; reached: number }>(
    'select coalesce((select max(seq) from leads), 0) as newest, seq as reached from lead_trigrams_reach',
    [],
  )
  return rows[0]!
}

/** SQLite only. FTS5 writes a new piece for each statement, so one batch costs far less than a lead at a time. */
export async function indexNewLeads(connection: Connection): Promise<void> {
  const { newest, reached } = await indexReach(connection)
  const upTo = Math.max(reached, Math.min(newest, reached + LEADS_PER_BATCH))
  await connection.run(
    `insert into lead_trigrams (rowid, search_text)
     select (accounts.seq << 32) + leads.seq, search_text from leads cross join accounts on accounts.id = account_id
     where leads.seq > ? and leads.seq <= ? order by 1`,
    [reached, upTo],
  )
  await connection.run('update lead_trigrams_reach set seq = ?', [upTo])
}

function quoted(term: string): string {
  return `"${term.replaceAll('"', '""')}"`
}

const PAGES_PER_MERGE = 60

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
