import type { Role } from '@leadcrm/contract/accounts'
import type { AccountScope } from '@leadcrm/db'
import type { Backend, Change } from './backend'

/** A caller's only way to the database, and it leads to their own account. */
export interface AccountAccess {
  scope: AccountScope
  write<Result>(work: (change: Change) => Promise<Result>): Promise<Result>
}

/** A signed-in user of a client account, on one device. */
export interface Caller extends AccountAccess {
  userId: string
  name: string
  role: Role
  joinedAt: string
  sessionId: string
  tokenExpiresAt: string
}

/** Each throws a Problem unless the bearer token is of its kind. */
export interface Guards {
  member(token: string): Promise<Caller>
  intake(key: string): Promise<AccountAccess>
}

export function accessTo(backend: Backend, accountId: string): AccountAccess {
  return { scope: backend.store.account(accountId), write: (work) => backend.write(accountId, work) }
}
