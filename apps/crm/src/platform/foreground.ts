import { AppState } from 'react-native'
import type { Unsubscribe } from './listeners'

/** iOS's `inactive` (a system prompt or the app switcher lies on top) still counts as on screen. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background'
}

export function onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe {
  let last = isForeground()
  const subscription = AppState.addEventListener('change', (state) => {
    if (last === (state !== 'background')) return
    last = !last
    listener(last)
  })
  return () => subscription.remove()
}
