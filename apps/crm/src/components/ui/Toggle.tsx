import type { ReactNode } from 'react'
import { Animated, View } from 'react-native'
import { between, useSpring } from '@/theme/motion'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { Tappable } from './Tappable'
import { Txt } from './Txt'

interface ToggleProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** A labelled switch; the whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles()
  const on = useSpring(value ? 1 : 0)
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      feedback="row"
      onPress={() => onChange(!value)}
      frameStyle={styles.frame}
      style={styles.row}
    >
      <View style={styles.words}>
        <Txt>{label}</Txt>
        {hint ? (
          <Txt variant="secondary" tone="secondary">
            {hint}
          </Txt>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, value && styles.thumbOn, { transform: [{ translateX: between(on, 0, 18) }] }]}
        />
      </View>
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: { marginHorizontal: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, borderRadius: radius.control },
  words: { flex: 1 },
  track: { width: 44, padding: 3, borderRadius: radius.full, backgroundColor: colors.fill },
  trackOn: { backgroundColor: colors.text },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.inverse },
}))
