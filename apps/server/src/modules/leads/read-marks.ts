import { type AccountScope, prepare } from '@leadcrm/db'
import { type RawBuilder, sql, type SqlBool } from 'kysely'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { rooms, syncNotice } from '../../core/emissions'
import { requireLead } from './rows'

export type Reader = Pick<Caller, 'userId' | 'joinedAt'>

/** Leads last updated before someone joined start read for them. */
export function isUnread({ joinedAt }: Reader, updatedAt: string, readAt: string | null): boolean {
  return readAt === null ? updatedAt >= joinedAt : updatedAt > readAt
}

/** True where the user's mark on a lead is at or after the time in `timeColumn`. */
export function markedRead(userId: string, leadColumn: string, timeColumn: string): RawBuilder<SqlBool> {
  return sql`exists (select 1 from read_marks where read_marks.lead_id = ${sql.ref(leadColumn)}
    and read_marks.user_id = ${userId} and read_marks.read_at >= ${sql.ref(timeColumn)})`
}

const selectMark = prepare((db, { leadId, userId }: { leadId: string; userId: string }) =>
  db.selectFrom('read_marks').select('read_at').where('lead_id', '=', leadId).where('user_id', '=', userId),
)

const raiseMark = prepare((db, mark: { lead_id: string; user_id: string; read_at: string }) =>
  db
    .insertInto('read_marks')
    .values(mark)
    .onConflict((same) =>
      same
        .columns(['lead_id', 'user_id'])
        .doUpdateSet({ read_at: mark.read_at })
        .where('read_marks.read_at', '<', mark.read_at),
    )
    .returning('read_at'),
)

export async function hasRead(
  scope: AccountScope,
  reader: Reader,
  lead: { id: string; updated_at: string },
): Promise<boolean> {
  const [mark] = await selectMark(scope, { leadId: lead.id, userId: reader.userId })
  return !isUnread(reader, lead.updated_at, mark?.read_at ?? null)
}

/** Marks never move back. Resolves to whether this one moved. */
export async function advanceMark(change: Change, userId: string, leadId: string, readAt: string): Promise<boolean> {
  return (await raiseMark(change, { lead_id: leadId, user_id: userId, read_at: readAt })).length > 0
}

export function markLeadRead(caller: Caller, leadId: string, seenUpdatedAt?: string): Promise<void> {
  return caller.write(async (change) => {
    const lead = await requireLead(change, leadId)
    // A device with a fast clock must not mark updates that have yet to happen.
    const readAt = seenUpdatedAt && seenUpdatedAt < lead.updated_at ? seenUpdatedAt : lead.updated_at
    if (readAt < caller.joinedAt) return
    if (await advanceMark(change, caller.userId, leadId, readAt)) {
      change.emit(syncNotice(rooms.user(caller.userId), 'read', leadId))
    }
  })
}
