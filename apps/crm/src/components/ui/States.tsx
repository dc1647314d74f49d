import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { Button } from './Button'
import { type Glyph, Icon } from './Icon'
import { Txt } from './Txt'

interface EmptyStateProps {
  icon: Glyph
  message: string
  action?: { label: string; onPress: () => void }
}

/** A small icon, one sentence and at most one action. */
export function EmptyState({ icon, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={20} />
      </View>
      <Txt tone="secondary" centered style={styles.message}>
        {message}
      </Txt>
      {action && <Button {...action} />}
    </View>
  )
}

export function FailedState({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  return <EmptyState icon={CircleAlert} message={message} action={{ label: 'Retry', onPress: onRetry }} />
}

export function OfflineState(): ReactNode {
  return <EmptyState icon={WifiOff} message="Not available offline. It will load when you are back online." />
}

/** Stands in for rows while nothing is cached. */
export function Skeleton({ rows = 5 }: { rows?: number }): ReactNode {
  const styles = useStyles()
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.skeleton}>
      {Array.from({ length: rows }, (_, row: number) => (
        <View key={row} style={[styles.bones, { opacity: 1 - row / (rows + 1) }]}>
          <View style={[styles.bone, { width: '40%' }]} />
          <View style={[styles.bone, { width: row % 2 ? '64%' : '80%' }]} />
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: space.xl },
  disc: { padding: 12, borderRadius: radius.full, backgroundColor: colors.panel },
  message: { maxWidth: 280 },
  skeleton: { flexShrink: 1, gap: space.xl, padding: space.md, overflow: 'hidden' },
  bones: { gap: 10 },
  bone: { height: 12, borderRadius: radius.tag, backgroundColor: colors.fill },
}))
