import { focusManager, onlineManager } from '@tanstack/react-query'
import { create } from 'zustand'
import { isForeground, onForegroundChange } from '@/platform/foreground'
import { allOf, createListeners, type Unsubscribe } from '@/platform/listeners'
import { watchNetwork } from '@/platform/network'
import { getHealth } from './generated'
import { onServerTrouble } from './transport'

const SOCKET_GRACE_MS = 2000
const HEALTH_RETRY_MS = 3000

const useConnection = create(() => ({ network: true, healthy: true, socketLost: false }))

/** For the banner: there is no network, or the socket has been down for two seconds on screen. */
export function useOffline(): boolean {
  return useConnection(({ network, healthy, socketLost }) => !network || !healthy || socketLost)
}

/** A socket that is merely reconnecting, as after a phone call, blocks nothing. */
export function useCanSave(): boolean {
  return useConnection(({ network, healthy }) => network && healthy)
}

const regained = createListeners()

/** The network or the server is back. */
export const onReachable = regained.add

let socketDown = false
let graceTimer: ReturnType<typeof setTimeout> | undefined
let healthTimer: ReturnType<typeof setTimeout> | undefined
let checking = false
let watching = false

/** Asked only when in doubt, and then until the server answers. */
async function checkHealth(): Promise<void> {
  if (!watching || checking || !useConnection.getState().network || !isForeground()) return
  checking = true
  clearTimeout(healthTimer)
  const healthy = await getHealth().then(
    () => true,
    () => false,
  )
  checking = false
  const wasHealthy = useConnection.getState().healthy
  useConnection.setState({ healthy })
  if (!healthy) healthTimer = setTimeout(checkHealth, HEALTH_RETRY_MS)
  else if (!wasHealthy) regained.notify()
}

function restartGrace(): void {
  clearTimeout(graceTimer)
  useConnection.setState({ socketLost: false })
  if (!socketDown || !isForeground()) return
  graceTimer = setTimeout(() => {
    useConnection.setState({ socketLost: true })
    void checkHealth()
  }, SOCKET_GRACE_MS)
}

export function reportSocketDown(down: boolean): void {
  if (down === socketDown) return
  socketDown = down
  restartGrace()
  if (!useConnection.getState().healthy) void checkHealth()
}

function setNetwork(network: boolean): void {
  if (network === useConnection.getState().network) return
  // What /health said on the last network no longer counts.
  useConnection.setState({ network, healthy: true })
  onlineManager.setOnline(network)
  if (network) regained.notify()
}

function setForeground(foreground: boolean): void {
  focusManager.setFocused(foreground)
  restartGrace()
  if (!useConnection.getState().healthy) void checkHealth()
}

export function watchConnection(): Unsubscribe {
  watching = true
  return allOf(watchNetwork(setNetwork), onForegroundChange(setForeground), onServerTrouble(checkHealth), () => {
    watching = false
  })
}
