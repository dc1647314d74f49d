import type { ChatMentions } from '@leadcrm/contract/mentions'
import type { TranscriptMessage, TranscriptPage, TranscriptSummary } from '@leadcrm/contract/transcript'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { getMentions, getTranscript, getTranscriptSummary } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { byCursor } from '@/lib/paging'

const PAGE_MESSAGES = 200
const EXPORT_PAGE_MESSAGES = 1000
/** For what is loaded in passing, and should not crowd the offline copy. */
export const BRIEFLY = { gcTime: 60_000 }

/** A chat from its start, or, for a place too far into a long one, outwards from the message `around`. */
export function chatPages(leadId: string, around?: string) {
  return infiniteQueryOptions({
    ...byCursor,
    ...(around !== undefined && BRIEFLY),
    queryKey: [...keys.transcript(leadId), 'pages', around ?? null],
    queryFn: ({ pageParam }): Promise<TranscriptPage> =>
      getTranscript({
        path: { id: leadId },
        query: { cursor: pageParam, around, lead_in: PAGE_MESSAGES / 2, limit: PAGE_MESSAGES },
      }),
    getPreviousPageParam: (page: TranscriptPage) => page.prev_cursor ?? undefined,
  })
}

export function chatSummary(leadId: string) {
  return queryOptions({
    queryKey: [...keys.transcript(leadId), 'summary'],
    queryFn: (): Promise<TranscriptSummary> => getTranscriptSummary({ path: { id: leadId } }),
  })
}

export function chatMentions(leadId: string) {
  return queryOptions({
    queryKey: keys.mentions(leadId),
    queryFn: (): Promise<ChatMentions> => getMentions({ path: { id: leadId } }),
  })
}

export async function fetchLastMessage(leadId: string): Promise<TranscriptMessage | undefined> {
  return (await getTranscript({ path: { id: leadId }, query: { from: 'end', limit: 1 } })).items[0]
}

export async function fetchWholeChat(leadId: string): Promise<TranscriptMessage[]> {
  const messages: TranscriptMessage[] = []
  let cursor: string | undefined
  do {
    const page = await getTranscript({ path: { id: leadId }, query: { cursor, limit: EXPORT_PAGE_MESSAGES } })
    messages.push(...page.items)
    cursor = page.next_cursor ?? undefined
  } while (cursor)
  return messages
}
