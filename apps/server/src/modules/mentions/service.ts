import type { ChatMentions } from '@leadcrm/contract/mentions'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import type { AccountScope } from '@leadcrm/db'
import { LRUCache } from 'lru-cache'
import { getAccount } from '../accounts/accounts'
import { allMessages, summarizeTranscript } from '../transcript/service'
import { type ChatReading, readChat } from './read-chat'
import type { Locale } from './whens'

const MOST_REMEMBERED_MENTIONS = 100_000

export async function localeOf(scope: AccountScope): Promise<Locale> {
  const { timezone, country } = await getAccount(scope)
  return { timezone: timezone ?? 'UTC', country }
}

interface Progress {
  /** The messages read are all those that arrived up to this one. */
  arrival: number
  count: number
  last?: TranscriptMessage
}

interface Remembered extends Progress {
  reading: ChatReading
}

async function readUpTo(
  scope: AccountScope,
  leadId: string,
  locale: Locale,
  goal: Progress,
  earlier?: Remembered,
): Promise<Remembered> {
  const progress: Progress = { arrival: goal.arrival, count: earlier?.count ?? 0, last: earlier?.last }
  async function* unread(): AsyncGenerator<TranscriptMessage> {
    for await (const message of allMessages(scope, leadId, earlier?.last)) {
      if (message.arrival > goal.arrival) continue
      progress.count++
      progress.last = message
      yield message
    }
  }
  const reading = await readChat(unread(), locale, earlier?.reading)
  // A late message belongs among those already read, and may change what the ones after it mean.
  return earlier && progress.count < goal.count ? readUpTo(scope, leadId, locale, goal) : { ...progress, reading }
}

/** Remembers what it has read. Messages are only ever added, so a chat that has grown is read on from there. */
export function createMentionReader(): (scope: AccountScope, leadId: string) => Promise<ChatMentions> {
  const readings = new LRUCache<string, Remembered, (earlier?: Remembered) => Promise<Remembered>>({
    maxSize: MOST_REMEMBERED_MENTIONS,
    sizeCalculation: ({ reading, last }) => reading.items.length + 10 + Math.ceil((last?.text.length ?? 0) / 100),
    ignoreFetchAbort: true,
    fetchMethod: (_key, earlier, { context: read }) => read(earlier),
  })
  return async (scope, leadId) => {
    const { last_arrival, count } = await summarizeTranscript(scope, leadId)
    const locale = await localeOf(scope)
    const goal = { arrival: last_arrival ?? 0, count }
    const key = `${leadId} ${locale.timezone} ${locale.country}`
    const context = (earlier?: Remembered): Promise<Remembered> => readUpTo(scope, leadId, locale, goal, earlier)
    let known = await readings.forceFetch(key, { context })
    // A reading that another request began may stop short of this one's goal.
    while (known.arrival < goal.arrival) known = await readings.forceFetch(key, { context, forceRefresh: true })
    const { items, follow_up, follow_up_day, follow_up_words } = known.reading
    return { items, follow_up, follow_up_day, follow_up_words }
  }
}
