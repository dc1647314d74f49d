import type { Unsubscribe } from './listeners'

export function watchNetwork(listener: (connected: boolean) => void): Unsubscribe {
  const listening = new AbortController()
  for (const name of ['online', 'offline']) {
    window.addEventListener(name, () => listener(navigator.onLine), { signal: listening.signal })
  }
  listener(navigator.onLine)
  return () => listening.abort()
}
