import type { Lead } from '@leadcrm/contract/leads'
import { useQuery } from '@tanstack/react-query'
import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import { useEffect } from 'react'
import { listLeadsAhead } from '@/api/generated'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { useNow } from '@/lib/use-now'
import { createQueue } from '@/platform/turns'
import { userStorage } from '@/platform/user-storage'
import { chatMentions, chatPages, chatSummary } from './chat-queries'

/** Maps a lead's id to the `updated_at` at which its chat was fetched, so that a restart fetches only what changed. */
const FETCHED = 'fetched-ahead'
const MOST_PAGES = 5
/** One lead at a time, so that a weak signal is left for what the user is doing. */
const inTurn = createQueue()

async function fetchChat(leadId: string): Promise<void> {
  const pages = { ...chatPages(leadId), staleTime: 0 }
  const loaded = await queryClient.fetchInfiniteQuery(pages)
  await queryClient.fetchQuery({ ...chatMentions(leadId), staleTime: 0 })
  if (!loaded.pages.at(-1)?.next_cursor) return
  await queryClient.fetchQuery({ ...chatSummary(leadId), staleTime: 0 })
  // Not asked for at first, as someone who opened the chat meanwhile would wait for every page.
  if (loaded.pages.length < MOST_PAGES) await queryClient.fetchInfiniteQuery({ ...pages, pages: MOST_PAGES })
}

async function fetchAhead(leads: Lead[], signal: AbortSignal): Promise<void> {
  if (signal.aborted) return
  for (const lead of leads) {
    const known = queryClient.getQueryData<Lead>(keys.lead(lead.id))
    if (!known || known.updated_at < lead.updated_at) queryClient.setQueryData(keys.lead(lead.id), lead)
  }
  const before = (await userStorage.read<Record<string, string>>(FETCHED)) ?? {}
  const fetched = Object.fromEntries(leads.map(({ id }) => [id, before[id]]))
  for (const { id, source, updated_at } of leads) {
    if (signal.aborted) return
    if (source === 'manual' || (fetched[id] === updated_at && queryClient.getQueryData(chatPages(id).queryKey)))
      continue
    // One that fails is tried again when the list next loads, as it does on every reconnection.
    fetched[id] = await fetchChat(id).then(
      () => updated_at,
      () => undefined,
    )
    await userStorage.write(FETCHED, fetched)
  }
}

/** Keeps the leads most likely to be opened next readable offline: the newest unread ones, and those due today. */
export function FetchAhead(): null {
  const today = startOfDay(useNow()).getTime()
  const { data, dataUpdatedAt, isFetchedAfterMount } = useQuery({
    queryKey: keys.leadsAhead,
    queryFn: () => {
      const from = startOfDay(Date.now())
      return listLeadsAhead({ query: { due_from: from.toISOString(), due_before: addDays(from, 1).toISOString() } })
    },
  })
  useEffect(() => void queryClient.invalidateQueries({ queryKey: keys.leadsAhead }, { cancelRefetch: false }), [today])

  useEffect(() => {
    if (!data || !isFetchedAfterMount) return
    const stop = new AbortController()
    inTurn(() => fetchAhead(data.items, stop.signal)).catch(() => undefined)
    return () => stop.abort()
  }, [data, dataUpdatedAt, isFetchedAfterMount])
  return null
}
