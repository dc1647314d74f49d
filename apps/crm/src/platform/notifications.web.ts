import type { DeviceNotifications, NotificationPermission, NotificationTap } from './notifications.types'

const shown = new Map<string, Notification>()
let tapListener: ((tap: NotificationTap) => void) | undefined
/** A click while the session was expired waits for the next sign-in. */
let waitingTap: NotificationTap | undefined

async function readPermission(): Promise<NotificationPermission> {
  // Browsers keep notifications from plain-http pages, and Safari on iOS from all but installed ones.
  if (!window.isSecureContext || !('Notification' in window)) return 'unsupported'
  return Notification.permission === 'default' ? 'unasked' : Notification.permission
}

function report(tap: NotificationTap): void {
  waitingTap = tapListener ? undefined : tap
  tapListener?.(tap)
}

export const notifications: DeviceNotifications = {
  readPermission,

  async askPermission() {
    if ((await readPermission()) === 'unasked') await Notification.requestPermission()
    return readPermission()
  },

  openSettings: null,

  async show({ key, title, body, silent, data }) {
    try {
      // Without `renotify`, a replacement makes no sound even when one is due.
      const options = { body, silent, tag: key, renotify: !silent }
      const notification = new Notification(title, options)
      notification.onclose = () => shown.get(key) === notification && shown.delete(key)
      notification.onclick = () => {
        window.focus()
        notification.close()
        report({ ...data, action: null })
      }
      shown.set(key, notification)
      return true
    } catch {
      // Chrome on Android grants the permission, and then lets only a service worker use it.
      return false
    }
  },

  dismiss: async (key) => shown.get(key)?.close(),

  async clear() {
    waitingTap = undefined
    shown.forEach((notification) => notification.close())
    shown.clear()
  },

  nativeAddress: async () => null,

  onRelayed: () => () => undefined,

  onTap(listener) {
    tapListener = listener
    if (waitingTap) report(waitingTap)
    return () => (tapListener = undefined)
  },
}
