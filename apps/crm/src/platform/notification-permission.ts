import { create } from 'zustand'
import { onAttentionChange } from './attention'
import type { Unsubscribe } from './listeners'
import { notifications } from './notifications'
import type { NotificationPermission } from './notifications.types'

/** Null until first read. Outside React, use `getState` and `subscribe`. */
export const useNotificationPermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}))

function remember(permission: NotificationPermission): NotificationPermission {
  if (permission !== useNotificationPermission.getState().permission) useNotificationPermission.setState({ permission })
  return permission
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  return remember(await notifications.readPermission())
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  return remember(await notifications.askPermission())
}

/** The permission is changed in the system's settings, so it is read again whenever the user comes back. */
export function watchNotificationPermission(): Unsubscribe {
  void readNotificationPermission()
  return onAttentionChange((attended) => attended && void readNotificationPermission())
}
