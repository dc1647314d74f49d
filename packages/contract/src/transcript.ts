import { z } from 'zod'
import { storedId, storedInstant } from './fields'
import { pageQueryUpTo } from './paging'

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
})
export type TranscriptMessage = z.infer<typeof transcriptMessage>

export const transcriptQuery = pageQueryUpTo(500, 5000)
