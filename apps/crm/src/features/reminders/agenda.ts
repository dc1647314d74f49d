import { type Agenda, type AgendaItem, type Ring, ringKey } from '@leadcrm/contract/reminders'
import { queryOptions, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { create } from 'zustand'
import { dismissReminders } from '@/api/generated'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { changedBySync, markStale } from '@/api/staleness'
import { KEEPS_CACHE } from '@/features/session/session'
import { onSignOut } from '@/features/session/sign-out-hooks'
import { useNow } from '@/lib/use-now'
import { allOf } from '@/platform/listeners'
import { useNotificationPermission } from '@/platform/notification-permission'
import { reminderList } from './reminder-list'
import { ringer } from './ringer'

const RETRY_MS = 15_000

interface Ringing {
  missed: AgendaItem[]
  /** Ring keys answered here, which the server may not know yet. */
  answered: string[]
}

const NONE: Ringing = { missed: [], answered: [] }
const useRinging = create<Ringing>(() => NONE)

onSignOut(() => useRinging.setState(NONE))

// Loading the agenda is what arms the phone. So whatever makes the query stale (launch, foreground, reconnecting or
// any change to a task) re-arms it, and an answer from the offline cache never does.
const agendaQuery = queryOptions({
  queryKey: keys.agenda,
  async queryFn({ signal }): Promise<Agenda> {
    const { agenda, missed } = await ringer.sync()
    // Signing out cancels the query, and the next user must not inherit its banner.
    if (!signal.aborted) useRinging.setState({ missed })
    return agenda
  },
  // With no network, a phone still refills from the last agenda.
  networkMode: 'always',
})

export function syncSoon(): void {
  markStale(changedBySync({ kind: 'reminders', lead_id: null }))
}

/** Called once, while someone is signed in. */
export function useKeepRinging(): void {
  useQuery({
    ...agendaQuery,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
    notifyOnChangeProps: [],
  })
  // Kept loaded, so that the screen is up to date when the signal goes, even if it was never opened.
  useInfiniteQuery({ ...reminderList('mine', false), enabled: KEEPS_CACHE, notifyOnChangeProps: [] })
  useEffect(() => allOf(ringer.start(), useNotificationPermission.subscribe(syncSoon)), [])
}

export function useAgenda(): UseQueryResult<Agenda> {
  return useQuery({ ...agendaQuery, enabled: false })
}

export function lastKnown({ task_id }: Pick<Ring, 'task_id'>): AgendaItem | undefined {
  const agenda = queryClient.getQueryData(agendaQuery.queryKey)
  return agenda && [...agenda.due, ...agenda.upcoming].find((item) => item.task_id === task_id)
}

/** As `useNow`, and also renewed the moment that a reminder rings. */
export function useRingingNow(): number {
  return Math.max(useNow(), useAgenda().dataUpdatedAt)
}

/** How many of the user's open reminders have rung. It goes on rising offline. */
export function useRungCount(): number {
  const now = useRingingNow()
  const { due = [], upcoming = [] } = useAgenda().data ?? {}
  return due.length + upcoming.filter((item) => Date.parse(item.remind_at) <= now).length
}

/** For the banner, latest first. */
export function useUnanswered(): AgendaItem[] {
  const { missed, answered } = useRinging()
  return missed.filter((item) => !answered.includes(ringKey(item)))
}

/** Takes rings off this device's banner. Returns the way to put them back. */
export function hideRings(rings: Ring[]): () => void {
  const hidden = rings.map(ringKey)
  useRinging.setState(({ answered }) => ({ answered: [...answered, ...hidden] }))
  return () => useRinging.setState(({ answered }) => ({ answered: answered.filter((key) => !hidden.includes(key)) }))
}

/** Takes rings off every device's banner. If the server does not hear of it, they only show once more. */
export function dismissRings(rings: Ring[]): void {
  hideRings(rings)
  const items = rings.map(({ task_id, remind_at }) => ({ task_id, remind_at }))
  dismissReminders({ body: { items } }).catch(() => undefined)
}
