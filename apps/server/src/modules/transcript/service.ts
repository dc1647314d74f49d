import type { Page, PageRequest } from '@leadcrm/contract/paging'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { type AccountScope, prepare } from '@leadcrm/db'
import { beyond, fromCursor, type Position, toPage } from '../../core/cursors'
import { requireLead } from '../leads/rows'

const selectMessages = prepare((db, args: { leadId: string; rows: number } & Partial<Position>) =>
  db
    .selectFrom('messages')
    .select(['seq', 'id', 'lead_id', 'sender', 'sender_name', 'text', 'sent_at', 'received_at'])
    .where('lead_id', '=', args.leadId)
    .where(beyond('sent_at', 'seq', '>', args))
    .orderBy('sent_at')
    .orderBy('seq')
    .limit(args.rows),
)

export async function getTranscript(
  scope: AccountScope,
  leadId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TranscriptMessage>> {
  await requireLead(scope, leadId)
  const rows = await selectMessages(scope, { leadId, rows: limit + 1, ...fromCursor(cursor) })
  return toPage(rows, limit, ({ sent_at, seq }) => ({ at: sent_at, seq }))
}
