import type RealWebSocket from 'ws'
import { nativeEvent } from './emitter'

export const real: { fetch: typeof fetch; WebSocket: typeof RealWebSocket } = (globalThis as any).realNetwork

const change = nativeEvent<{ isConnected: boolean }>()
const sockets = new Set<RealWebSocket>()

export const network = {
  connected: true,
  /** Counts the app's runs. An answer to a run that was killed reaches nobody. */
  run: 0,
  /** False while the system keeps a suspended app from opening sockets. */
  socketsAllowed: true,
  /** Every answered request, as `POST /auth/refresh 200`. */
  log: [] as string[],

  setConnected(connected: boolean) {
    network.connected = connected
    if (!connected) network.cutSockets()
    change.emit({ isConnected: connected })
  },
  /** With no closing handshake, as when a phone suspends an app. */
  cutSockets() {
    sockets.forEach((socket) => socket.terminate())
    sockets.clear()
  },
}

export const NetInfo = {
  configure() {},
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    listener({ isConnected: network.connected })
    return change.listen(listener).remove
  },
}

export async function phoneFetch(url: string, init?: RequestInit) {
  if (!network.connected) throw new TypeError('Network request failed')
  const { run } = network
  const response = await real.fetch(url, init)
  if (run !== network.run) return new Promise<never>(() => undefined)
  network.log.push(`${init?.method ?? 'GET'} ${new URL(url).pathname.replace('/api', '')} ${response.status}`)
  return response
}

export class PhoneWebSocket extends real.WebSocket {
  constructor(url: string) {
    super(url)
    this.on('error', () => undefined)
    sockets.add(this)
    if (!network.connected || !network.socketsAllowed) this.terminate()
  }
}
