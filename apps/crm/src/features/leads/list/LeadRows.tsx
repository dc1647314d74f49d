import type { Lead } from '@leadcrm/contract/leads'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, Platform, View } from 'react-native'
import { NewsPill } from '@/components/ui/NewsPill'
import { useHotkeys } from '@/lib/use-hotkeys'
import { useNow } from '@/lib/use-now'
import { between, useSpring } from '@/theme/motion'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { useWebsiteLabels } from '../lead-queries'
import { applyOrder, extendOrder, type HeldOrder, holdOrder } from './held-order'
import { LeadRow } from './LeadRow'

/** Scrolled less than this, the reader still sees the first row, and so any lead that arrives. */
const NEAR_TOP = 40

interface LeadRowsProps {
  leads: Lead[]
  openId?: string
  hotkeys: boolean
  empty: ReactElement
  footer: ReactElement
  onEndReached: () => void
  onRefresh: () => Promise<unknown>
}

export function LeadRows({ leads, openId, hotkeys, empty, footer, onEndReached, onRefresh }: LeadRowsProps): ReactNode {
  const styles = useStyles()
  const now = useNow()
  const websites = useWebsiteLabels()
  const list = useRef<FlashListRef<Lead>>(null)
  const [refreshing, setRefreshing] = useState(false)
  const [pointedId, setPointedId] = useState<string>()
  const [held, setHeld] = useState<HeldOrder | null>(null)

  const order = held && extendOrder(held, leads)
  if (order !== held) setHeld(order)
  const { rows, arrivals } = order ? applyOrder(order, leads) : { rows: leads, arrivals: [] }

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const nearTop = nativeEvent.contentOffset.y < NEAR_TOP
    setHeld((present) => (nearTop ? null : (present ?? holdOrder(leads))))
  }

  const point = (step: 1 | -1): void => {
    const from = rows.findIndex((lead) => lead.id === (pointedId ?? openId))
    const index = from < 0 ? (list.current?.getFirstVisibleIndex() ?? 0) : from + step
    const lead = rows[index]
    if (!lead) return
    // Focusing a row scrolls to it, but only a row near the viewport is mounted.
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {}
    if (index < startIndex - 1 || index > endIndex + 1) void list.current?.scrollToIndex({ index })
    setPointedId(lead.id)
  }
  useHotkeys({ j: () => point(1), k: () => point(-1) }, hotkeys)
  const unpoint = (id: string): void => setPointedId((present) => (present === id ? undefined : present))

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        testID="lead-list"
        data={rows}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item }) => (
          <LeadRow
            lead={item}
            website={websites.get(item.website_id)}
            now={now}
            open={item.id === openId}
            pointed={item.id === pointedId}
            onBlur={unpoint}
          />
        )}
        // It would hide a lead that arrives at the top. The held order keeps a reader's place instead.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true)
          void onRefresh().finally(() => setRefreshing(false))
        }}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {arrivals.length > 0 && (
        <ArrivalsButton
          arrivals={arrivals}
          onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      )}
    </View>
  )
}

function ArrivalsButton({ arrivals, onPress }: { arrivals: Lead[]; onPress: () => void }): ReactNode {
  const styles = useStyles()
  const shown = useSpring(1, 0)
  const count = arrivals.filter((lead) => lead.status === 'new').length
  const label = count === 0 ? 'Updated leads' : `${count} new ${count === 1 ? 'lead' : 'leads'}`
  return (
    <Animated.View style={[styles.arrivals, { transform: [{ translateY: between(shown, -space.md, 0) }] }]}>
      <NewsPill icon={ArrowUp} label={label} onPress={onPress} />
    </Animated.View>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  frame: { flex: 1 },
  // On a phone, the last row can be scrolled clear of the floating button.
  content: { paddingBottom: wide ? 0 : 80 },
  arrivals: { position: 'absolute', top: space.sm, alignSelf: 'center' },
}))
