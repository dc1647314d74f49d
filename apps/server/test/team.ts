import { randomUUID } from 'node:crypto'
import { newAccount } from '@leadcrm/contract/accounts'
import type { Backend } from '../src/core/backend'
import { createAccount } from '../src/modules/accounts/accounts'
import { addLogin, addMembership } from '../src/modules/accounts/members'
import { addWebsite } from '../src/modules/accounts/websites'
import { hashPassword } from '../src/modules/sessions/passwords'

export const PASSWORD = 'correct horse battery'
const passwordHash = hashPassword(PASSWORD)

export type Team = Awaited<ReturnType<typeof provisionTeam>>
export type Login = Team['owner']

/** A new, empty account with two websites, an owner and two members; and a login that has no membership. */
export async function provisionTeam(
  backend: Backend,
  { timezone = 'America/Chicago' as string | null, websites = 2 } = {},
) {
  const { id, intake_key } = await createAccount(
    backend,
    newAccount.parse({ name: 'Summit Home Services', timezone: timezone ?? undefined }),
  )
  const password_hash = await passwordHash
  return backend.write(id, async (change) => {
    async function login(name: string, role: 'owner' | 'member' | null) {
      const email = `${name.split(' ')[0]!.toLowerCase()}.${randomUUID().slice(0, 8)}@example.test`
      const userId = await addLogin(change, { email, name, password_hash })
      if (role) await addMembership(change, userId, role)
      return { id: userId, name, email, password: PASSWORD }
    }
    const sites = []
    for (const trade of ['Roofing', 'Gutters'].slice(0, websites)) {
      sites.push(await addWebsite(change, { domain: `${trade.toLowerCase()}.example.test`, label: `Summit ${trade}` }))
    }
    return {
      account_id: id,
      intake_key,
      websites: sites,
      owner: await login('Alex Morgan', 'owner'),
      member: await login('Maria Lopez', 'member'),
      third: await login('Ben Carter', 'member'),
      outsider: await login('Pat Nolan', null),
    }
  })
}
