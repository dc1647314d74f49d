import { CHANNELS, channelOf, type Push, type PushType, replacementKey } from '@leadcrm/contract/pushes'
import { type Href, router } from 'expo-router'
import { create } from 'zustand'
import { clearLeadFilter } from '@/features/leads/list/list-filter'
import { hasAttention } from '@/platform/attention'
import { allOf, type Unsubscribe } from '@/platform/listeners'
import { readNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import type { NotificationTap, SystemNotice } from '@/platform/notifications.types'
import { updateShownPushes } from '@/platform/shown-pushes'
import { HAS_TABS } from '@/platform/tabs'
import type { PushGateway } from './push-gateway'
import { latestOf, summarize } from './summary'

const REMEMBERED_PUSHES = 2000
const MOST_NOTICES_AT_ONCE = 3
const UNATTENDED_TAB_WAIT_MS = 400

interface PushHandler {
  /** Called once for each push, on one tab only, in place of the banner or notification. */
  show?: (push: Push) => void
  /** Called for a tap, in place of opening the lead; for a feature's own local notifications of this `type` too. */
  open?: (tap: NotificationTap) => void
}

const handlers = new Map<PushType, PushHandler>()

/** Gives one type of push to a feature. Call it at module level, so that it precedes the tap that starts the app. */
export function takeOverPushes(type: PushType, handler: PushHandler): void {
  handlers.set(type, handler)
}

/** The pushes that the banner is showing. */
export const useBanner = create<{ pushes: Push[] }>(() => ({ pushes: [] }))

export function dismissBanner(leadId?: string): void {
  const { pushes } = useBanner.getState()
  const left = leadId ? pushes.filter((push) => push.lead_id !== leadId) : []
  if (left.length < pushes.length) useBanner.setState({ pushes: left })
}

/** The ids that no tab or earlier run has claimed. */
export async function claim(ids: string[]): Promise<string[]> {
  let fresh = ids
  await updateShownPushes((shown) => {
    const known = new Set(shown)
    fresh = ids.filter((id) => !known.has(id))
    return [...shown, ...fresh].slice(-REMEMBERED_PUSHES)
    // If storage fails, alerting twice is better than not at all.
  }).catch(() => undefined)
  return fresh
}

function noticesFor(pushes: Push[]): SystemNotice[] {
  if (pushes.length > MOST_NOTICES_AT_ONCE) {
    const { title, body } = summarize(pushes)
    return [{ key: 'summary', title, body, silent: false, channel: CHANNELS.leads, data: {} }]
  }
  return pushes.map((push) => {
    const { title, body, silent, ...data } = push
    return { key: replacementKey(push), title, body, silent, channel: channelOf(push), data }
  })
}

/** False if the system would not show them. */
async function notifySystem(pushes: Push[]): Promise<boolean> {
  if ((await readNotificationPermission()) !== 'granted') return false
  return (await Promise.all(noticesFor(latestOf(pushes)).map(notifications.show))).every(Boolean)
}

async function deliver(received: Push[], running: AbortSignal): Promise<void> {
  if (received.length === 0) return
  // The tab that the user is looking at gets there first.
  if (HAS_TABS && !hasAttention()) await new Promise((resolve) => setTimeout(resolve, UNATTENDED_TAB_WAIT_MS))
  const fresh = await claim(received.map((push) => push.push_id))
  if (running.aborted) return
  const ours: Push[] = []
  for (const push of received.filter(({ push_id }) => fresh.includes(push_id))) {
    const show = handlers.get(push.type)?.show
    if (show) show(push)
    else ours.push(push)
  }
  if (ours.length === 0 || (!hasAttention() && (await notifySystem(ours)))) return
  useBanner.setState(({ pushes }) => ({ pushes: latestOf([...pushes, ...ours]) }))
}

export function openAlert(tap: NotificationTap): void {
  if (tap.push_id) void claim([tap.push_id])
  const open = tap.type && handlers.get(tap.type)?.open
  if (open) return open(tap)
  if (tap.lead_id) return router.navigate(`/leads/${encodeURIComponent(tap.lead_id)}` as Href)
  // An alert about several leads, which the list's filters might hide.
  clearLeadFilter()
  router.navigate('/leads')
}

/** Shows each of a gateway's pushes once, and follows its taps. */
export function startDelivery(gateway: PushGateway): Unsubscribe {
  const running = new AbortController()
  return allOf(
    gateway.onReceive((pushes) => void deliver(pushes, running.signal)),
    gateway.onTap(openAlert),
    () => running.abort(),
    () => dismissBanner(),
  )
}
