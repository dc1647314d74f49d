import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from '@leadcrm/contract/intake'
import { insertRows } from '@leadcrm/db'
import type { Change } from '../../core/backend'
import { type LeadRow, ofLead } from '../leads/rows'

type Known = Pick<IncomingMessage, 'id' | 'sender' | 'sent_at' | 'text'>

/** Stores the messages of a lead that has none yet. */
export function startTranscript(change: Change, lead: LeadRow, messages: IncomingMessage[]): Promise<number> {
  return storeNew(change, lead, messages, [])
}

/** Stores those that the lead does not have, and resolves to their number. */
export async function appendMessages(change: Change, lead: LeadRow, messages: IncomingMessage[]): Promise<number> {
  const ids = messages.flatMap(({ id }) => id ?? [])
  const times = messages.flatMap(({ id, sent_at }) => (id ? [] : sent_at)).sort()
  const stored = change.db.selectFrom('messages').select(['id', 'sender', 'sent_at', 'text']).where(ofLead(lead.id))
  const sameId = ids.length > 0 ? await stored.where('id', 'in', ids).execute() : []
  const sameTime =
    times.length > 0
      ? await stored.where('sent_at', '>=', times[0]!).where('sent_at', '<=', times.at(-1)!).execute()
      : []
  return storeNew(change, lead, messages, [...sameId, ...sameTime])
}

async function storeNew(change: Change, lead: LeadRow, messages: IncomingMessage[], known: Known[]): Promise<number> {
  const knownIds = new Set(known.map(({ id }) => id))
  const knownContent = new Set(known.map(contentOf))
  // Identical messages within one call are all kept, unless they share an id: people do say "yes" twice.
  const fresh = messages.filter((message) => {
    if (!message.id) return knownContent.size === 0 || !knownContent.has(contentOf(message))
    return !knownIds.has(message.id) && knownIds.add(message.id)
  })
  await insertRows(
    change,
    'messages',
    fresh.map(({ id, sender, sender_name, text, sent_at }) => ({
      lead_id: lead.id,
      lead_seq: lead.seq,
      id: id ?? randomUUID(),
      sender,
      sender_name,
      text,
      sent_at,
      received_at: change.now,
    })),
  )
  return fresh.length
}

function contentOf({ sender, sent_at, text }: Known): string {
  return `${sender} ${sent_at} ${text}`
}
