import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { getTranscriptSummary } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { BRIEFLY } from './chat-queries'
import { raiseSeenMark, readSeenMark } from './seen-marks'
import type { Chat } from './use-chat'

export interface Unseen {
  /** The message under the "New messages" divider. It stays put for the whole visit. */
  firstNewId: string | undefined
  /** Set once, if the chat had new messages as it opened. */
  openAt: string | undefined
  /** False until the server has said what the chat holds now. Whatever comes later arrives live. */
  opened: boolean
  /** New messages have an `arrival` above this, until they have been on screen. */
  seenUpTo: number
  markSeen: (arrival: number) => void
}

/** What of a chat this reader has not seen. It follows what was on screen, not the lead's read mark. */
export function useUnseen(leadId: string, { pages, messages, complete, totals, fetching }: Chat): Unseen {
  const [seenBefore, setSeenBefore] = useState<number | null>()
  const [seenNow, setSeenNow] = useState(0)
  const [opening, setOpening] = useState<{ lastArrival: number; at: string | undefined }>()
  useEffect(() => void readSeenMark(leadId).then(setSeenBefore), [leadId])
  useEffect(() => raiseSeenMark(leadId, seenNow), [leadId, seenNow])

  // At a first reading, only what arrives during it is new.
  const baseline = seenBefore ?? opening?.lastArrival ?? Infinity
  const firstLoaded = pages.hasPreviousPage ? undefined : messages.find(({ arrival }) => arrival > baseline)
  const beyond = useQuery({
    ...BRIEFLY,
    queryKey: [...keys.transcript(leadId), 'first-new', String(baseline)],
    queryFn: () => getTranscriptSummary({ path: { id: leadId }, query: { seen: baseline } }),
    enabled: !complete && !firstLoaded && (totals?.last_arrival ?? 0) > baseline,
  })
  const firstNewId = firstLoaded?.id ?? beyond.data?.first_new_id ?? undefined

  const known = firstNewId !== undefined || !(fetching || beyond.isFetching)
  if (!opening && seenBefore !== undefined && pages.data && known) {
    setOpening({ lastArrival: totals ? (totals.last_arrival ?? 0) : Infinity, at: firstNewId })
  }

  return {
    firstNewId,
    openAt: opening?.at,
    opened: opening !== undefined,
    seenUpTo: Math.max(baseline, seenNow),
    markSeen: (arrival) => setSeenNow((present) => Math.max(present, arrival)),
  }
}
