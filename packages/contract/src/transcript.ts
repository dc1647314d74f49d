import { z } from 'zod'
import { instantField, literalText, storedId, storedInstant, trimmedText } from './fields'
import { LIMITS } from './limits'
import { pageOf, pageQueryUpTo } from './paging'

export const sender = z.enum(['visitor', 'operator', 'system'], 'Sender must be visitor, operator or system')
export type Sender = z.infer<typeof sender>

export const transcriptMessage = z.object({
  /** The chat service's own id if it sent one. Unique within the lead. */
  id: z.string(),
  lead_id: storedId,
  sender,
  sender_name: z.string().nullable(),
  text: z.string(),
  sent_at: storedInstant,
  received_at: storedInstant,
  /** Rises in the order that messages reached the server, which need not be their order in the chat. */
  arrival: z.number(),
})
export type TranscriptMessage = z.infer<typeof transcriptMessage>

function wholeNumber(message: string): z.ZodCoercedNumber {
  return z.coerce.number(message).int(message).min(0, message)
}

/** A cursor, whether `next_cursor` or `prev_cursor`, overrides `around`, which overrides `from`. */
export const transcriptQuery = pageQueryUpTo(500, 5000).extend({
  /** A message's id. The page starts there, after `lead_in` earlier messages. */
  around: literalText('Message id', 400).optional(),
  lead_in: wholeNumber('Use a whole number of messages').default(0),
  from: z.enum(['start', 'end'], 'Use start or end').default('start'),
})
export type TranscriptQuery = z.infer<typeof transcriptQuery>

export const transcriptPage = pageOf(transcriptMessage).extend({ prev_cursor: z.string().nullable() })
export type TranscriptPage = z.infer<typeof transcriptPage>

export const transcriptSummaryQuery = z.object({
  /** The highest `arrival` that the reader has seen. */
  seen: wholeNumber("Use a message's arrival number").optional(),
})

export const transcriptSummary = z.object({
  count: z.number(),
  first_sent_at: storedInstant.nullable(),
  last_sent_at: storedInstant.nullable(),
  last_arrival: z.number().nullable(),
  /** The first in reading order of the messages that arrived after `seen`. */
  first_new_id: z.string().nullable(),
})
export type TranscriptSummary = z.infer<typeof transcriptSummary>

export const transcriptFindQuery = z.object({ q: trimmedText('Search text', LIMITS.searchLength).default('') })
export const transcriptMatches = z.object({ items: z.array(z.object({ message_id: z.string(), count: z.number() })) })
export type MessageMatches = z.infer<typeof transcriptMatches>['items'][number]

/** The device's own today, since that is the day its user sees. */
export const aheadQuery = z.object({ due_from: instantField, due_before: instantField })
export type AheadQuery = z.infer<typeof aheadQuery>
