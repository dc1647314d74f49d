import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { isForeground, onForegroundChange } from '@/platform/foreground'

/** Whether a person can be looking at this screen: it is the top one, in an app or browser tab that is in front. */
export function useSeen(): boolean {
  const focused = useIsFocused()
  return useSyncExternalStore(onForegroundChange, isForeground) && focused
}
