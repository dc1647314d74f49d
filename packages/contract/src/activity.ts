import { z } from 'zod'
import { leadEvent } from './events'
import { storedInstant } from './fields'
import { note } from './notes'
import { pageQuery } from './paging'
import { task } from './tasks'

export const activityEntry = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('note'), at: storedInstant, note }),
  z.object({ kind: z.literal('task'), at: storedInstant, task }),
  z.object({ kind: z.literal('event'), at: storedInstant, event: leadEvent }),
])
export type ActivityEntry = z.infer<typeof activityEntry>
export type ActivityKind = ActivityEntry['kind']

export const activityQuery = pageQuery.extend({
  kind: z.enum(['note', 'task', 'event'], 'Use note, task or event').optional(),
})
