import type { Page } from '@leadcrm/contract/paging'
import { QUOTE_LENGTH, type QuoteLink } from '@leadcrm/contract/quotes'
import { shorten, storable } from '@leadcrm/contract/text'
import type { AccountScope } from '@leadcrm/db'
import { invalid } from '../../core/problem'
import { ofLead, requireLead } from '../leads/rows'

/** Messages never change, so the quoted words are stored with the note or task and cost nothing to list. */
export async function quoteOf(
  { db }: AccountScope,
  leadId: string,
  messageId: string | null | undefined,
): Promise<{ message_id: string | null; quote: string | null }> {
  if (messageId == null) return { message_id: null, quote: null }
  const message = await db
    .selectFrom('messages')
    .select(['id', 'text'])
    .where(ofLead(leadId))
    .where('id', '=', storable(messageId))
    .executeTakeFirst()
  if (!message) throw invalid({ message_id: "That message is not in this lead's chat" })
  return { message_id: message.id, quote: shorten(message.text.trim(), QUOTE_LENGTH) }
}

export async function listQuoteLinks(scope: AccountScope, leadId: string): Promise<Page<QuoteLink>> {
  await requireLead(scope, leadId)
  const items: QuoteLink[] = []
  for (const kind of ['note', 'task'] as const) {
    const rows = await scope.db
      .selectFrom(`${kind}s`)
      .select(['id', 'message_id'])
      .where('lead_id', '=', leadId)
      .where('message_id', 'is not', null)
      .where('deleted_at', 'is', null)
      .orderBy('seq')
      .execute()
    for (const { id, message_id } of rows) items.push({ kind, id, message_id: message_id! })
  }
  return { items, next_cursor: null }
}
