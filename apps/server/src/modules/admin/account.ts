import type { Account, AccountPatch, Website, WebsitePatch } from '@leadcrm/contract/accounts'
import type { Change } from '../../core/backend'
import { rooms, syncNotice } from '../../core/emissions'
import { notFound } from '../../core/problem'
import { getAccount } from '../accounts/accounts'
import { setTimeZone } from '../accounts/time-zone'
import { findWebsite } from '../accounts/websites'

export async function updateAccount(change: Change, { name, timezone }: AccountPatch): Promise<Account> {
  const before = await getAccount(change)
  if (name && name !== before.name) {
    await change.db.updateTable('accounts').set({ name }).execute()
    change.emit(syncNotice(rooms.account(change.accountId), 'account'))
  }
  if (timezone && timezone !== before.timezone) await setTimeZone(change, timezone)
  return getAccount(change)
}

export async function updateWebsite(change: Change, id: string, patch: WebsitePatch): Promise<Website> {
  const [website] = await findWebsite(change, { id })
  if (!website) throw notFound('Website')
  const columns = { label: patch.label ?? website.label, active: patch.active ?? website.active }
  await change.db.updateTable('websites').set(columns).where('id', '=', id).execute()
  change.emit(syncNotice(rooms.account(change.accountId), 'websites'))
  return { ...website, ...columns }
}
