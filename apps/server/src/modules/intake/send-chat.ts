import { randomUUID } from 'node:crypto'
import { errorBody } from '@leadcrm/contract/errors'
import { instantField } from '@leadcrm/contract/fields'
import type { Lead } from '@leadcrm/contract/leads'
import { describeFailure } from '../../cli/command'
import { SECOND } from '../../core/time'

export interface IntakeAddress {
  /** The server's address, with or without /api. */
  url: string
  key: string
  website: string
}

type Loose = Record<string, unknown>

const PAUSE_BETWEEN_MESSAGES = 20 * SECOND

/** Acts as the chat service would: one call to the intake route. */
export async function sendChat({ url, key, website }: IntakeAddress, chat: object, now: number): Promise<Lead> {
  const { id, messages } = chat as Loose
  const body = {
    ...chat,
    id: id ?? randomUUID(),
    website_id: website,
    messages: Array.isArray(messages) ? withTimes(messages, now) : messages,
  }
  const response = await fetch(`${url.replace(/\/+$/, '').replace(/\/api$/, '')}/api/intake/leads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(60 * SECOND),
  }).catch((error: Error) => {
    throw new Error(`Cannot reach ${url}: ${describeFailure(error.cause ?? error)}`)
  })
  const answer: unknown = await response.json().catch(() => null)
  if (response.ok && answer) return answer as Lead
  throw new Error(
    errorBody.safeParse(answer).data?.message ?? `${url} answered ${response.status}, and not as a Lead CRM server`,
  )
}

/** A chat with no times ends now. In one with some, a message without takes that of its neighbour, and keeps its place. */
function withTimes(messages: (Loose | null)[], now: number): Loose[] {
  let latest = messages.map((message) => instantField.safeParse(message?.sent_at).data).find(Boolean)
  return messages.map((message, index) => {
    latest = instantField.safeParse(message?.sent_at).data ?? latest
    const madeUp = new Date(now - (messages.length - 1 - index) * PAUSE_BETWEEN_MESSAGES).toISOString()
    return { ...message, sent_at: message?.sent_at ?? latest ?? madeUp }
  })
}
