import { randomUUID } from 'node:crypto'
import type { Member, Role } from '@leadcrm/contract/accounts'
import { MESSAGES } from '@leadcrm/contract/errors'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { AccountScope } from '@leadcrm/db'
import type { Change, SystemChange } from '../../core/backend'
import { selectPageBy } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { invalid, Problem } from '../../core/problem'
import { getAccount } from './accounts'

export function selectMembers({ db }: AccountScope) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['user_id', 'users.name', 'users.email', 'role', 'memberships.created_at', 'seq'])
    .select((eb) => eb('users.password_hash', 'is', null).as('invited'))
}

/** For a write that follows its request's start by long enough for the caller to have been removed. */
export async function requireMembership(change: Change, userId: string): Promise<void> {
  const member = await selectMembers(change).where('user_id', '=', userId).executeTakeFirst()
  if (!member) throw new Problem('no_membership', MESSAGES.noMembership)
}

export async function listMembers(scope: AccountScope, page: PageRequest): Promise<Page<Member>> {
  const query = selectMembers(scope)
  const { items, next_cursor } = await selectPageBy(query, ['memberships', 'created_at', 'asc'], page)
  return { items: items.map((row) => ({ ...row, invited: Boolean(row.invited) })), next_cursor }
}

export interface NewLogin {
  email: string
  name: string
  password_hash: string | null
}

/** Resolves to the user's id. */
export async function addLogin({ shared, now }: Change | SystemChange, login: NewLogin): Promise<string> {
  const added = await shared
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: login.email,
      name: login.name,
      password_hash: login.password_hash,
      created_at: now,
    })
    .onConflict((same) => same.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!added) throw invalid({ email: 'This email already has a login' })
  return added.id
}

export async function addMembership(change: Change, userId: string, role: Role): Promise<void> {
  await getAccount(change)
  const added = await change.db
    .insertInto('memberships')
    .values({
      id: randomUUID(),
      user_id: userId,
      role,
      push_new: true,
      push_updated: true,
      inbox_read_seq: await latestEventSeq(change),
      created_at: change.now,
    })
    .onConflict((same) => same.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!added) throw invalid({ email: 'This login already belongs to an account' })
  change.emit(syncNotice(rooms.account(change.accountId), 'members'))
}

export async function latestEventSeq({ db }: AccountScope): Promise<number> {
  const latest = await db.selectFrom('lead_events').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst()
  return latest?.seq ?? 0
}
