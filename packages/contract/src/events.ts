import { z } from 'zod'
import { storedId, storedInstant } from './fields'

export const leadEventType = z.enum(['created', 'updated', 'status_changed', 'note_added', 'file_added'])
export type LeadEventType = z.infer<typeof leadEventType>

export const leadEvent = z.object({
  id: storedId,
  lead_id: storedId,
  account_id: storedId,
  type: leadEventType,
  actor: z.enum(['operator', 'client']),
  /** A user's id, or "operator". */
  actor_id: z.string(),
  actor_name: z.string(),
  /** One line for each change, with its old and new value. Never a note's text. */
  summary: z.string(),
  created_at: storedInstant,
})
export type LeadEvent = z.infer<typeof leadEvent>

export const inboxEvent = leadEvent.extend({ lead_name: z.string(), read: z.boolean() })
export type InboxEvent = z.infer<typeof inboxEvent>
