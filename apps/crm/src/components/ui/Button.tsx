import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { radius, size, space, type Tone } from '@/theme/tokens'
import { themedStyles, useColors, useWide } from '@/theme/use-theme'
import { type Glyph, Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Txt } from './Txt'

const TONES = {
  primary: 'inverse',
  secondary: 'text',
  danger: 'inverse',
  /** Bare text, in the link colour unless `tone` says otherwise. */
  plain: 'accent',
} satisfies Record<string, Tone>

interface ButtonProps extends Omit<TappableProps, 'children' | 'feedback'> {
  label: string
  variant?: keyof typeof TONES
  tone?: Tone
  icon?: Glyph
  /** Shows a spinner and ignores presses. */
  busy?: boolean
  /** Shares a row equally with its neighbours. */
  grow?: boolean
}

export function Button({
  label,
  variant = 'secondary',
  tone = TONES[variant],
  icon,
  busy,
  grow,
  style,
  frameStyle,
  onPress,
  ...tappable
}: ButtonProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const wide = useWide()
  return (
    <Tappable
      {...tappable}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      feedback={variant === 'plain' ? 'tint' : 'fade'}
      frameStyle={[grow && styles.grow, frameStyle]}
      style={[styles.face, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[tone]} />}
      {!busy && icon && <Icon glyph={icon} size={wide ? 16 : 18} tone={tone} />}
      <Txt variant="control" tone={tone} centered style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  face: {
    minHeight: wide ? 34 : size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: wide ? 6 : space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  primary: { minWidth: 72, backgroundColor: colors.text },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: colors.danger },
  plain: { minHeight: 34, paddingHorizontal: space.sm },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}))
