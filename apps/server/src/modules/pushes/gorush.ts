import { channelOf, type Push, replacementKey } from '@leadcrm/contract/pushes'
import { REMINDER_CATEGORY } from '@leadcrm/contract/reminders'
import { z } from 'zod'
import type { Settings } from '../../core/settings'
import { SECOND } from '../../core/time'

export const RELAY_TIMEOUT = 10 * SECOND
/** gorush refuses a longer list by default. */
export const MOST_PER_POST = 100

export interface Delivery {
  id: string
  token: string
  platform: 'ios' | 'android'
  push: Push
}

export type Failure = 'try_again' | 'token_gone'

const relayAnswer = z.object({
  logs: z
    .array(z.object({ notif_id: z.string().optional(), type: z.string().optional(), error: z.string().optional() }))
    .nullish(),
})

/** Apple's and Google's words for an app that was uninstalled. */
const TOKEN_GONE = /unregistered|not.?registered|requested entity was not found/i

/** Resolves to the deliveries that failed, by id. Rejects if the relay itself did. */
export async function postToRelay(
  settings: Settings,
  deliveries: Delivery[],
  signal: AbortSignal,
): Promise<Map<string, Failure>> {
  const response = await fetch(`${settings.pushRelayUrl}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications: deliveries.map((delivery) => toNotification(delivery, settings)) }),
    redirect: 'error',
    signal,
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`The push relay answered ${response.status}`)
  // gorush answers 200 even when sending failed.
  const { logs } = relayAnswer.parse(JSON.parse(text || '{}'))
  const failed = (logs ?? []).filter(({ type }) => type !== 'succeeded-push')
  return new Map(
    failed.map(({ notif_id = '', error = '' }) => [notif_id, TOKEN_GONE.test(error) ? 'token_gone' : 'try_again']),
  )
}

function toNotification({ id, token, platform, push }: Delivery, settings: Settings): object {
  const { title, body, silent, ...data } = push
  const common = {
    notif_id: id,
    tokens: [token],
    title,
    message: body,
    priority: 'high',
    data: { body: { ...data, silent } },
  }
  if (platform === 'android') {
    const notification = { channel_id: channelOf(push), tag: replacementKey(push) }
    return { ...common, platform: 2, android: { priority: 'high', notification } }
  }
  return {
    ...common,
    platform: 1,
    topic: settings.pushIosTopic,
    collapse_id: replacementKey(push),
    sound: silent ? undefined : 'default',
    category: push.type === 'reminder' ? REMINDER_CATEGORY : undefined,
  }
}
