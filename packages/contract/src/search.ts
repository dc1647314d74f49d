import { z } from 'zod'
import { idField, storedId, storedInstant, trimmedText } from './fields'
import { LIMITS } from './limits'
import { pageQuery } from './paging'

export const searchQuery = pageQuery.extend({
  q: trimmedText('Search text', LIMITS.searchLength).default(''),
  website_id: idField.optional(),
})
export type SearchQuery = z.infer<typeof searchQuery>

export const searchHit = z.object({
  lead_id: storedId,
  lead_name: z.string(),
  kind: z.enum(['message', 'note']),
  id: z.string(),
  /** When the message was sent or the note written. */
  at: storedInstant,
  snippet: z.string(),
  /** Where the words are in the snippet, in UTF-16 units and in order. */
  matches: z.array(z.object({ start: z.number(), end: z.number() })),
})
export type SearchHit = z.infer<typeof searchHit>
