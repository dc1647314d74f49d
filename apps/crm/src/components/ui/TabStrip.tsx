import type { ReactNode } from 'react'
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native'
import { size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import type { Choice } from './Chip'
import { Tappable } from './Tappable'
import { Txt } from './Txt'

interface TabStripProps<Value> {
  /** Names the strip for screen readers. */
  label: string
  tabs: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** Fills the width, in place of sitting at the start. */
  spread?: boolean
  style?: StyleProp<ViewStyle>
}

/** Underlined tabs above a hairline. Scrolls sideways when large text needs it. */
export function TabStrip<Value>({ label, tabs, value, onChange, spread, style }: TabStripProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.rule}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label} style={[styles.strip, style]}>
          {tabs.map((tab) => {
            const selected = tab.value === value
            return (
              <Tappable
                key={String(tab.value)}
                role="tab"
                aria-selected={selected}
                feedback="row"
                onPress={() => onChange(tab.value)}
                frameStyle={spread && styles.grow}
                style={[styles.tab, !spread && styles.padded]}
              >
                <View style={[styles.underline, selected && styles.selected]}>
                  <Txt variant="secondary" weight="medium" tone={selected ? 'text' : 'secondary'}>
                    {tab.label}
                  </Txt>
                </View>
              </Tappable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.hairline },
  grow: { flexGrow: 1 },
  strip: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderTopLeftRadius: space.sm,
    borderTopRightRadius: space.sm,
  },
  padded: { paddingHorizontal: 10 },
  underline: { minHeight: size.target, justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.text },
}))
