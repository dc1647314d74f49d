import { type Ring, ringKey, sameRings } from '@leadcrm/contract/reminders'
import { insertRows, prepare } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { rooms, syncNotice } from '../../core/emissions'

/** A device is a live session. */
export const selectDevices = prepare((db, { userId, now }: { userId: string; now: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('sessions', 'sessions.user_id', 'memberships.user_id')
    .select(['sessions.id', 'sessions.push_platform', 'sessions.arms_reminders'])
    .where('memberships.user_id', '=', userId)
    .where('sessions.expires_at', '>', now),
)

export const selectArmed = prepare((db, { sessionId }: { sessionId: string }) =>
  db.selectFrom('armed_reminders').select(['task_id', 'remind_at']).where('session_id', '=', sessionId),
)

export function tellDevices(change: Change, userId: string): void {
  change.emit(syncNotice(rooms.user(userId), 'reminders'))
}

/** A phone's list is always a little old, so a task that is not the account's (any more) is passed over. */
export function replaceArmed({ write, userId, sessionId }: Caller, reported: Ring[]): Promise<void> {
  return write(async (change) => {
    const { db, shared, now } = change
    const session = await shared
      .selectFrom('sessions')
      .select('arms_reminders')
      .where('id', '=', sessionId)
      .executeTakeFirst()
    if (!session) return

    const before = await selectArmed(change, { sessionId })
    const ids = [...before, ...reported].map((ring) => ring.task_id)
    const tasks = await db
      .selectFrom('tasks')
      .select(['id', 'ring_owed_at'])
      .where('id', 'in', ['', ...ids])
      .execute()
    const owedAt = new Map(tasks.map((task) => [task.id, task.ring_owed_at]))
    // What is due has rung there and left the phone's list. It counts until the server has had its own turn.
    const rung = before.filter(({ task_id, remind_at }) => remind_at <= now && owedAt.get(task_id) === remind_at)
    const after = new Map(
      [...rung, ...reported.filter((ring) => owedAt.has(ring.task_id))].map((ring) => [ringKey(ring), ring]),
    )

    // Devices answer the notice below by syncing, so a report that changes nothing must end here.
    if (session.arms_reminders && sameRings(before, [...after.values()])) return

    await shared.updateTable('sessions').set({ arms_reminders: true }).where('id', '=', sessionId).execute()
    await db.deleteFrom('armed_reminders').where('session_id', '=', sessionId).execute()
    const rows = [...after.values()].map(({ task_id, remind_at }) => ({ session_id: sessionId, task_id, remind_at }))
    await insertRows(change, 'armed_reminders', rows)
    tellDevices(change, userId)
  })
}
