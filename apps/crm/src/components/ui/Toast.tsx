import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, Animated, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { between, useSpring } from '@/theme/motion'
import { floatingShadow, radius, size, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { Button } from './Button'
import { Txt } from './Txt'

interface ToastAction {
  label: string
  onPress: () => void
}

interface ShownToast {
  id: number
  message: string
  actions: ToastAction[]
}

const READING_MS = 4000
const ACTING_MS = 8000
/** Clears the tab bar and the floating button above it. */
const PHONE_LIFT = 132
/** Clears a page's bottom bar. */
const WIDE_LIFT = 84

const useToast = create<{ toast: ShownToast | null }>(() => ({ toast: null }))
let lastId = 0

/** Says one thing briefly, in place of any toast still showing: `showToast('Note deleted', { label: 'Undo', onPress })`. */
export function showToast(message: string, ...actions: ToastAction[]): void {
  useToast.setState({ toast: { id: ++lastId, message, actions } })
  AccessibilityInfo.announceForAccessibility(message)
}

function hideToast(): void {
  useToast.setState({ toast: null })
}

/** Mounted once, in the root layout. */
export function ToastHost(): ReactNode {
  const styles = useStyles()
  const toast = useToast((state) => state.toast)
  const lift = useWide() ? WIDE_LIFT : PHONE_LIFT
  const insets = useSafeAreaInsets()
  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + lift }]}>
      {toast && <ToastCard key={toast.id} {...toast} />}
    </View>
  )
}

function ToastCard({ message, actions }: ShownToast): ReactNode {
  const styles = useStyles()
  const shown = useSpring(1, 0)
  const acts = actions.length > 0
  useEffect(() => {
    const timer = setTimeout(hideToast, acts ? ACTING_MS : READING_MS)
    return () => clearTimeout(timer)
  }, [acts])

  return (
    <Animated.View
      style={[styles.card, !acts && styles.untouchable, { transform: [{ translateY: between(shown, 16, 0) }] }]}
    >
      <Txt tone="inverse" style={styles.message}>
        {message}
      </Txt>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="plain"
          tone="inverse"
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast()
            action.onPress()
          }}
        />
      ))}
    </Animated.View>
  )
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    minHeight: size.target,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  action: { minHeight: 30, marginLeft: space.xs, borderWidth: 1, borderColor: colors.secondary },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: space.sm },
}))
