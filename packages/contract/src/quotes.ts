import { z } from 'zod'
import { storedId } from './fields'

/** How much of a chat message a note or task keeps beside its link to it. */
export const QUOTE_LENGTH = 280

export const quoteFields = { message_id: z.string().nullable(), quote: z.string().nullable() }

export const quotedMessageField = z.string('Not a message id').min(1, 'Not a message id').max(400).nullish()

/** A note or task that was made from a chat message. */
export const quoteLink = z.object({ message_id: z.string(), kind: z.enum(['note', 'task']), id: storedId })
export type QuoteLink = z.infer<typeof quoteLink>
