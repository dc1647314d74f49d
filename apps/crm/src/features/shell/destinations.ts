import { COUNT_CAP } from '@leadcrm/contract/leads'
import { usePathname } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import Building from 'lucide-react-native/icons/building-2'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Inbox from 'lucide-react-native/icons/inbox'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import { Platform } from 'react-native'
import { useCanAdminister, useUnreadCounts } from '@/api/account-queries'
import type { Glyph } from '@/components/ui/Icon'
import type { TappableProps } from '@/components/ui/Tappable'
import { useRungCount } from '@/features/reminders/agenda'

export interface Destination {
  path: '/leads' | '/reminders' | '/reports' | '/inbox' | '/account' | '/settings'
  label: string
  icon: Glyph
  /** `says` follows the count for screen readers, and an `urgent` count is red. */
  badge?: { count: string; says: string; urgent: boolean }
  current: boolean
}

function badge(count: number | undefined, says: string, urgent: boolean = false): Destination['badge'] {
  return count ? { count: count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`, says, urgent } : undefined
}

/** The places in the tab bar and the sidebar. Only the sidebar has room for Account. */
export function useDestinations(bar: 'tabs' | 'sidebar'): Destination[] {
  const unread = useUnreadCounts().data
  const rung = useRungCount()
  const address = usePathname()
  // In the tab bar, Account is a part of Settings.
  const pathname = bar === 'tabs' && address === '/account' ? '/settings' : address
  const withAccount = useCanAdminister() && bar === 'sidebar'

  const places: Omit<Destination, 'current'>[] = [
    { path: '/leads', label: 'Leads', icon: Users, badge: badge(unread?.leads, 'unread') },
    { path: '/reminders', label: 'Reminders', icon: Bell, badge: badge(rung, 'due', true) },
    { path: '/reports', label: 'Reports', icon: ChartLine },
    { path: '/inbox', label: 'Inbox', icon: Inbox, badge: badge(unread?.events, 'unread') },
    { path: '/account', label: 'Account', icon: Building },
    { path: '/settings', label: 'Settings', icon: Settings },
  ]
  return places
    .filter(({ path }) => path !== '/account' || withAccount)
    .map((place) => ({ ...place, current: pathname.startsWith(place.path) }))
}

/** What makes a `Tappable` the link to a destination. */
export function linkTo({ path, label, badge, current }: Destination): TappableProps {
  return {
    href: path,
    'aria-label': badge ? `${label}, ${badge.count} ${badge.says}` : label,
    ...(Platform.OS === 'web' ? { 'aria-current': current ? 'page' : undefined } : { 'aria-selected': current }),
  }
}
