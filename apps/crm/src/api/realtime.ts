import type { LeadEvent } from '@leadcrm/contract/events'
import type { Push } from '@leadcrm/contract/pushes'
import type { ServerEvents, SyncNotice } from '@leadcrm/contract/realtime'
import { Platform } from 'react-native'
import { io, type Socket } from 'socket.io-client'
import { BACKEND_URL } from '@/platform/backend'
import { onForegroundChange } from '@/platform/foreground'
import { allOf, createListeners, type Unsubscribe } from '@/platform/listeners'
import { onReachable, reportSocketDown } from './connection'
import { withAccessToken } from './credentials'
import { ApiProblem } from './problem'
import { queryClient } from './query-client'
import { keys } from './query-keys'
import { changedByEvent, changedBySync, everything, markStale } from './staleness'

const REMEMBERED_EVENTS = 1000
const FIRST_RETRY_MS = 250
const LONGEST_RETRY_MS = 10_000

const leadEvents = createListeners<LeadEvent>()
const syncNotices = createListeners<SyncNotice>()
const pushes = createListeners<Push>()
const connections = createListeners()

// Queries refresh by themselves; these are for whatever else a feature does. Each returns its unsubscribe.
export const onLeadEvent = leadEvents.add
export const onSync = syncNotices.add
export const onPush = pushes.add
/** The first connection and every later one. Anything may have happened before it. */
export const onConnect = connections.add

function listen(socket: Socket<ServerEvents>): void {
  const seen = new Set<string>()
  socket.on('lead:event', (event) => {
    if (seen.has(event.id)) return
    seen.add(event.id)
    if (seen.size > REMEMBERED_EVENTS) seen.delete(seen.values().next().value!)
    markStale(changedByEvent(event))
    leadEvents.notify(event)
  })
  socket.on('sync', (notice) => {
    if (notice.kind === 'lead_deleted' && notice.lead_id) {
      void queryClient.resetQueries({ queryKey: keys.lead(notice.lead_id) })
    }
    markStale(changedBySync(notice))
    syncNotices.notify(notice)
  })
  socket.on('push', pushes.notify)
}

function refusal({ message }: Error): ApiProblem {
  if (message === 'unauthorized') return new ApiProblem(401, { code: message, message })
  if (message === 'no_membership') return new ApiProblem(403, { code: message, message })
  return new ApiProblem(0, { code: 'network', message })
}

/** One attempt to connect, which fails as a request would. */
function handshake(socket: Socket<ServerEvents>, token: string): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.off('connect').off('connect_error')
    socket.once('connect', resolve).once('connect_error', (error) => reject(refusal(error)))
    socket.auth = { token }
    socket.connect()
  })
}

/** Keeps a socket open for the signed-in user until the returned function is called. */
export function startRealtime(): Unsubscribe {
  const socket: Socket<ServerEvents> = io(new URL(BACKEND_URL).origin, {
    autoConnect: false,
    forceNew: true,
    // The library gives up when the server drops or refuses it, as happens whenever a token expires.
    reconnection: false,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: 10_000,
  })
  let attempt = 0
  let failures = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function hangUp(): void {
    attempt += 1
    clearTimeout(retryTimer)
    socket.disconnect()
  }

  function retryLater(): void {
    clearTimeout(retryTimer)
    reportSocketDown(true)
    const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS)
    retryTimer = setTimeout(connect, wait * (0.5 + Math.random() / 2))
  }

  async function connect(): Promise<void> {
    hangUp()
    reportSocketDown(true)
    const own = attempt
    try {
      await withAccessToken(async (token) => (own === attempt ? handshake(socket, token) : undefined))
    } catch {
      if (own === attempt) retryLater()
      return
    }
    if (own !== attempt) return
    failures = 0
    reportSocketDown(false)
    markStale([everything])
    connections.notify()
  }

  listen(socket)
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && retryLater())
  void connect()

  return allOf(
    onReachable(connect),
    onForegroundChange((foreground) => {
      // A phone that slept may hold a dead socket that still looks open.
      if (foreground && (Platform.OS !== 'web' || !socket.connected)) void connect()
    }),
    hangUp,
    () => reportSocketDown(false),
  )
}
