import { z } from 'zod'
import { leadEventType } from './events'
import { requiredText, storedId, storedInstant } from './fields'
import { localNotificationId } from './tasks'

export const pushType = z.enum([...leadEventType.options, 'task_assigned', 'reminder'])
export type PushType = z.infer<typeof pushType>

export const push = z.object({
  push_id: storedId,
  lead_id: storedId,
  type: pushType,
  task_id: storedId.optional(),
  remind_at: storedInstant.optional(),
  title: z.string(),
  body: z.string(),
  /** Update pushes for one lead sound at most once in five minutes; the rest are silent. */
  silent: z.boolean(),
})
export type Push = z.infer<typeof push>

export const pushPlatform = z.enum(['ios', 'android', 'local'])
export type PushPlatform = z.infer<typeof pushPlatform>

export const pushTokenRequest = z.object({ token: requiredText('Token', 1024), platform: pushPlatform })

/** Android channels: the app creates them and relayed pushes name them. */
export const CHANNELS = { leads: 'leads', quiet: 'quiet-updates', reminders: 'reminders' } as const

export function isLeadUpdate(type: PushType): boolean {
  return type !== 'created' && type !== 'task_assigned' && type !== 'reminder'
}

export function channelOf({ type, silent }: Pick<Push, 'type' | 'silent'>): string {
  if (type === 'reminder') return CHANNELS.reminders
  return silent ? CHANNELS.quiet : CHANNELS.leads
}

/** Notifications with the same key replace each other. */
export function replacementKey({ type, lead_id, push_id, task_id }: Push): string {
  if (type === 'reminder' && task_id) return localNotificationId(task_id)
  return isLeadUpdate(type) ? `lead-${lead_id}` : push_id
}
