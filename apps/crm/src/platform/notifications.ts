import { CHANNELS, push as pushSchema } from '@leadcrm/contract/pushes'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { DeviceNotifications, NotificationPermission } from './notifications.types'

const tapData = pushSchema.pick({ push_id: true, lead_id: true, type: true, task_id: true, remind_at: true }).partial()

function isRelayed({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push'
}

// Asked only while the app is on screen, where a relayed push becomes the app's own banner.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const show = !isRelayed(notification)
    return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false }
  },
})

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, LOW } = Notifications.AndroidImportance
  await Notifications.setNotificationChannelAsync(CHANNELS.leads, { name: 'Leads', importance: HIGH })
  await Notifications.setNotificationChannelAsync(CHANNELS.quiet, { name: 'Repeated lead updates', importance: LOW })
  await Notifications.setNotificationChannelAsync(CHANNELS.reminders, { name: 'Reminders', importance: HIGH })
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'denied'
}

export const notifications: DeviceNotifications = {
  async readPermission() {
    await createChannels()
    return permissionOf(await Notifications.getPermissionsAsync())
  },

  async askPermission() {
    await createChannels()
    return permissionOf(await Notifications.requestPermissionsAsync())
  },

  openSettings: () => void Linking.openSettings(),

  show: ({ key, title, body, silent, channel, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, data, sound: !silent, interruptionLevel: silent ? 'passive' : 'active' },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    }).then(
      () => true,
      () => false,
    ),

  dismiss: (key) => Notifications.dismissNotificationAsync(key),

  async clear() {
    Notifications.clearLastNotificationResponse()
    await Notifications.dismissAllNotificationsAsync()
  },

  // Fails in Expo Go on Android, and in a build without the deployer's push keys.
  nativeAddress: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => ({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
      () => null,
    ),

  onRelayed(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { title, body, data } = notification.request.content
      const push = pushSchema.safeParse({ silent: false, ...data, title: title ?? '', body: body ?? '' })
      if (isRelayed(notification) && push.success) listener(push.data)
    })
    return () => subscription.remove()
  },

  onTap(listener) {
    let last: string | undefined
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      const { actionIdentifier, notification } = response
      // The tap that started the app can be reported both ways.
      const identity = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`
      Notifications.clearLastNotificationResponse()
      if (identity === last) return
      last = identity
      const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier
      listener({ ...tapData.safeParse(notification.request.content.data).data, action })
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle)
    handle(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
