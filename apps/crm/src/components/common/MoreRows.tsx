import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { Button } from '@/components/ui/Button'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { useColors } from '@/theme/use-theme'

type PagedQuery = UseInfiniteQueryResult<InfiniteData<unknown>>

/** For a list's `onEndReached`. It waits for a refresh under way, which asking for a page would otherwise cancel. */
export async function loadMore(query: PagedQuery, earlier: boolean = false): Promise<void> {
  if (!(earlier ? query.hasPreviousPage : query.hasNextPage)) return
  if (query.isRefetching) await query.refetch({ cancelRefetch: false })
  await (earlier ? query.fetchPreviousPage : query.fetchNextPage)({ cancelRefetch: false })
}

/** The foot of a paged list, while there is more to load. With `earlier`, its head. */
export function MoreRows({ query, earlier }: { query: PagedQuery; earlier?: boolean }): ReactNode {
  const colors = useColors()
  const online = useCanSave()
  const [more, loading, failed] = earlier
    ? [query.hasPreviousPage, query.isFetchingPreviousPage, query.isFetchPreviousPageError]
    : [query.hasNextPage, query.isFetchingNextPage, query.isFetchNextPageError]
  if (!more) return null
  return (
    <View style={styles.foot}>
      {!online ? (
        <Txt variant="secondary" tone="secondary">
          More will load when you are back online.
        </Txt>
      ) : loading ? (
        <ActivityIndicator aria-label="Loading more" color={colors.secondary} />
      ) : (
        <Button
          variant="plain"
          label={failed ? 'Could not load more. Retry' : 'Load more'}
          onPress={() => loadMore(query, earlier)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ foot: { minHeight: space.xxl, alignItems: 'center', justifyContent: 'center' } })
