import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useCanSave } from '@/api/connection'
import { messageOf } from '@/api/problem'
import { FailedState, OfflineState, Skeleton } from '@/components/ui/States'

type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown }

/** What to show while a query has no data: that it is not available offline, that it failed, or that it is loading. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  if (!useCanSave()) return <OfflineState />
  if (query.error && !query.isFetching)
    return <FailedState message={messageOf(query.error)} onRetry={() => query.refetch()} />
  return <Skeleton />
}
