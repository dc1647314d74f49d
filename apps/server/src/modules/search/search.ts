import type { Page } from '@leadcrm/contract/paging'
import type { SearchHit, SearchQuery } from '@leadcrm/contract/search'
import { type AccountScope, findByWords, newestText, SHELF_SIZE, type TextKind } from '@leadcrm/db'
import type { AccountAccess } from '../../core/callers'
import { createPause } from '../../core/pause'
import { invalid } from '../../core/problem'
import { catchUp } from './indexer'
import { accountSeqOf, loadTexts } from './texts'
import { readQuery, snippetOf, type Wanted } from './words'

const LOOKUP_ROWS = 2000
const LOAD_ROWS = 100
/** A page ends early, with a cursor, after this many rows had the words but the wrong website or signs. */
const MOST_CANDIDATES = 50_000

interface Found {
  hit: SearchHit
  seq: number
  arrivedAt: string
}

interface Scan {
  found: Found[]
  /** Every row above this `seq` has been looked at. Zero when none is left. */
  upTo: number
}

async function scan(
  scope: AccountScope,
  kind: TextKind,
  wanted: Wanted,
  query: SearchQuery,
  from: number,
): Promise<Scan> {
  const pause = createPause()
  const lookup = { accountSeq: await accountSeqOf(scope), kind, ...wanted, limit: LOOKUP_ROWS }
  const found: Found[] = []
  let upTo = Math.min(from, await newestText(scope, kind))
  for (let candidates = 0; upTo > 0 && candidates < MOST_CANDIDATES; await pause()) {
    const seqs = await findByWords(scope, { ...lookup, upTo })
    for (let start = 0; start < seqs.length; start += LOAD_ROWS) {
      for (const row of await loadTexts(scope, kind, seqs.slice(start, start + LOAD_ROWS), query.website_id)) {
        const { seq, id, lead_id, lead_name, at } = row
        const snippet = snippetOf(row.text, wanted)
        if (snippet && found.length === query.limit) return { found, upTo: seq }
        if (snippet)
          found.push({ seq, arrivedAt: row.arrived_at, hit: { lead_id, lead_name, kind, id, at, ...snippet } })
        await pause()
      }
      await pause()
    }
    candidates += seqs.length
    upTo = Math.max(0, (seqs[LOOKUP_ROWS - 1] ?? upTo - (upTo % SHELF_SIZE)) - 1)
  }
  return { found, upTo }
}

/** A cursor holds where the messages and the notes each go on. */
function readCursor(cursor: string | undefined): [number, number] {
  if (cursor === undefined) return [Infinity, Infinity]
  const [, message, note] = /^m(\d{1,15})n(\d{1,15})$/.exec(cursor) ?? []
  if (!message || !note) throw invalid({ cursor: 'Not a cursor from this list' })
  return [Number(message), Number(note)]
}

/** Messages and notes that hold every word, the latest to arrive first. */
export async function searchText(caller: AccountAccess, query: SearchQuery): Promise<Page<SearchHit>> {
  const [messagesFrom, notesFrom] = readCursor(query.cursor)
  const wanted = readQuery(query.q)
  if (wanted.words.length === 0) return { items: [], next_cursor: null }
  await catchUp(caller)
  const messages = await scan(caller.scope, 'message', wanted, query, messagesFrom)
  const notes = await scan(caller.scope, 'note', wanted, query, notesFrom)

  const items: SearchHit[] = []
  while (items.length < query.limit) {
    const [message, note] = [messages.found[0], notes.found[0]]
    const next = (note && (!message || note.arrivedAt >= message.arrivedAt) ? notes : messages).found.shift()
    if (!next) break
    items.push(next.hit)
  }
  const [message, note] = [messages, notes].map(({ found, upTo }: Scan) => found[0]?.seq ?? upTo)
  return { items, next_cursor: message || note ? `m${message}n${note}` : null }
}
