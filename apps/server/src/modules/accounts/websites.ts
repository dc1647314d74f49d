import { randomUUID } from 'node:crypto'
import type { NewWebsite, Website } from '@leadcrm/contract/accounts'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import { type AccountScope, prepare } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import { selectPageBy } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { idTaken, invalid } from '../../core/problem'
import { getAccount } from './accounts'

export const findWebsite = prepare((db, { id }: { id: string }) =>
  db.selectFrom('websites').selectAll().where('id', '=', id),
)

/** For an id from a request's body or query, where another account's website is a 422. */
export async function requireWebsite(scope: AccountScope, id: string): Promise<Website> {
  const [website] = await findWebsite(scope, { id })
  if (!website) throw invalid({ website_id: "Choose one of this account's websites" })
  return website
}

export async function listWebsites({ db }: AccountScope, page: PageRequest): Promise<Page<Website>> {
  const query = db.selectFrom('websites').selectAll()
  return selectPageBy(query, ['websites', 'created_at', 'asc'], page)
}

export async function addWebsite(change: Change, { id = randomUUID(), domain, label }: NewWebsite): Promise<Website> {
  await getAccount(change)
  const added = await change.db
    .insertInto('websites')
    .values({ id, domain, label: label || domain, active: true, created_at: change.now })
    .onConflict((same) => same.doNothing())
    .returning(['id', 'account_id', 'domain', 'label', 'active'])
    .executeTakeFirst()
  if (!added) {
    const linked = await change.db.selectFrom('websites').select('id').where('domain', '=', domain).executeTakeFirst()
    throw linked ? invalid({ domain: 'This website is already linked' }) : idTaken()
  }
  change.emit(syncNotice(rooms.account(change.accountId), 'websites'))
  return added
}
