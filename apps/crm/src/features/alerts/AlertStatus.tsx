import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ComponentProps, ReactNode } from 'react'
import { Platform } from 'react-native'
import { useMe } from '@/api/account-queries'
import { Banner } from '@/components/ui/Banner'
import { askNotificationPermission, useNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import type { NotificationPermission } from '@/platform/notifications.types'
import { useRelayReach } from './registration'

type Status = ComponentProps<typeof Banner>

const BANNERS_ONLY = 'You see alerts only while the app is on screen.'

function withoutPermission(permission: Exclude<NotificationPermission, 'granted'>): Omit<Status, 'icon'> {
  if (permission === 'unsupported') {
    return {
      title: 'This browser cannot show notifications here',
      message: `${BANNERS_ONLY} Notifications need an https address and a browser that offers them.`,
    }
  }
  if (permission === 'unasked') {
    const action = { label: 'Allow', onPress: askNotificationPermission }
    return { title: 'Notifications are not allowed yet', message: BANNERS_ONLY, action }
  }
  const title = 'Notification permission was refused'
  const { openSettings } = notifications
  if (openSettings) return { title, message: BANNERS_ONLY, action: { label: 'Open settings', onPress: openSettings } }
  return { title, message: `${BANNERS_ONLY} To allow notifications, click the icon beside the address.` }
}

function withPermission(hasRelay: boolean, reached: boolean | null): Status {
  if (Platform.OS === 'web') {
    const message = 'Keep it open, in any tab or window. Whatever you miss is shown when you come back.'
    return { icon: Bell, title: 'Alerts arrive only while the app is open', message }
  }
  if (reached) {
    const message = 'They come through your chat service’s push relay.'
    return { icon: BellRing, tone: 'success', title: 'Alerts arrive even when the app is closed', message }
  }
  if (hasRelay && reached === null) return { icon: Bell, title: 'Waiting for the server to confirm this phone' }
  const why = hasRelay ? 'This phone could not register for pushes.' : 'Your chat service has set up no push relay.'
  const message = `${why} Whatever you miss is shown when you come back.`
  return { icon: Bell, title: 'Alerts arrive only while the app is open', message }
}

/** The true state of alerts on this device. */
export function AlertStatus(): ReactNode {
  const { permission } = useNotificationPermission()
  const { reached } = useRelayReach()
  const hasRelay = useMe().data?.push_relay ?? false
  if (!permission) return null
  if (permission !== 'granted') return <Banner icon={BellOff} tone="warning" {...withoutPermission(permission)} />
  return <Banner {...withPermission(hasRelay, reached)} />
}
