import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { type Destination, linkTo, useDestinations } from './destinations'

/** Five labels share one line, so they follow the system's text size only this far. */
const MAX_TEXT_SCALE = 1.2

export function TabBar(): ReactNode {
  const styles = useStyles()
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      {useDestinations('tabs').map((destination) => (
        <Tab key={destination.path} destination={destination} />
      ))}
    </View>
  )
}

function Tab({ destination }: { destination: Destination }): ReactNode {
  const styles = useStyles()
  const { label, icon, badge, current } = destination
  const tone = current ? 'text' : 'secondary'
  return (
    <Tappable {...linkTo(destination)} frameStyle={styles.frame} style={styles.tab}>
      <Icon glyph={icon} size={22} tone={tone} />
      <Txt
        variant="badge"
        tone={tone}
        weight={current ? 'semibold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Txt>
      {badge && (
        <View style={[styles.badge, badge.urgent && styles.urgent]}>
          <Txt variant="badge" tone="inverse" tabular numberOfLines={1} maxFontSizeMultiplier={1}>
            {badge.count}
          </Txt>
        </View>
      )}
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.bar },
  frame: { flex: 1 },
  tab: { alignItems: 'center', gap: 3, paddingVertical: space.sm },
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    marginLeft: 2,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.bar,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  urgent: { backgroundColor: colors.danger },
}))
