import type { Reminder, ReminderQuery } from '@leadcrm/contract/reminders'
import { FlashList } from '@shopify/flash-list'
import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { ChipGroup } from '@/components/ui/Chip'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { Toggle } from '@/components/ui/Toggle'
import { Txt } from '@/components/ui/Txt'
import { useChangedTasks } from '@/features/activity/changes'
import { rowsOf } from '@/lib/paging'
import { size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { useRingingNow } from './agenda'
import { ExactAlarmNotice, PermissionNotice } from './PermissionNotices'
import { reminderList } from './reminder-list'
import { ReminderRow } from './ReminderRow'
import { type Section, withSections } from './sections'

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'everyone', label: 'Everyone' },
] as const

export function RemindersScreen(): ReactNode {
  const styles = useStyles()
  const now = useRingingNow()
  const [scope, setScope] = useState<ReminderQuery['scope']>('mine')
  const [all, setAll] = useState(false)
  const [refreshing, setRefreshing] = useState(false)
  const list = useInfiniteQuery(reminderList(scope, all))
  const open = useChangedTasks(rowsOf(list.data)).filter((reminder) => !reminder.done)

  function refresh(): void {
    setRefreshing(true)
    void list.refetch().finally(() => setRefreshing(false))
  }

  return (
    <Page>
      <View style={styles.column}>
        <View style={[styles.inset, styles.header]}>
          <Txt role="heading" variant="title" numberOfLines={1} style={styles.title}>
            Reminders
          </Txt>
          <ChipGroup label="Whose reminders" choices={SCOPES} value={scope} onChange={setScope} />
        </View>
        <FlashList<Section | Reminder>
          data={withSections(open, now)}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? <SectionName section={item} /> : <ReminderRow reminder={item} now={now} />
          }
          // It would hide a reminder that moves up into Overdue.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => void loadMore(list)}
          onEndReachedThreshold={1}
          refreshing={refreshing}
          onRefresh={refresh}
          ListHeaderComponent={
            <View style={[styles.inset, styles.notices]}>
              <PermissionNotice />
              <ExactAlarmNotice />
              <Toggle label="Show tasks with no reminder" value={all} onChange={setAll} />
            </View>
          }
          ListEmptyComponent={
            list.data ? (
              <EmptyState
                icon={Bell}
                message="No reminders set."
                action={{ label: 'Choose a lead', onPress: () => router.navigate('/leads') }}
              />
            ) : (
              <QueryFallback query={list} />
            )
          }
          ListFooterComponent={<MoreRows query={list} />}
          contentContainerStyle={styles.content}
        />
      </View>
    </Page>
  )
}

function SectionName({ section }: { section: Section }): ReactNode {
  const styles = useStyles()
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="secondary"
      weight="medium"
      tone={section === 'Overdue' ? 'danger' : 'secondary'}
      style={[styles.inset, styles.section]}
    >
      {section}
    </Txt>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  column: { flex: 1, maxWidth: size.reading },
  inset: { paddingHorizontal: wide ? space.lg : space.md },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  notices: { gap: space.sm },
  section: { paddingTop: space.md },
  content: { paddingBottom: space.xl },
}))
