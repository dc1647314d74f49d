import { randomUUID } from 'node:crypto'
import type { SessionTokens } from '@leadcrm/contract/session'
import type { Backend, SystemChange } from '../../core/backend'
import { rooms } from '../../core/emissions'
import { hashSecret, newSecret } from '../../core/secrets'
import { DAY, MINUTE, shifted } from '../../core/time'
import { sessionEnded } from './guards'

const ACCESS_LIFETIME = 15 * MINUTE
export const SESSION_LIFETIME = 90 * DAY

export type IssuedTokens = Required<SessionTokens>

export async function openSession(change: SystemChange, userId: string): Promise<IssuedTokens> {
  const id = randomUUID()
  await change.db
    .insertInto('sessions')
    .values({ id, user_id: userId, created_at: change.now, expires_at: shifted(change.now, SESSION_LIFETIME) })
    .execute()
  return issueTokens(change, id, null)
}

export async function refreshSession(backend: Backend, refreshToken: string): Promise<IssuedTokens> {
  const hash = hashSecret(refreshToken)
  const sessionOf = (db: SystemChange['db']): Promise<{ id: string; user_id: string } | undefined> =>
    db
      .selectFrom('refresh_tokens')
      .innerJoin('sessions', 'sessions.id', 'refresh_tokens.session_id')
      .select(['sessions.id', 'sessions.user_id'])
      .where('hash', '=', hash)
      .where('sessions.expires_at', '>', backend.now())
      .executeTakeFirst()

  const session = await sessionOf(backend.store.system.db)
  if (!session) throw sessionEnded()
  return backend.writeSystem(session.user_id, async (change) => {
    const { db, now } = change
    if (!(await sessionOf(db))) throw sessionEnded()
    // This token and its successors stay, since the reply may be lost. Using it retires all that came before.
    await db
      .deleteFrom('refresh_tokens')
      .where('session_id', '=', session.id)
      .where('hash', '<>', hash)
      .where('parent_hash', 'is distinct from', hash)
      .execute()
    await db
      .updateTable('sessions')
      .set({ expires_at: shifted(now, SESSION_LIFETIME) })
      .where('id', '=', session.id)
      .execute()
    return issueTokens(change, session.id, hash)
  })
}

/** Either token will do, and an expired one too: a device that was offline must still be able to sign out. */
export async function signOut(backend: Backend, accessToken: string, refreshToken: () => string): Promise<void> {
  const { db } = backend.store.system
  const holding = (table: 'access_tokens' | 'refresh_tokens', token: string) =>
    db
      .selectFrom(table)
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select(['sessions.id', 'sessions.user_id'])
      .where('hash', '=', hashSecret(token))
      .executeTakeFirst()
  const session = (await holding('access_tokens', accessToken)) ?? (await holding('refresh_tokens', refreshToken()))
  if (!session) throw sessionEnded()
  await backend.writeSystem(session.user_id, (change) => endSessions(change, 'id', session.id))
}

/** Their tokens, push tokens and owed relay posts go with them. */
export async function endSessions(change: SystemChange, column: 'id' | 'user_id', value: string): Promise<void> {
  const ended = await change.db.deleteFrom('sessions').where(column, '=', value).returning('id').execute()
  for (const { id } of ended) change.emit({ room: rooms.session(id), event: 'disconnect' })
}

export function eraseExpiredSessions(backend: Backend): Promise<void> {
  return backend.writeSystem('expired sessions', async ({ db, now }) => {
    for (const table of ['sessions', 'access_tokens', 'password_links', 'sign_in_failures'] as const) {
      await db.deleteFrom(table).where('expires_at', '<', now).execute()
    }
  })
}

async function issueTokens(
  { db, now }: SystemChange,
  sessionId: string,
  parentHash: string | null,
): Promise<IssuedTokens> {
  const tokens = {
    access_token: newSecret('at'),
    refresh_token: newSecret('rt'),
    expires_at: shifted(now, ACCESS_LIFETIME),
  }
  await db
    .insertInto('access_tokens')
    .values({ hash: hashSecret(tokens.access_token), session_id: sessionId, expires_at: tokens.expires_at })
    .execute()
  await db
    .insertInto('refresh_tokens')
    .values({ hash: hashSecret(tokens.refresh_token), session_id: sessionId, parent_hash: parentHash })
    .execute()
  return tokens
}
