import type { ChatMentions } from '@leadcrm/contract/mentions'
import type { AccountScope } from '@leadcrm/db'
import { LRUCache } from 'lru-cache'
import { getAccount } from '../accounts/accounts'
import { allMessages, summarizeTranscript } from '../transcript/service'
import { readChat } from './read-chat'
import type { Locale } from './whens'

const MOST_REMEMBERED_MENTIONS = 100_000

export async function localeOf(scope: AccountScope): Promise<Locale> {
  const { timezone, country } = await getAccount(scope)
  return { timezone: timezone ?? 'UTC', country }
}

/** Remembers what it has read. Messages are only ever added, so the last arrival tells whether a chat has changed. */
export function createMentionReader(): (scope: AccountScope, leadId: string) => Promise<ChatMentions> {
  const readings = new LRUCache<string, ChatMentions, () => Promise<ChatMentions>>({
    maxSize: MOST_REMEMBERED_MENTIONS,
    sizeCalculation: ({ items }) => items.length + 10,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: read }) => read(),
  })
  return async (scope, leadId) => {
    const { last_arrival } = await summarizeTranscript(scope, leadId)
    const locale = await localeOf(scope)
    return readings.forceFetch(`${leadId} ${last_arrival} ${locale.timezone} ${locale.country}`, {
      context: () => readChat(allMessages(scope, leadId), locale),
    })
  }
}
