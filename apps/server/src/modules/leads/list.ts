import type { Lead, LeadFilter } from '@leadcrm/contract/leads'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { findCandidates, isCandidate, prepare, searchPattern, searchTextHolds } from '@leadcrm/db'
import type { Caller } from '../../core/callers'
import { beyond, fromCursor, type Position, toPage } from '../../core/cursors'
import { requireWebsite } from '../accounts/websites'
import { searchTerms } from './lookup'
import { selectShownLeads, toLeads } from './view'

/** `term:<alternative>:<n>` holds a search pattern. */
type Patterns = Record<`term:${number}:${number}`, string>

interface PageArgs extends Partial<Position>, Omit<LeadFilter, 'q'>, Patterns {
  userId: string
  rows: number
  candidates?: string
}

const selectPage = prepare((db, args: PageArgs, dialect) => {
  let query = selectShownLeads(db, args.userId).where(beyond('leads.updated_at', 'leads.seq', '<', args))
  if (args.website_id) query = query.where('leads.website_id', '=', args.website_id)
  if (args.status) query = query.where('leads.status', '=', args.status)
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
  return query.orderBy('leads.updated_at', 'desc').orderBy('leads.seq', 'desc').limit(args.rows)
})

export async function listLeads(caller: Caller, query: LeadFilter & PageRequest): Promise<Page<Lead>> {
  const { scope, userId } = caller
  const { website_id, status, q = '', cursor, limit } = query
  if (website_id) await requireWebsite(scope, website_id)

  const args: PageArgs = { userId, website_id, status, rows: limit + 1, ...fromCursor(cursor) }
  const alternatives = searchTerms(q)
  alternatives.forEach((terms, alternative) => {
    terms.forEach(
      (term, index) => (args[`term:${alternative}:${index}`] = searchPattern(scope.connection.dialect, term)),
    )
  })
  // A search may have to read the whole account.
  const reader = alternatives.length > 0 ? scope.aside : scope
  if (alternatives.length > 0) args.candidates = await findCandidates(reader, alternatives)

  const { items, next_cursor } = toPage(await selectPage(reader, args), limit, (row) => ({
    at: row.updated_at,
    seq: row.seq,
  }))
  return { items: await toLeads(scope, caller, items), next_cursor }
}
