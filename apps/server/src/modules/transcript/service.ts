import { countFolded, fold } from '@leadcrm/contract/text'
import type {
  MessageMatches,
  TranscriptMessage,
  TranscriptPage,
  TranscriptQuery,
  TranscriptSummary,
} from '@leadcrm/contract/transcript'
import { type AccountScope, prepare } from '@leadcrm/db'
import { beyond, fromCursor, type Position, toCursor } from '../../core/cursors'
import { createPause } from '../../core/pause'
import { invalid } from '../../core/problem'
import { ofLead, requireLead } from '../leads/rows'

/** Marks a cursor that leads to earlier messages. */
const BACKWARDS = '-'
const ROWS_PER_READ = 200

function messagesBeyond(direction: '<' | '>') {
  const order = direction === '>' ? 'asc' : 'desc'
  return prepare((db, args: { leadId: string; rows: number } & Partial<Position>) =>
    db
      .selectFrom('messages')
      .select(['seq as arrival', 'id', 'lead_id', 'sender', 'sender_name', 'text', 'sent_at', 'received_at'])
      .where(ofLead(args.leadId))
      .where(beyond('sent_at', 'seq', direction, args))
      .orderBy('sent_at', order)
      .orderBy('seq', order)
      .limit(args.rows),
  )
}

const selectLater = messagesBeyond('>')
const selectEarlier = messagesBeyond('<')

const selectPosition = prepare((db, { leadId, id }: { leadId: string; id: string }) =>
  db.selectFrom('messages').select(['sent_at as at', 'seq']).where(ofLead(leadId)).where('id', '=', id).limit(1),
)

const selectTotals = prepare((db, { leadId }: { leadId: string }) =>
  db
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<string | null>('sent_at').as('first_sent_at'),
      fn.max<string | null>('sent_at').as('last_sent_at'),
      fn.max<number | null>('seq').as('last_arrival'),
    ])
    .where(ofLead(leadId)),
)

const selectFirstNew = prepare((db, { leadId, seen }: { leadId: string; seen: number }) =>
  db
    .selectFrom('messages')
    .select('id')
    .where(ofLead(leadId))
    .where('seq', '>', seen)
    .orderBy('sent_at')
    .orderBy('seq')
    .limit(1),
)

function positionOf({ sent_at, arrival }: TranscriptMessage): Position {
  return { at: sent_at, seq: arrival }
}

function pageWith(items: TranscriptMessage[], hasEarlier: boolean, hasLater: boolean): TranscriptPage {
  const [first, last] = [items[0], items.at(-1)]
  return {
    items,
    prev_cursor: first && hasEarlier ? BACKWARDS + toCursor(positionOf(first)) : null,
    next_cursor: last && hasLater ? toCursor(positionOf(last)) : null,
  }
}

/** A page in reading order, whichever way it was reached. */
export async function getTranscript(
  scope: AccountScope,
  leadId: string,
  query: TranscriptQuery,
): Promise<TranscriptPage> {
  await requireLead(scope, leadId)
  const { cursor, around, limit } = query
  if (cursor === undefined && around !== undefined) return pageAround(scope, leadId, around, query)

  const backwards = cursor === undefined ? query.from === 'end' : cursor.startsWith(BACKWARDS)
  const position = fromCursor(backwards ? cursor?.slice(BACKWARDS.length) : cursor)
  const rows = await (backwards ? selectEarlier : selectLater)(scope, { leadId, rows: limit + 1, ...position })
  const [items, more, resumed] = [rows.slice(0, limit), rows.length > limit, cursor !== undefined]
  return backwards ? pageWith(items.reverse(), more, resumed) : pageWith(items, resumed, more)
}

async function pageAround(
  scope: AccountScope,
  leadId: string,
  id: string,
  query: TranscriptQuery,
): Promise<TranscriptPage> {
  const [target] = await selectPosition(scope, { leadId, id })
  if (!target) throw invalid({ around: 'This chat has no such message' })
  const leadIn = Math.min(query.lead_in, query.limit - 1)
  const earlier = await selectEarlier(scope, { leadId, rows: leadIn + 1, ...target })
  const before = earlier.slice(0, leadIn).reverse()
  const room = query.limit - before.length
  const later = await selectLater(scope, { leadId, rows: room + 1, at: target.at, seq: target.seq - 1 })
  return pageWith([...before, ...later.slice(0, room)], earlier.length > leadIn, later.length > room)
}

export async function summarizeTranscript(
  scope: AccountScope,
  leadId: string,
  seen?: number,
): Promise<TranscriptSummary> {
  await requireLead(scope, leadId)
  const [totals] = await selectTotals(scope, { leadId })
  const hasNew = seen !== undefined && seen < (totals!.last_arrival ?? 0)
  const [firstNew] = hasNew ? await selectFirstNew(scope, { leadId, seen }) : []
  return { ...totals!, first_new_id: firstNew?.id ?? null }
}

/** The chat in reading order, whole or `after` a message, without holding it all in memory or keeping other requests waiting. */
export async function* allMessages(
  scope: AccountScope,
  leadId: string,
  after?: TranscriptMessage,
): AsyncGenerator<TranscriptMessage> {
  const pause = createPause()
  let rows: TranscriptMessage[] = []
  do {
    const last = rows.at(-1) ?? after
    rows = await selectLater(scope, { leadId, rows: ROWS_PER_READ, ...(last && positionOf(last)) })
    for (const row of rows) {
      yield row
      await pause()
    }
  } while (rows.length === ROWS_PER_READ)
}

/** The messages that hold the text anywhere, and how often, in reading order. */
export async function findInTranscript(scope: AccountScope, leadId: string, text: string): Promise<MessageMatches[]> {
  await requireLead(scope, leadId)
  const wanted = fold(text)
  const found: MessageMatches[] = []
  if (!wanted) return found
  for await (const message of allMessages(scope, leadId)) {
    const count = countFolded(message.text, wanted)
    if (count > 0) found.push({ message_id: message.id, count })
  }
  return found
}
