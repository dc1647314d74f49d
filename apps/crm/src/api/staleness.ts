import type { LeadEvent } from '@leadcrm/contract/events'
import type { SyncNotice } from '@leadcrm/contract/realtime'
import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query'
import { queryClient } from './query-client'
import { keys } from './query-keys'

type KeyTest = (key: QueryKey) => boolean

const GATHER_MS = 80

function under(...starts: QueryKey[]): KeyTest {
  return (key) => starts.some((start) => partialMatchKey(key, start))
}

/** A lead and its parts, except its chat: that can be long, and only the chat service changes it. */
function leadWithoutChat(leadId: string): KeyTest {
  const isChat = under(keys.transcript(leadId), keys.mentions(leadId))
  return (key) => partialMatchKey(key, keys.lead(leadId)) && !isChat(key)
}

function anyRelatedLeads(key: QueryKey): boolean {
  return partialMatchKey(key, keys.relatedLeads(String(key[1])))
}

const leadSummaries = under(keys.leadLists, keys.leadsAhead, keys.unreadCounts, keys.inbox)
const acrossLeads = [leadSummaries, anyRelatedLeads, under(keys.reports, keys.search, keys.reminders)]

export function changedByEvent({ lead_id, actor }: LeadEvent): KeyTest[] {
  return [...acrossLeads, actor === 'operator' ? under(keys.lead(lead_id)) : leadWithoutChat(lead_id)]
}

export function changedBySync({ kind, lead_id }: SyncNotice): KeyTest[] {
  const lead = lead_id === null ? [] : [leadWithoutChat(lead_id)]
  switch (kind) {
    case 'read':
      return [leadSummaries, (key) => key.length === 2 && partialMatchKey(key, keys.lead(lead_id ?? ''))]
    case 'tasks':
      return [under(keys.leadLists, keys.leadsAhead, keys.reminders), ...(lead_id === null ? [everything] : lead)]
    case 'reminders':
      return [under(keys.agenda)]
    case 'notes':
      return [under(keys.leadLists, keys.search), ...lead]
    case 'files':
      return lead
    case 'lead_deleted':
      return acrossLeads
    case 'websites':
      return [under(keys.websites)]
    // A removed member's tasks pass to someone else; the account's time zone moves reports and the times read in chats.
    case 'members':
    case 'account':
      return [everything]
  }
}

export function everything(): boolean {
  return true
}

const owed = new Set<Query>()
let timer: ReturnType<typeof setTimeout> | undefined

function refetchOwed(): void {
  // A request under way may have been answered before the change. It is left to finish and then made again:
  // cancelling would starve a list during a burst, and the library would not repeat a first load at all.
  const due = new Set([...owed].filter((query) => query.state.fetchStatus !== 'fetching'))
  due.forEach((query) => owed.delete(query))
  timer = owed.size > 0 ? setTimeout(refetchOwed, GATHER_MS) : undefined
  if (due.size > 0) void queryClient.invalidateQueries({ predicate: (query) => due.has(query) })
}

/** Refetches what is on screen and marks the rest stale. A burst of changes costs one request for each query. */
export function markStale(tests: KeyTest[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (tests.some((test) => test(query.queryKey))) owed.add(query)
  }
  timer ??= setTimeout(refetchOwed, GATHER_MS)
}
