import type { Push, PushPlatform } from '@leadcrm/contract/pushes'
import type { Unsubscribe } from './listeners'

/** `unasked` also covers a refusal after which the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'unasked' | 'denied' | 'unsupported'

/** What a notification carries for its tap. A summary of several leads carries nothing. */
export type NotificationData = Partial<Pick<Push, 'push_id' | 'lead_id' | 'type' | 'task_id' | 'remind_at'>>

export interface SystemNotice {
  /** A notice replaces an earlier one with the same key. */
  key: string
  title: string
  body: string
  silent: boolean
  /** Android's channel. */
  channel: string
  data: NotificationData
}

export interface NotificationTap extends NotificationData {
  /** The action button that was pressed, or null for the notification itself. */
  action: string | null
}

export interface PushAddress {
  token: string
  platform: PushPlatform
}

export interface DeviceNotifications {
  readPermission: () => Promise<NotificationPermission>
  askPermission: () => Promise<NotificationPermission>
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => void) | null
  /** False if the system could not show it. */
  show: (notice: SystemNotice) => Promise<boolean>
  /** Removes the notice with this key, if it is shown. */
  dismiss: (key: string) => Promise<void>
  /** Removes what is shown, and forgets a tap that nobody has handled. */
  clear: () => Promise<void>
  /** Null where Apple's or Google's push service cannot reach this app. */
  nativeAddress: () => Promise<PushAddress | null>
  /** Pushes that came through the relay while the app was running. */
  onRelayed: (listener: (push: Push) => void) => Unsubscribe
  /** Also reports a tap from before the call, such as the one that started the app. */
  onTap: (listener: (tap: NotificationTap) => void) => Unsubscribe
}
