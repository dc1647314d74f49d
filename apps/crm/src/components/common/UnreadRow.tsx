import type { ReactNode } from 'react'
import { Animated, View } from 'react-native'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { useSpring } from '@/theme/motion'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

interface UnreadRowProps extends Omit<TappableProps, 'style' | 'feedback'> {
  unread: boolean
  /** Shown in the pane beside the list. */
  open?: boolean
}

/** A list's row: lines of text above a hairline, with a dot beside them until it is read. */
export function UnreadRow({ unread, open, children, ...tappable }: UnreadRowProps): ReactNode {
  const styles = useStyles()
  return (
    <Tappable
      {...tappable}
      aria-current={open || undefined}
      feedback={open ? 'none' : 'row'}
      style={[styles.row, open && styles.open]}
    >
      <View style={styles.gutter}>{unread && <UnreadDot />}</View>
      <View style={styles.lines}>{children}</View>
    </Tappable>
  )
}

function UnreadDot(): ReactNode {
  const styles = useStyles()
  const scale = useSpring(1, 0)
  return <Animated.View role="img" aria-label="Unread" accessible style={[styles.dot, { transform: [{ scale }] }]} />
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: space.md },
  open: { backgroundColor: colors.panel },
  gutter: { width: space.md, paddingTop: 18, borderBottomWidth: 1, borderColor: colors.hairline },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full, backgroundColor: colors.accent },
  lines: { flex: 1, gap: 2, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.hairline },
}))
