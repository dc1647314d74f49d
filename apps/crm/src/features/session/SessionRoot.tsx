import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'
import { onReachable, watchConnection } from '@/api/connection'
import { onAccessLost } from '@/api/credentials'
import { queryClient } from '@/api/query-client'
import { startRealtime } from '@/api/realtime'
import { keepSavingQueries } from '@/api/saved-queries'
import { onForegroundChange } from '@/platform/foreground'
import { allOf } from '@/platform/listeners'
import { watchNotificationPermission } from '@/platform/notification-permission'
import { reloadWhenChangedElsewhere } from '@/platform/tabs'
import { OWNER_KEY } from '@/platform/user-storage'
import { KEEPS_CACHE, loseAccess, restoreSession, settleSignOut, useSession } from './session'

/** Wraps the root layout: restores the session, and keeps the cache and the socket running for it. */
export function SessionRoot({ children }: { children: ReactNode }): ReactNode {
  const status = useSession((session) => session.status)
  const userId = useSession((session) => (session.status === 'signed_in' ? session.userId : null))

  useEffect(() => {
    const stop = allOf(
      watchConnection(),
      watchNotificationPermission(),
      onAccessLost(loseAccess),
      reloadWhenChangedElsewhere(OWNER_KEY),
    )
    void restoreSession()
    return stop
  }, [])

  useEffect(() => {
    if (status !== 'signed_out') return
    settleSignOut()
    return allOf(onReachable(settleSignOut), onForegroundChange(settleSignOut))
  }, [status])

  useEffect(() => (userId ? startRealtime() : undefined), [userId])
  useEffect(() => (userId && KEEPS_CACHE ? keepSavingQueries() : undefined), [userId])

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
