import type { Attachment } from '@leadcrm/contract/attachments'
import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { AccountScope } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import { selectPageBy } from '../../core/cursors'
import { rooms, syncNotice } from '../../core/emissions'
import { notFound } from '../../core/problem'
import { requireLead } from '../leads/rows'
import { toAttachment } from './links'
import { discardAttachments } from './loose-files'

export async function listAttachments(
  scope: AccountScope,
  leadId: string,
  page: PageRequest,
  now: string,
): Promise<Page<Attachment>> {
  await requireLead(scope, leadId)
  const query = scope.db.selectFrom('attachments').selectAll().where('lead_id', '=', leadId)
  const { items, next_cursor } = await selectPageBy(query, ['attachments', 'created_at', 'desc'], page)
  return { items: items.map((row) => toAttachment(row, now)), next_cursor }
}

export async function deleteAttachment(change: Change, id: string): Promise<void> {
  const [leadId] = await discardAttachments(change, 'id', id)
  if (!leadId) throw notFound('File')
  change.emit(syncNotice(rooms.account(change.accountId), 'files', leadId))
}
