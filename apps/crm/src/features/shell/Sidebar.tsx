import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useMe } from '@/api/account-queries'
import { useOffline } from '@/api/connection'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { type Destination, linkTo, useDestinations } from './destinations'

export function Sidebar(): ReactNode {
  const styles = useStyles()
  const offline = useOffline()
  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={styles.account}>
        <Txt weight="semibold" numberOfLines={2}>
          {useMe().data?.account.name}
        </Txt>
      </View>
      <ScrollView>
        {useDestinations('sidebar').map((destination) => (
          <Place key={destination.path} destination={destination} />
        ))}
      </ScrollView>
      <View style={styles.connection}>
        <View style={[styles.dot, offline && styles.dotOffline]} />
        <Txt variant="secondary" tone="secondary">
          {offline ? 'Offline' : 'Live'}
        </Txt>
      </View>
    </View>
  )
}

function Place({ destination }: { destination: Destination }): ReactNode {
  const styles = useStyles()
  const { label, icon, badge, current } = destination
  const tone = current ? 'text' : 'secondary'
  return (
    <Tappable
      {...linkTo(destination)}
      feedback={current ? 'none' : 'row'}
      style={[styles.place, current && styles.current]}
    >
      <Icon glyph={icon} size={17} tone={tone} />
      <Txt tone={tone} weight={current ? 'medium' : 'regular'} style={styles.label}>
        {label}
      </Txt>
      {badge && (
        <Txt variant="caption" weight="medium" tone={badge.urgent ? 'danger' : 'secondary'} tabular>
          {badge.count}
        </Txt>
      )}
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  sidebar: { width: size.sidebar, paddingHorizontal: space.sm },
  account: { minHeight: 60, justifyContent: 'center', paddingHorizontal: 10 },
  place: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.fill },
  label: { flex: 1 },
  connection: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full, backgroundColor: colors.success },
  dotOffline: { backgroundColor: colors.warning },
}))
