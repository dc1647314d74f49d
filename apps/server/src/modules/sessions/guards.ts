import { MESSAGES } from '@leadcrm/contract/errors'
import { prepareSystem } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import { accessTo, type AccountAccess, type Caller, type Guards } from '../../core/callers'
import { Problem } from '../../core/problem'
import { hashSecret } from '../../core/secrets'

const findHolder = prepareSystem((db, { hash, now }: { hash: string; now: string }) =>
  db
    .selectFrom('access_tokens')
    .innerJoin('sessions', 'sessions.id', 'access_tokens.session_id')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('memberships', 'memberships.user_id', 'users.id')
    .select([
      'users.id as userId',
      'users.name',
      'sessions.id as sessionId',
      'access_tokens.expires_at as tokenExpiresAt',
      'memberships.account_id as accountId',
      'memberships.role',
      'memberships.created_at as joinedAt',
    ])
    .where('access_tokens.hash', '=', hash)
    .where('access_tokens.expires_at', '>', now),
)

const findKeyOwner = prepareSystem((db, { hash }: { hash: string }) =>
  db.selectFrom('accounts').select('id').where('intake_key_hash', '=', hash),
)

export function sessionEnded(): Problem {
  return new Problem('unauthorized', 'Your session has ended. Sign in again.')
}

/** Nothing is cached, so a sign-out, a removal or a new key takes effect at once on every server. */
export function createGuards(backend: Backend): Guards {
  return {
    async member(token: string): Promise<Caller> {
      const [holder] = await findHolder(backend.store.system, { hash: hashSecret(token), now: backend.now() })
      if (!holder) throw sessionEnded()
      const { accountId, role, joinedAt, userId, name, sessionId, tokenExpiresAt } = holder
      if (!accountId || !role || !joinedAt) throw new Problem('no_membership', MESSAGES.noMembership)
      return { userId, name, role, joinedAt, sessionId, tokenExpiresAt, ...accessTo(backend, accountId) }
    },
    async intake(key: string): Promise<AccountAccess> {
      const [account] = await findKeyOwner(backend.store.system, { hash: hashSecret(key) })
      if (!account) throw new Problem('unauthorized', "Send the account's intake key as the bearer token")
      return accessTo(backend, account.id)
    },
  }
}
