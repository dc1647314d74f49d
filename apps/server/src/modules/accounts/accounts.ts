import { randomUUID } from 'node:crypto'
import type { Account, Me, MePatch, NewAccount } from '@leadcrm/contract/accounts'
import { MESSAGES } from '@leadcrm/contract/errors'
import { type AccountScope, prepare } from '@leadcrm/db'
import type { Backend, Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { rooms, syncNotice } from '../../core/emissions'
import { notFound, Problem } from '../../core/problem'
import { hashSecret, newSecret } from '../../core/secrets'

const findAccount = prepare((db, _none: object) =>
  db.selectFrom('accounts').select(['id', 'name', 'timezone', 'country', 'currency', 'created_at']),
)

export async function getAccount(scope: AccountScope): Promise<Account> {
  const [account] = await findAccount(scope, {})
  if (!account) throw notFound('Account')
  return account
}

export async function createAccount(backend: Backend, fields: NewAccount): Promise<{ id: string; intake_key: string }> {
  const id = randomUUID()
  const intake_key = newSecret('ik')
  await backend.writeSystem(id, ({ db, now }) =>
    db
      .insertInto('accounts')
      .values({ ...fields, id, intake_key_hash: hashSecret(intake_key), created_at: now })
      .execute(),
  )
  return { id, intake_key }
}

export async function rotateIntakeKey(change: Change): Promise<string> {
  await getAccount(change)
  const key = newSecret('ik')
  await change.db
    .updateTable('accounts')
    .set({ intake_key_hash: hashSecret(key) })
    .execute()
  return key
}

export async function getMe(backend: Backend, { scope, userId }: Caller): Promise<Me> {
  const found = await scope.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .selectAll('memberships')
    .select(['users.name', 'users.email'])
    .where('user_id', '=', userId)
    .executeTakeFirst()
  if (!found) throw new Problem('no_membership', MESSAGES.noMembership)
  return {
    user: { id: userId, name: found.name, email: found.email },
    membership: found,
    account: await getAccount(scope),
    push_relay: backend.settings.pushRelayUrl !== undefined,
  }
}

export async function setPushSwitches({ write, userId }: Caller, switches: MePatch): Promise<void> {
  if (Object.keys(switches).length === 0) return
  await write(async (change) => {
    await change.db.updateTable('memberships').set(switches).where('user_id', '=', userId).execute()
    change.emit(syncNotice(rooms.user(userId), 'account'))
  })
}
