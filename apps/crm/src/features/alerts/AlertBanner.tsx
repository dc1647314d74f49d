import Bell from 'lucide-react-native/icons/bell'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, Animated, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { between, useSpring } from '@/theme/motion'
import { floatingShadow, radius, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'

interface AlertBannerProps {
  title: string
  body: string
  onOpen: () => void
  onDismiss: () => void
}

export function AlertBanner({ title, body, onOpen, onDismiss }: AlertBannerProps): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const insets = useSafeAreaInsets()
  const shown = useSpring(1, 0)
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])
  const place = wide ? { bottom: insets.bottom + space.lg } : { top: insets.top + space.xs }
  return (
    <Animated.View
      role="alert"
      testID="alert-banner"
      style={[styles.card, place, { transform: [{ translateY: between(shown, wide ? 24 : -24, 0) }] }]}
    >
      <Tappable feedback="row" onPress={onOpen} frameStyle={styles.grow} style={styles.open}>
        <Icon glyph={Bell} tone="accent" />
        <View style={styles.grow}>
          <Txt weight="medium" numberOfLines={2}>
            {title}
          </Txt>
          <Txt variant="secondary" tone="secondary" numberOfLines={2}>
            {body}
          </Txt>
        </View>
      </Tappable>
      <IconButton icon={X} label="Dismiss alert" onPress={onDismiss} />
    </Animated.View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  card: {
    position: 'absolute',
    zIndex: 10,
    ...(wide ? { right: space.lg, width: 380 } : { left: space.sm, right: space.sm }),
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  grow: { flex: 1 },
  open: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.sm, borderRadius: radius.control },
}))
