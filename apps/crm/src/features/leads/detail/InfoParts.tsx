import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { size, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'

interface InfoRowProps {
  label: string
  value?: string | null
  /** Makes the value a link. */
  onPress?: () => void
  /** Says under the value what is wrong with it. */
  flag?: string
  /** A control, in place of a value. */
  children?: ReactNode
}

export function InfoRow({ label, value, onPress, flag, children }: InfoRowProps): ReactNode {
  const styles = useStyles()
  const variant = useWide() ? 'secondary' : 'body'
  const link = onPress && (
    <Tappable role="link" feedback="fade" onPress={onPress} frameStyle={styles.link}>
      <Txt variant={variant} tone="accent" style={styles.underlined}>
        {value}
      </Txt>
    </Tappable>
  )
  return (
    <View style={styles.row}>
      <Txt variant={variant} tone="secondary" style={styles.label}>
        {label}
      </Txt>
      <View style={[styles.value, !children && !link && styles.padded]}>
        {children ?? link ?? (
          <Txt variant={variant} tone={value ? 'text' : 'secondary'} selectable style={styles.wraps}>
            {value || 'None'}
          </Txt>
        )}
        {flag ? (
          <Txt variant="caption" tone="warning">
            {flag}
          </Txt>
        ) : null}
      </View>
    </View>
  )
}

/** A titled block under the rows. */
export function InfoSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      <Txt role="heading" aria-level={3} variant="secondary" weight="medium" tone="secondary">
        {title}
      </Txt>
      {children}
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  row: {
    minHeight: wide ? 36 : size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: wide ? 0 : 1,
    borderColor: colors.hairline,
  },
  label: { minWidth: wide ? 64 : 88 },
  value: { flex: 1, alignItems: 'flex-start' },
  padded: { paddingVertical: space.sm },
  wraps: { maxWidth: '100%' },
  link: { maxWidth: '100%', paddingVertical: space.sm, marginVertical: wide ? -space.xs : 0 },
  underlined: { textDecorationLine: 'underline' },
  section: { gap: space.xs, paddingTop: 20 },
}))
