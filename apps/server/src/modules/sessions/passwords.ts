import { hash, verify } from '@node-rs/argon2'
import type { Backend, Change, SystemChange } from '../../core/backend'
import { rooms, syncNotice } from '../../core/emissions'
import { invalid } from '../../core/problem'
import { hashSecret, newSecret } from '../../core/secrets'
import { publicUrl } from '../../core/settings'
import { HOUR, shifted } from '../../core/time'
import { endSessions } from './tokens'

const LINK_LIFETIME = 72 * HOUR

// Keyboards differ in how they compose accented letters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'))
}

/** Takes as long for a login that does not exist, so the delay gives nothing away. */
export async function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'))
  await hashPassword(password)
  return false
}

/** Replaces the login's earlier links. The token is in the fragment, which no server or proxy logs. */
export async function issuePasswordLink(
  { shared, now, backend }: Change | SystemChange,
  userId: string,
): Promise<string> {
  const token = newSecret('pw')
  await shared.deleteFrom('password_links').where('user_id', '=', userId).execute()
  await shared
    .insertInto('password_links')
    .values({ hash: hashSecret(token), user_id: userId, expires_at: shifted(now, LINK_LIFETIME) })
    .execute()
  return `${publicUrl(backend.settings)}/set-password#token=${token}`
}

export async function redeemPasswordLink(
  backend: Backend,
  token: string,
  password: string,
): Promise<{ email: string }> {
  const spent = invalid({ token: 'This link has expired or was already used. Ask for a new one.' })
  const link = await backend.store.system.db
    .selectFrom('password_links')
    .select(['hash', 'user_id'])
    .where('hash', '=', hashSecret(token))
    .where('expires_at', '>', backend.now())
    .executeTakeFirst()
  if (!link) throw spent
  const password_hash = await hashPassword(password)

  return backend.writeSystem(link.user_id, async (change) => {
    const { numDeletedRows } = await change.db
      .deleteFrom('password_links')
      .where('hash', '=', link.hash)
      .executeTakeFirst()
    if (!numDeletedRows) throw spent
    await endSessions(change, 'user_id', link.user_id)
    // Owners see who has yet to join.
    const joined = await change.db
      .selectFrom('memberships')
      .select('account_id')
      .where('user_id', '=', link.user_id)
      .executeTakeFirst()
    if (joined) change.emit(syncNotice(rooms.account(joined.account_id), 'members'))
    return change.db
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', link.user_id)
      .returning('email')
      .executeTakeFirstOrThrow()
  })
}
