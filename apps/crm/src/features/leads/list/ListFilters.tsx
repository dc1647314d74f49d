import { LEAD_STATUSES, STATUS_LABELS } from '@leadcrm/contract/leads'
import { LIMITS } from '@leadcrm/contract/limits'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useRef } from 'react'
import { StyleSheet, type TextInput, View } from 'react-native'
import { WebsiteChips } from '@/components/common/WebsiteChips'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { TabStrip } from '@/components/ui/TabStrip'
import { TextBox } from '@/components/ui/TextBox'
import { useHotkeys } from '@/lib/use-hotkeys'
import { space } from '@/theme/tokens'
import { useListChoices } from './list-filter'

const STATUS_TABS = [
  { value: undefined, label: 'All' },
  ...LEAD_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
]

export function ListFilters({ hotkeys }: { hotkeys: boolean }): ReactNode {
  const { status, search } = useListChoices()
  const box = useRef<TextInput>(null)
  const setSearch = (text: string): void => useListChoices.setState({ search: text })
  useHotkeys({ '/': () => box.current?.focus() }, hotkeys)

  return (
    <View>
      <View style={styles.search}>
        <TextBox
          ref={box}
          aria-label="Search leads"
          placeholder="Search leads, chats and notes"
          value={search}
          onChangeText={setSearch}
          maxLength={LIMITS.searchLength}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon glyph={Search} size={16} />}
          trailing={
            search ? <IconButton icon={X} size={16} label="Clear search" onPress={() => setSearch('')} /> : null
          }
        />
      </View>
      <WebsiteChips />
      <TabStrip
        spread
        label="Status"
        tabs={STATUS_TABS}
        value={status}
        onChange={(chosen) => useListChoices.setState({ status: chosen })}
        style={styles.tabs}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs },
  tabs: { paddingRight: space.xs },
})
