import type { TranscriptMessage, TranscriptPage } from '@leadcrm/contract/transcript'
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { useCanSave } from '@/api/connection'
import { hasCode, messageOf } from '@/api/problem'
import { queryClient } from '@/api/query-client'
import { showToast } from '@/components/ui/Toast'
import { rowsOf } from '@/lib/paging'
import { chatPages, chatSummary, fetchLastMessage } from './chat-queries'
import { type ChatTotals, totalsOf } from './chat-rows'

/** Where the view was last sent. Each request is a new object, so asking twice goes there twice. */
export interface ChatTarget {
  id: string
  /** `message` is highlighted, `match` has its own marks, `new` goes to the top, and `end` to the bottom. */
  as: 'message' | 'match' | 'new' | 'end'
  /** What to bring into view, in a message taller than the screen. */
  match?: { words: string; index: number }
}

export interface Chat {
  pages: UseInfiniteQueryResult<InfiniteData<TranscriptPage>>
  /** An unbroken stretch of the chat, in reading order. */
  messages: TranscriptMessage[]
  /** Changes when one stretch is swapped for another. */
  anchor: string | undefined
  /** The stretch is the whole chat. */
  complete: boolean
  totals: ChatTotals | undefined
  fetching: boolean
  target: ChatTarget | undefined
  show: (target: ChatTarget) => void
  showEnd: () => void
}

const OFFLINE = 'That part of the chat is not available offline'

/** The loaded part of a chat, and the means to go to any message in it, loaded or not. */
export function useChat(leadId: string): Chat {
  const online = useCanSave()
  const [{ anchor, target }, setView] = useState<{ anchor?: string; target?: ChatTarget }>({})
  const lastAsked = useRef<ChatTarget>(undefined)
  // A saved copy shows at once, but only the server can say where the new messages begin.
  const pages = useInfiniteQuery({ ...chatPages(leadId, anchor), refetchOnMount: 'always' })
  const messages = rowsOf(pages.data)
  const complete = pages.data !== undefined && !pages.hasNextPage && !pages.hasPreviousPage
  const summary = useQuery({ ...chatSummary(leadId), enabled: pages.data !== undefined && !complete, staleTime: 0 })

  const show = (wanted: ChatTarget): void => {
    lastAsked.current = wanted
    for (const known of [anchor, undefined]) {
      const loaded = rowsOf(queryClient.getQueryData(chatPages(leadId, known).queryKey))
      if (loaded.some(({ id }) => id === wanted.id)) return setView({ anchor: known, target: wanted })
    }
    if (!online) return showToast(OFFLINE)
    queryClient.fetchInfiniteQuery(chatPages(leadId, wanted.id)).then(
      () => lastAsked.current === wanted && setView({ anchor: wanted.id, target: wanted }),
      (error) => showToast(hasCode(error, 'invalid') ? 'That message is not in this chat' : messageOf(error)),
    )
  }

  const showEnd = (): void => {
    const toEnd = (last: TranscriptMessage | undefined): void => last && show({ id: last.id, as: 'end' })
    if (!pages.hasNextPage || !online) return toEnd(messages.at(-1))
    fetchLastMessage(leadId).then(toEnd, (error) => showToast(messageOf(error)))
  }

  return {
    pages,
    messages,
    anchor,
    complete,
    totals: complete ? totalsOf(messages) : summary.data,
    fetching: pages.isFetching || summary.isFetching,
    target,
    show,
    showEnd,
  }
}
