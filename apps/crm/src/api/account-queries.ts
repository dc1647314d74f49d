import type { Me, Member, Website } from '@leadcrm/contract/accounts'
import type { UnreadCounts } from '@leadcrm/contract/leads'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { getMe, getUnreadCounts, listMembers, listWebsites } from './generated'
import { keys } from './query-keys'

/** `data` is there from the first render of any signed-in screen, offline too. */
export function useMe(): UseQueryResult<Me> {
  return useQuery({ queryKey: keys.me, queryFn: () => getMe() })
}

/** Deactivated websites are included, since their leads remain. */
export function useWebsites(): UseQueryResult<Website[]> {
  return useQuery({ queryKey: keys.websites, queryFn: async () => (await listWebsites()).items })
}

export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({ queryKey: keys.members, queryFn: async () => (await listMembers()).items })
}

export function useUnreadCounts(): UseQueryResult<UnreadCounts> {
  return useQuery({ queryKey: keys.unreadCounts, queryFn: () => getUnreadCounts() })
}
