import type { InboxEvent } from '@leadcrm/contract/events'
import { COUNT_CAP, type UnreadCounts } from '@leadcrm/contract/leads'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { prepare } from '@leadcrm/db'
import type { Caller } from '../../core/callers'
import { fromCursor, toPage } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { latestEventSeq } from '../accounts/members'
import { markedRead } from '../leads/read-marks'

/** Badges count among this many of the newest, so that they cost the same in any account. */
const COUNTED_AMONG = 1000

const selectInbox = prepare((db, { userId, before, rows }: { userId: string; before?: number; rows: number }) =>
  db
    .selectFrom('lead_events')
    .innerJoin('leads', 'leads.id', 'lead_events.lead_id')
    .selectAll('lead_events')
    .select([
      'leads.name as lead_name',
      markedRead(userId, 'lead_events.lead_id', 'lead_events.created_at').as('marked'),
    ])
    .where('actor_id', '<>', userId)
    .$if(before !== undefined, (query) => query.where('lead_events.seq', '<', before!))
    .orderBy('lead_events.seq', 'desc')
    .limit(rows),
)

const selectReadSeq = prepare((db, { userId }: { userId: string }) =>
  db.selectFrom('memberships').select('inbox_read_seq').where('user_id', '=', userId),
)

const countUnread = prepare(
  (db, { userId, joinedAt, readSeq }: { userId: string; joinedAt: string; readSeq: number }) => {
    const newestLeads = db
      .selectFrom('leads')
      .select(['id as lead_id', 'updated_at as at'])
      .where('updated_at', '>=', joinedAt)
      .orderBy('updated_at', 'desc')
      .limit(COUNTED_AMONG)
      .as('newest')
    const newestEvents = db
      .selectFrom('lead_events')
      .select(['lead_id', 'created_at as at'])
      .where('seq', '>', readSeq)
      .where('actor_id', '<>', userId)
      .orderBy('seq', 'desc')
      .limit(COUNTED_AMONG)
      .as('newest')
    const unreadIn = (newest: typeof newestLeads) =>
      db
        .selectFrom(
          db
            .selectFrom(newest)
            .select('lead_id')
            .where(({ not }) => not(markedRead(userId, 'newest.lead_id', 'newest.at')))
            .limit(COUNT_CAP)
            .as('unread'),
        )
        .select(({ fn }) => fn.countAll<number>().as('count'))
    return db.selectNoFrom([unreadIn(newestLeads).as('leads'), unreadIn(newestEvents).as('events')])
  },
)

async function readSeqOf({ scope, userId }: Caller): Promise<number> {
  return (await selectReadSeq(scope, { userId }))[0]?.inbox_read_seq ?? 0
}

export async function listInbox(caller: Caller, { cursor, limit }: PageRequest): Promise<Page<InboxEvent>> {
  const readSeq = await readSeqOf(caller)
  const rows = await selectInbox(caller.scope, {
    userId: caller.userId,
    before: fromCursor(cursor).seq,
    rows: limit + 1,
  })
  const events = rows.map((row) => ({ ...row, read: row.seq <= readSeq || Boolean(row.marked) }))
  return toPage(events, limit, ({ created_at, seq }) => ({ at: created_at, seq }))
}

export function readAllEvents({ write, userId }: Caller): Promise<void> {
  return write(async (change) => {
    const inbox_read_seq = await latestEventSeq(change)
    await change.db.updateTable('memberships').set({ inbox_read_seq }).where('user_id', '=', userId).execute()
    change.emit(syncNotice(rooms.user(userId), 'read'))
  })
}

export async function getUnreadCounts(caller: Caller): Promise<UnreadCounts> {
  const { scope, userId, joinedAt } = caller
  const [counts] = await countUnread(scope, { userId, joinedAt, readSeq: await readSeqOf(caller) })
  return { leads: counts?.leads ?? 0, events: counts?.events ?? 0 }
}
