import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useUnreadCounts } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { listEvents, readAllEvents } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { keys } from '@/api/query-keys'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { showToast } from '@/components/ui/Toast'
import { byCursor, rowsOf } from '@/lib/paging'
import { useNow } from '@/lib/use-now'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { InboxRow } from './InboxRow'

export function InboxScreen(): ReactNode {
  const styles = useStyles()
  const client = useQueryClient()
  const now = useNow()
  const online = useCanSave()
  const unreadCount = useUnreadCounts().data?.events
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: keys.inbox,
    queryFn: ({ pageParam }) => listEvents({ query: { cursor: pageParam } }),
    subscribed: useIsFocused(),
  })
  const readAll = useMutation({
    mutationFn: () => readAllEvents(),
    onSuccess: () =>
      Promise.all([keys.inbox, keys.unreadCounts].map((queryKey) => client.invalidateQueries({ queryKey }))),
    onError: (problem) => showToast(`Not marked read. ${messageOf(problem)}`),
  })
  const events = rowsOf(query.data)
  const anyUnread = Boolean(unreadCount) || events.some((event) => !event.read)

  const markAll = (
    <Button
      icon={CheckCheck}
      label="Mark all read"
      disabled={!online || !anyUnread}
      busy={readAll.isPending}
      onPress={() => readAll.mutate()}
    />
  )
  return (
    <Page title="Inbox" actions={markAll}>
      {!query.data ? (
        <QueryFallback query={query} />
      ) : events.length === 0 ? (
        <EmptyState icon={Inbox} message="Nothing yet. New leads and your colleagues’ changes will appear here." />
      ) : (
        <FlashList
          data={events}
          keyExtractor={(event) => event.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <InboxRow event={item} now={now} />
            </View>
          )}
          // It would hide an event that arrives at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => loadMore(query)}
          ListFooterComponent={<MoreRows query={query} />}
        />
      )}
    </Page>
  )
}

const useStyles = themedStyles((_colors, wide) => ({ row: { paddingHorizontal: wide ? space.sm : 0 } }))
