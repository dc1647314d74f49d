import { create } from 'zustand'
import { putPushToken } from '@/api/generated'
import { onConnect } from '@/api/realtime'
import { allOf, type Unsubscribe } from '@/platform/listeners'
import { useNotificationPermission } from '@/platform/notification-permission'
import { createQueue } from '@/platform/turns'
import { LOCAL_ADDRESS, type PushGateway } from './push-gateway'

/** Whether the server has an address at which its relay reaches this device. Null until it has answered. */
export const useRelayReach = create<{ reached: boolean | null }>(() => ({ reached: null }))

/** Tells the server this device's address. It can change at any time, so each connection checks it again. */
export function keepRegistered(gateway: PushGateway): Unsubscribe {
  const running = new AbortController()
  const inTurn = createQueue()
  let registered: string | undefined

  async function register(): Promise<void> {
    // With the permission gone, a native token left on the server would swallow pushes unseen.
    const address = (await gateway.register()) ?? LOCAL_ADDRESS
    if (address.token === registered) return
    await putPushToken({ body: address, signal: running.signal })
    registered = address.token
    useRelayReach.setState({ reached: address.platform !== 'local' })
  }

  function registerSoon(): void {
    // A failure is made good at the next connection.
    inTurn(register).catch(() => undefined)
  }

  registerSoon()
  return allOf(onConnect(registerSoon), useNotificationPermission.subscribe(registerSoon), () => {
    running.abort()
    useRelayReach.setState({ reached: null })
  })
}
