import type { Me, Member, Website } from '@leadcrm/contract/accounts'
import type { UnreadCounts } from '@leadcrm/contract/leads'
import type { Page } from '@leadcrm/contract/paging'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { Platform } from 'react-native'
import { getMe, getUnreadCounts, listMembers, listWebsites } from './generated'
import { keys } from './query-keys'

/** `data` is there from the first render of any signed-in screen, offline too. */
export function useMe(): UseQueryResult<Me> {
  return useQuery({ queryKey: keys.me, queryFn: () => getMe() })
}

/** The account is managed by its owners, in the web CRM. */
export function useCanAdminister(): boolean {
  return useMe().data?.membership.role === 'owner' && Platform.OS === 'web'
}

type List<Item> = (options: { query: { cursor?: string } }) => Promise<Page<Item>>

async function wholeList<Item>(list: List<Item>, cursor?: string): Promise<Item[]> {
  const { items, next_cursor } = await list({ query: { cursor } })
  return next_cursor ? [...items, ...(await wholeList(list, next_cursor))] : items
}

/** Deactivated websites are included, since their leads remain. */
export function useWebsites(): UseQueryResult<Website[]> {
  return useQuery({ queryKey: keys.websites, queryFn: () => wholeList(listWebsites) })
}

export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({ queryKey: keys.members, queryFn: () => wholeList(listMembers) })
}

export function useUnreadCounts(): UseQueryResult<UnreadCounts> {
  return useQuery({ queryKey: keys.unreadCounts, queryFn: () => getUnreadCounts() })
}
