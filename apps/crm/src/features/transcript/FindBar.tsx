import { LIMITS } from '@leadcrm/contract/limits'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, type TextInputKeyPressEvent, View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { TextBox } from '@/components/ui/TextBox'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import type { Find } from './use-find'

export function FindBar({ find }: { find: Find }): ReactNode {
  const { typed, setTyped, status, partial, step } = find
  useEffect(() => {
    if (status) AccessibilityInfo.announceForAccessibility(status)
  }, [status])

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey } = event.nativeEvent as Partial<KeyboardEvent>
    if (key !== 'Enter' || !shiftKey) return
    event.preventDefault()
    step?.(-1)
  }

  // On the way up, as the app's other uses of Esc are. Otherwise the same press would also close the lead.
  const keys: object = { onKeyUp: ({ key }: KeyboardEvent) => key === 'Escape' && setTyped(null) }

  return (
    <View {...keys} style={styles.bar}>
      <View style={styles.line}>
        <View style={styles.box}>
          <TextBox
            autoFocus
            aria-label="Find in this chat"
            placeholder="Find in this chat"
            value={typed ?? ''}
            onChangeText={setTyped}
            maxLength={LIMITS.searchLength}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            submitBehavior="submit"
            // react-native-web knows only this older name.
            blurOnSubmit={false}
            onSubmitEditing={() => step?.(1)}
            onKeyPress={onKeyPress}
            trailing={
              <Txt role="status" variant="caption" tone="secondary" tabular style={styles.status}>
                {status}
              </Txt>
            }
          />
        </View>
        <IconButton icon={ChevronUp} label="Previous match" disabled={!step} onPress={() => step?.(-1)} />
        <IconButton icon={ChevronDown} label="Next match" disabled={!step} onPress={() => step?.(1)} />
        <IconButton icon={X} label="Close find" onPress={() => setTyped(null)} />
      </View>
      {partial && (
        <Txt variant="caption" tone="warning">
          Only the part of this chat that is on this device was searched.
        </Txt>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  box: { flex: 1, marginRight: space.xs },
  status: { paddingRight: 10 },
})
