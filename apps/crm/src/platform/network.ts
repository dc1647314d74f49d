import NetInfo from '@react-native-community/netinfo'
import { BACKEND_URL } from './backend'
import type { Unsubscribe } from './listeners'

// Left alone, NetInfo polls a Google address. The app asks our /health itself, and only when in doubt.
NetInfo.configure({ reachabilityUrl: `${BACKEND_URL}/health`, reachabilityShouldRun: () => false })

/** Reports whether the device has a network, now and on every change. */
export function watchNetwork(listener: (connected: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}
