import type { ReactNode } from 'react'
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native'
import { radius, size } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { Tappable, type TappableProps } from './Tappable'
import { Txt } from './Txt'

export interface Choice<Value> {
  value: Value
  label: string
}

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string
  selected?: boolean
}

export function Chip({ label, selected, ...tappable }: ChipProps): ReactNode {
  const styles = useStyles()
  return (
    <Tappable {...tappable} feedback="fade" style={[styles.chip, selected && styles.selected]}>
      <Txt variant="secondary" weight="medium" tone={selected ? 'inverse' : 'text'} numberOfLines={1}>
        {label}
      </Txt>
    </Tappable>
  )
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string
  choices: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** Takes little room however many there are: one line that scrolls sideways, or for a mouse a few that scroll down. */
  scrolls?: boolean
  style?: StyleProp<ViewStyle>
}

/** Chips of which one is chosen. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
  style,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles()
  const sideways = !useWide() && scrolls
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !sideways && styles.wrapping, style]}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  )
  if (!scrolls) return group
  return (
    <ScrollView
      horizontal={sideways}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {group}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  chip: {
    minHeight: wide ? 28 : 32,
    maxWidth: 260,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.text },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0, maxHeight: wide ? 2.5 * size.target : undefined },
}))
