import type { ActivityKind } from '@leadcrm/contract/activity'
import type { Lead } from '@leadcrm/contract/leads'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import History from 'lucide-react-native/icons/history'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import SquareCheck from 'lucide-react-native/icons/square-check'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ChipGroup } from '@/components/ui/Chip'
import type { Glyph } from '@/components/ui/Icon'
import { BottomBar } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { openSheet } from '@/features/follow-up/sheets'
import { useRingingNow } from '@/features/reminders/agenda'
import { size, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import type { LinkTarget } from './activity-queries'
import { ActivityRow } from './ActivityRow'
import { DraftCard } from './Cards'
import { EntryMenu } from './EntryMenu'
import type { Change } from './merge'
import type { Row } from './rows'
import { useActivity } from './use-activity'

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'note', label: 'Notes' },
  { value: 'task', label: 'Tasks' },
  { value: 'event', label: 'History' },
] as const

const EMPTY = {
  note: { icon: StickyNote, message: 'No notes yet. Add what the team should know.' },
  task: { icon: SquareCheck, message: 'No tasks yet. Add one, so that this lead has a next step.' },
  event: { icon: History, message: 'Nothing has changed yet.' },
}

const ICONS_FIT_FROM = 390

export function ActivityTab({ lead }: { lead: Lead }): ReactNode {
  const wide = useWide()
  const { width, fontScale } = useWindowDimensions()
  const cramped = width / fontScale < ICONS_FIT_FROM
  const { task, note } = useLocalSearchParams<{ task?: string; note?: string }>()
  const target: LinkTarget | null = task ? { kind: 'task', id: task } : note ? { kind: 'note', id: note } : null
  const add = (kind: 'note' | 'task' | 'contact', label: string, icon: Glyph): ReactNode => (
    <Button
      label={label}
      icon={cramped ? undefined : icon}
      grow={!wide}
      onPress={() => openSheet({ kind, leadId: lead.id })}
    />
  )
  return (
    <>
      <ActivityList key={`${lead.id} ${target?.id}`} lead={lead} target={target} />
      <BottomBar>
        {add('note', 'Add note', StickyNote)}
        {add('task', 'Add task', SquareCheck)}
        {add('contact', 'Log call', PhoneCall)}
      </BottomBar>
    </>
  )
}

function ActivityList({ lead, target }: { lead: Lead; target: LinkTarget | null }): ReactNode {
  const styles = useStyles()
  const now = useRingingNow()
  const list = useRef<FlashListRef<Row>>(null)
  const [only, setOnly] = useState<ActivityKind>()
  const [menuFor, setMenuFor] = useState<Change | null>(null)
  const [drawn, setDrawn] = useState(false)
  const { rows, awaited, history, targetGone } = useActivity(lead.id, only, target)

  const targetIndex = rows.findIndex(({ id }) => id === target?.id)
  const arrived = useRef(false)
  const reachable = drawn && targetIndex >= 0
  const showTarget = useEffectEvent(() => list.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.2 }))
  useEffect(() => {
    if (!reachable || arrived.current) return
    arrived.current = true
    void showTarget()
  }, [reachable])

  const filter = (kind: ActivityKind | undefined): void => {
    setOnly(kind)
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }

  return (
    <View style={styles.tab}>
      <ChipGroup label="Show" choices={FILTERS} value={only} onChange={filter} style={styles.filters} />
      {targetGone && <Banner title={`That ${target?.kind} has been deleted`} style={styles.notice} />}
      {awaited ? (
        <>
          {rows.map((row) => row.type === 'draft' && <DraftCard key={row.id} leadId={lead.id} draft={row.draft} />)}
          <QueryFallback query={awaited} />
        </>
      ) : (
        <FlashList
          ref={list}
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => (row.type === 'entry' ? row.entry.kind : `${row.type} row`)}
          renderItem={({ item }) => (
            <View style={styles.column}>
              <ActivityRow row={item} lead={lead} now={now} highlighted={item.id === target?.id} onMenu={setMenuFor} />
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setDrawn(true)}
          onEndReached={() => loadMore(history)}
          ListEmptyComponent={
            history.data ? <EmptyState {...EMPTY[only ?? 'event']} /> : <QueryFallback query={history} />
          }
          ListFooterComponent={<MoreRows query={history} />}
          contentContainerStyle={styles.rows}
        />
      )}
      {menuFor && <EntryMenu of={menuFor} onClose={() => setMenuFor(null)} />}
    </View>
  )
}

const useStyles = themedStyles((_colors, wide) => {
  const margin = wide ? space.lg : space.md
  return {
    tab: { flex: 1 },
    filters: { paddingHorizontal: margin, paddingTop: space.xs },
    notice: { marginHorizontal: margin },
    rows: { paddingBottom: space.xl },
    column: { maxWidth: size.reading + 2 * margin },
  }
})
