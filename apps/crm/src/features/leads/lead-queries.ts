import type { Lead, LeadFilter } from '@leadcrm/contract/leads'
import type { Page } from '@leadcrm/contract/paging'
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useWebsites } from '@/api/account-queries'
import { getLead, listLeads, listRelatedLeads } from '@/api/generated'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { byCursor, rowsOf } from '@/lib/paging'

type LeadPages = InfiniteData<Page<Lead>>

export function useLeadList(filter: LeadFilter): UseInfiniteQueryResult<LeadPages> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: keys.leadList(filter),
    queryFn: ({ pageParam }) => listLeads({ query: { ...filter, cursor: pageParam } }),
    placeholderData: keepPreviousData,
  })
}

/** A row holds the whole lead, so one that any list has loaded opens at once, offline too. */
function listedLead(id: string): Lead | undefined {
  return queryClient
    .getQueriesData<LeadPages>({ queryKey: keys.leadLists })
    .flatMap(([, pages]) => rowsOf(pages).filter((lead) => lead.id === id))
    .sort((a, b) => b.updated_at.localeCompare(a.updated_at))[0]
}

export function useLead(id: string): UseQueryResult<Lead> {
  return useQuery({
    queryKey: keys.lead(id),
    queryFn: (): Promise<Lead> => getLead({ path: { id } }),
    initialData: () => listedLead(id),
    initialDataUpdatedAt: 0,
  })
}

const RELATED_PER_PAGE = 5

/** Other leads with this one's email or phone. They are linked, and never merged. */
export function useRelatedLeads(id: string): UseInfiniteQueryResult<LeadPages> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: keys.relatedLeads(id),
    queryFn: ({ pageParam }) =>
      listRelatedLeads({ path: { id }, query: { cursor: pageParam, limit: RELATED_PER_PAGE } }),
  })
}

export function useWebsiteLabels(): Map<string, string> {
  return new Map(useWebsites().data?.map(({ id, label }) => [id, label]))
}

function editLists(edit: (leads: Lead[]) => Lead[]): void {
  queryClient.setQueriesData<LeadPages>(
    { queryKey: keys.leadLists },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) },
  )
  // After the edit, which would otherwise mark lists that are not on screen as fresh.
  void queryClient.invalidateQueries({ queryKey: keys.leadLists })
}

/** Shows a lead that the server has just returned, without waiting for the socket, which may be reconnecting. */
export function showSavedLead(saved: Lead): void {
  const newer = (known: Lead | undefined): Lead => (known && known.updated_at > saved.updated_at ? known : saved)
  queryClient.setQueryData<Lead>(keys.lead(saved.id), newer)
  void queryClient.invalidateQueries({ queryKey: keys.lead(saved.id) })
  editLists((leads) => leads.map((lead) => (lead.id === saved.id ? newer(lead) : lead)))
}

export function dropFromLists(id: string): void {
  editLists((leads) => leads.filter((lead) => lead.id !== id))
}
