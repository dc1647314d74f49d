import type { Push } from '@leadcrm/contract/pushes'
import { listMissedPushes } from '@/api/generated'
import { isPassing } from '@/api/problem'
import { onConnect, onPush } from '@/api/realtime'
import { isForeground } from '@/platform/foreground'
import { newId } from '@/platform/ids'
import { allOf, type Unsubscribe } from '@/platform/listeners'
import { readNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import type { NotificationTap, PushAddress } from '@/platform/notifications.types'

export interface PushGateway {
  /** Null if the user has not allowed notifications. */
  register: () => Promise<PushAddress | null>
  /** Pushes for the app to show. Those missed while disconnected come together; any may come more than once. */
  onReceive: (listener: (pushes: Push[]) => void) => Unsubscribe
  onTap: (listener: (tap: NotificationTap) => void) => Unsubscribe
}

const MISSED_RETRY_MS = 5000

/** Stands for this run of the app. No service delivers to it. */
export const LOCAL_ADDRESS: PushAddress = { token: `local-${newId()}`, platform: 'local' }

function onMissed(listener: (pushes: Push[]) => void): Unsubscribe {
  const listening = new AbortController()
  let retry: ReturnType<typeof setTimeout> | undefined
  async function catchUp(): Promise<void> {
    clearTimeout(retry)
    try {
      listener((await listMissedPushes({ signal: listening.signal })).items)
    } catch (error) {
      if (isPassing(error)) retry = setTimeout(catchUp, MISSED_RETRY_MS)
    }
  }
  return allOf(onConnect(catchUp), () => {
    listening.abort()
    clearTimeout(retry)
  })
}

/** Fed by the socket, so it works for as long as the app is running. */
export const localGateway: PushGateway = {
  register: async () => ((await readNotificationPermission()) === 'granted' ? LOCAL_ADDRESS : null),
  onReceive: (listener) =>
    allOf(
      onPush((push) => listener([push])),
      onMissed(listener),
    ),
  onTap: notifications.onTap,
}

/** The local gateway, plus the deployer's relay, which also reaches a closed phone app. */
export function createRelayGateway(): PushGateway {
  let relayed = false
  return {
    async register() {
      const local = await localGateway.register()
      const native = local && (await notifications.nativeAddress())
      relayed = native !== null
      return native ?? local
    },
    onReceive(listener) {
      function pass(pushes: Push[]): void {
        // Off screen, the system itself shows the relay's copy.
        if (!relayed || isForeground()) listener(pushes)
      }
      return allOf(
        localGateway.onReceive(pass),
        notifications.onRelayed((push) => pass([push])),
      )
    },
    onTap: notifications.onTap,
  }
}
