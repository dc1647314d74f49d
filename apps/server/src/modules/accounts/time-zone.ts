import type { Change } from '../../core/backend'
import { rooms, syncNotice } from '../../core/emissions'
import { recountLeads } from '../reports/tallies'
import { getAccount } from './accounts'

/** Every change of an account's zone comes through here. */
export async function setTimeZone(change: Change, timezone: string): Promise<void> {
  await change.db.updateTable('accounts').set({ timezone }).execute()
  await recountLeads(change)
  change.emit(syncNotice(rooms.account(change.accountId), 'account'))
}

/** An account opened without a zone takes that of the first device to sign in. */
export async function adoptTimeZone(change: Change, timezone: string): Promise<void> {
  if ((await getAccount(change)).timezone === null) await setTimeZone(change, timezone)
}
