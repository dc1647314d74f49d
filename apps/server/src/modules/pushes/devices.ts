import type { Page } from '@leadcrm/contract/paging'
import type { Push, PushPlatform } from '@leadcrm/contract/pushes'
import type { Backend } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { DAY, shifted } from '../../core/time'
import { markedRead } from '../leads/read-marks'
import { toPush } from './queue'

const PUSH_LIFETIME = 3 * DAY
const MOST_MISSED = 100

/** A token belongs to one session: whoever used the device before stops getting its pushes. */
export function setPushToken(
  backend: Backend,
  { sessionId }: Caller,
  token: string,
  platform: PushPlatform,
): Promise<void> {
  return backend.writeSystem(token, async ({ db, now }) => {
    await db
      .updateTable('sessions')
      .set({ push_token: null, push_platform: null, push_token_at: null })
      .where('push_token', '=', token)
      .where('id', '<>', sessionId)
      .execute()
    const same =
      (await db.selectFrom('sessions').select('push_platform').where('id', '=', sessionId).executeTakeFirst())
        ?.push_platform === platform
    await db
      .updateTable('sessions')
      .set({ push_token: token, push_platform: platform, ...(!same && { push_token_at: now }) })
      .where('id', '=', sessionId)
      .execute()
  })
}

/** What this device may have missed while its socket was down, oldest first. It drops those that it has shown. */
export async function listMissedPushes(backend: Backend, { scope, userId, sessionId }: Caller): Promise<Page<Push>> {
  const session = await scope.shared.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst()
  if (!session) return { items: [], next_cursor: null }
  const relayedSince = backend.settings.pushRelayUrl && session.push_platform !== 'local' ? session.push_token_at : null

  const newest = scope.db
    .selectFrom('pushes')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('seq', 'desc')
    .limit(5 * MOST_MISSED)
  const rows = await scope.db
    .selectFrom(newest.as('push'))
    .selectAll()
    .where('created_at', '>=', session.created_at)
    .$if(relayedSince !== null, (query) => query.where('created_at', '<', relayedSince!))
    .where(({ eb, or }) => or([eb('session_id', 'is', null), eb('session_id', '=', sessionId)]))
    .where(({ eb, or, not }) =>
      or([eb('task_id', 'is not', null), not(markedRead(userId, 'push.lead_id', 'push.created_at'))]),
    )
    // What is due is read from the reminders themselves, which know whether the task is still open.
    .where('type', '<>', 'reminder')
    .orderBy('seq', 'desc')
    .limit(MOST_MISSED)
    .execute()
  return { items: rows.reverse().map(toPush), next_cursor: null }
}

const ERASED_AT_ONCE = 2000

/** Resolves to whether more remain. Pushes are stored in order of age, so only the first rows need a look. */
export function eraseOldPushes(backend: Backend): Promise<boolean> {
  return backend.writeSystem('old pushes', async ({ db, now }) => {
    const { numDeletedRows } = await db
      .deleteFrom('pushes')
      .where('seq', 'in', db.selectFrom('pushes').select('seq').orderBy('seq').limit(ERASED_AT_ONCE))
      .where('created_at', '<', shifted(now, -PUSH_LIFETIME))
      .executeTakeFirst()
    return Number(numDeletedRows) === ERASED_AT_ONCE
  })
}
