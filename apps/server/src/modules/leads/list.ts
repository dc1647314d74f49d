import type { Lead, LeadFilter } from '@leadcrm/contract/leads'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import {
  type AccountScope,
  findCandidates,
  isCandidate,
  prepare,
  type ScopedTables,
  searchPattern,
  type SearchTerms,
  searchTextHolds,
} from '@leadcrm/db'
import type { SelectQueryBuilder } from 'kysely'
import type { Caller } from '../../core/callers'
import { beyond, fromCursor, type Position, toPage } from '../../core/cursors'
import { createPause } from '../../core/pause'
import { requireWebsite } from '../accounts/websites'
import { searchTerms } from './lookup'
import { selectShownLeads, type ShownRow, toLeads } from './view'

type Place = Partial<Position> & Omit<LeadFilter, 'q'>

/** `term:<alternative>:<n>` holds a search pattern. */
type Patterns = Record<`term:${number}:${number}`, string>

interface PageArgs extends Place, Patterns {
  userId: string
  rows: number
  candidates?: string
  endAt?: string
  endSeq?: number
}

/** SQLite runs in this process, so a search reads no more than this before other requests may have a turn. */
const LEADS_PER_STRETCH = 2000
/** From this many matches up, walking the list fills a page sooner than sorting them all. */
const FEW_MATCHES = 300

type LeadQuery<Row> = SelectQueryBuilder<ScopedTables, 'leads', Row>

function inListOrder<Row>(leads: LeadQuery<Row>, place: Place): LeadQuery<Row> {
  let query = leads.where(beyond('leads.updated_at', 'leads.seq', '<', place))
  if (place.website_id) query = query.where('leads.website_id', '=', place.website_id)
  if (place.status) query = query.where('leads.status', '=', place.status)
  return query.orderBy('leads.updated_at', 'desc').orderBy('leads.seq', 'desc')
}

const selectPage = prepare((db, args: PageArgs, dialect) => {
  let query = inListOrder(selectShownLeads(db, args.userId), args)
  if (args.endAt)
    query = query.where(beyond('leads.updated_at', 'leads.seq', '>', { at: args.endAt, seq: args.endSeq }))
  if (args.candidates) query = query.where(isCandidate(args.candidates))

  const alternatives: string[][] = []
  for (const [name, pattern] of Object.entries(args)) {
    if (name.startsWith('term:')) (alternatives[Number(name.split(':')[1])] ??= []).push(pattern)
  }
  if (alternatives.length > 0) {
    query = query.where(({ or, and }) =>
      or(alternatives.map((patterns) => and(patterns.map((pattern) => searchTextHolds(dialect, pattern))))),
    )
  }
  return query.limit(args.rows)
})

const selectEndOfStretch = prepare((db, place: Place) =>
  inListOrder(db.selectFrom('leads').select(['updated_at as at', 'seq']), place)
    .limit(1)
    .offset(LEADS_PER_STRETCH - 1),
)

/** One common word with nothing else to satisfy: the matches lie so close together that the first stretch holds a page. */
function fillsPageEarly({ at, website_id, status, rows }: PageArgs, terms: SearchTerms, matches: number[]): boolean {
  const plain = !at && !website_id && !status && terms.flat().length === 1
  return plain && matches.length >= rows && matches[0]! - matches[rows - 1]! < LEADS_PER_STRETCH
}

async function search(scope: AccountScope, page: PageArgs, alternatives: SearchTerms): Promise<ShownRow[]> {
  const { dialect } = scope.connection
  const args = { ...page }
  alternatives.forEach((terms, alternative) => {
    terms.forEach((term, index) => (args[`term:${alternative}:${index}`] = searchPattern(dialect, term)))
  })
  // PostgreSQL's planner chooses between its trigram index and a walk by itself.
  if (dialect === 'postgres') return selectPage(scope, args)
  for (const most of [args.rows, FEW_MATCHES]) {
    const candidates = await findCandidates(scope, alternatives, most)
    if (!candidates) break
    const { indexed, unindexed } = candidates
    if (indexed.length < most && unindexed.length < most) {
      return selectPage(scope, { candidates: JSON.stringify([...indexed, ...unindexed]), ...args })
    }
    if (fillsPageEarly(args, alternatives, indexed)) return selectPage(scope, args)
  }

  const pause = createPause()
  const found: ShownRow[] = []
  for (;;) {
    const [end] = await selectEndOfStretch(scope, args)
    found.push(
      ...(await selectPage(scope, {
        ...args,
        rows: args.rows - found.length,
        endAt: end?.at,
        endSeq: end && end.seq - 1,
      })),
    )
    if (!end || found.length === args.rows) return found
    Object.assign(args, end)
    await pause()
  }
}

export async function listLeads(caller: Caller, query: LeadFilter & PageRequest): Promise<Page<Lead>> {
  const { scope, userId } = caller
  const { website_id, status, q = '', cursor, limit } = query
  if (website_id) await requireWebsite(scope, website_id)

  const args: PageArgs = { userId, website_id, status, rows: limit + 1, ...fromCursor(cursor) }
  const alternatives = searchTerms(q)
  const rows = await (alternatives.length > 0 ? search(scope, args, alternatives) : selectPage(scope, args))
  const { items, next_cursor } = toPage(rows, limit, (row) => ({ at: row.updated_at, seq: row.seq }))
  return { items: await toLeads(scope, caller, items), next_cursor }
}
