import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import BellOff from 'lucide-react-native/icons/bell-off'
import { type ReactNode, useEffect, useState } from 'react'
import { Banner } from '@/components/ui/Banner'
import { showToast } from '@/components/ui/Toast'
import { exactAlarmDefault, openExactAlarmSettings } from '@/platform/exact-alarms'
import { askNotificationPermission, useNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import { userStorage } from '@/platform/user-storage'

const ONLY_IN_APP = 'Reminders show only inside the app, and make no sound.'
const VISITED = 'visited-alarm-settings'

/** Says what is lost without notifications, and how to allow them. */
export function PermissionNotice(): ReactNode {
  const { permission } = useNotificationPermission()
  if (permission === null || permission === 'granted') return null
  const { openSettings } = notifications
  const remedy = {
    unasked: { message: ONLY_IN_APP, action: { label: 'Allow', onPress: askNotificationPermission } },
    denied: openSettings
      ? { message: ONLY_IN_APP, action: { label: 'Open settings', onPress: openSettings } }
      : { message: `${ONLY_IN_APP} Click the icon beside the address, and allow notifications for this site.` },
    unsupported: { message: `${ONLY_IN_APP} Notifications need an https address and a browser that offers them.` },
  }[permission]
  return <Banner icon={BellOff} tone="warning" title="Notifications are off" {...remedy} />
}

/** Where Android starts out denying exact alarms, it shows until the page has been opened. `always` is for Settings. */
export function ExactAlarmNotice({ always }: { always?: boolean }): ReactNode {
  const allowed = useNotificationPermission(({ permission }) => permission === 'granted')
  const [visited, setVisited] = useState(true)
  useEffect(() => void userStorage.read<boolean>(VISITED).then((stored) => setVisited(Boolean(stored))), [])
  const atInstall = exactAlarmDefault()
  if (!allowed || (always ? atInstall === 'not_needed' : atInstall !== 'denied' || visited)) return null

  async function open(): Promise<void> {
    await openExactAlarmSettings()
    setVisited(true)
    await userStorage.write(VISITED, true)
  }

  return (
    <Banner
      icon={AlarmClock}
      title="Ring on the minute"
      message="Android can hold a reminder back by up to an hour unless “Alarms & reminders” is allowed."
      action={{
        label: 'Alarm settings',
        onPress: () => open().catch(() => showToast('Find “Alarms & reminders” in this app’s page in Settings')),
      }}
    />
  )
}
