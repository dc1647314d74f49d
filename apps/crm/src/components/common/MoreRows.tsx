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
export async function loadMore(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) return
  if (query.isRefetching) await query.refetch({ cancelRefetch: false })
  await query.fetchNextPage({ cancelRefetch: false })
}

/** The foot of a paged list, while there is more to load. */
export function MoreRows({ query }: { query: PagedQuery }): ReactNode {
  const colors = useColors()
  const online = useCanSave()
  if (!query.hasNextPage) return null
  return (
    <View style={styles.foot}>
      {!online ? (
        <Txt variant="secondary" tone="secondary">
          More will load when you are back online.
        </Txt>
      ) : query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" color={colors.secondary} />
      ) : (
        <Button
          variant="plain"
          label={query.isFetchNextPageError ? 'Could not load more. Retry' : 'Load more'}
          onPress={() => loadMore(query)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ foot: { minHeight: space.xxl, alignItems: 'center', justifyContent: 'center' } })
