import { timeZoneField } from '@leadcrm/contract/fields'
import type { SignInRequest } from '@leadcrm/contract/session'
import { createTurns } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import { Problem } from '../../core/problem'
import { hashSecret } from '../../core/secrets'
import { MINUTE, SECOND, shifted } from '../../core/time'
import { adoptTimeZone } from '../accounts/time-zone'
import { passwordMatches } from './passwords'
import { type IssuedTokens, openSession } from './tokens'

const MOST_FAILURES = 10
const FAILURE_WINDOW = 15 * MINUTE

type SignIn = (request: SignInRequest, address: string) => Promise<IssuedTokens>

export function createSignIn(backend: Backend): SignIn {
  // Attempts for one email and address take turns, so that sending them all at once gains no extra guesses.
  const takeTurn = createTurns()
  return (request, address) => {
    const key = hashSecret(`${address} ${request.email}`)
    return takeTurn(key, () => attempt(backend, request, key))
  }
}

async function attempt(
  backend: Backend,
  { email, password, timezone }: SignInRequest,
  key: string,
): Promise<IssuedTokens> {
  await refuseIfLockedOut(backend, key)
  const wrong = new Problem('unauthorized', 'Wrong email or password')
  const user = await backend.store.system.db
    .selectFrom('users')
    .leftJoin('memberships', 'memberships.user_id', 'users.id')
    .leftJoin('accounts', 'accounts.id', 'memberships.account_id')
    .select(['users.id', 'users.password_hash', 'accounts.id as account_id', 'accounts.timezone'])
    .where('email', '=', email)
    .executeTakeFirst()
  if (!(await passwordMatches(user?.password_hash, password)) || !user) {
    await countFailure(backend, key)
    throw wrong
  }

  const zone = timeZoneField.safeParse(timezone).data
  if (user.account_id && !user.timezone && zone)
    await backend.write(user.account_id, (change) => adoptTimeZone(change, zone))
  return backend.writeSystem(user.id, async (change) => {
    // A reset while the password was being checked must not leave a session for the old one.
    const current = await change.db
      .selectFrom('users')
      .select('password_hash')
      .where('id', '=', user.id)
      .executeTakeFirst()
    if (current?.password_hash !== user.password_hash) throw wrong
    await change.db.deleteFrom('sign_in_failures').where('key', '=', key).execute()
    return openSession(change, user.id)
  })
}

async function refuseIfLockedOut(backend: Backend, key: string): Promise<void> {
  const now = backend.now()
  const lockout = await backend.store.system.db
    .selectFrom('sign_in_failures')
    .select('expires_at')
    .where('key', '=', key)
    .where('count', '>=', MOST_FAILURES)
    .where('expires_at', '>', now)
    .executeTakeFirst()
  if (!lockout) return
  const wait = Date.parse(lockout.expires_at) - Date.parse(now)
  throw new Problem('rate_limited', `Too many failed sign-ins. Try again in ${Math.ceil(wait / MINUTE)} min.`, {
    retry_after: Math.ceil(wait / SECOND),
  })
}

function countFailure(backend: Backend, key: string): Promise<void> {
  return backend.writeSystem(key, async ({ db, now }) => {
    await db.deleteFrom('sign_in_failures').where('key', '=', key).where('expires_at', '<=', now).execute()
    await db
      .insertInto('sign_in_failures')
      .values({ key, count: 1, expires_at: shifted(now, FAILURE_WINDOW) })
      .onConflict((same) => same.column('key').doUpdateSet((eb) => ({ count: eb('sign_in_failures.count', '+', 1) })))
      .execute()
  })
}
