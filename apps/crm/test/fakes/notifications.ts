import { randomUUID } from 'node:crypto'
import { nativeEvent } from './emitter'
import { AppState } from './system'

interface Request {
  identifier: string
  content: { title?: string; body?: string; data?: any; sound?: boolean | string }
  trigger: any
}
export interface Shown {
  date: number
  request: Request
}
interface Response {
  actionIdentifier: string
  notification: Shown
}

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT'
const isAndroid = () => require('react-native').Platform.OS === 'android'
const received = nativeEvent<Shown>()
const responded = nativeEvent<Response>()

function factoryState() {
  return {
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user will answer to the system's prompt. */
    answer: 'granted' as 'granted' | 'denied',
    deviceToken: `device-${randomUUID()}`,
    /** False in Expo Go, and in a build without the deployer's keys. */
    hasPushKeys: true,
    channels: new Set<string>(),
    /** The notification centre, by identifier. */
    tray: new Map<string, Shown>(),
    /** Everything ever put in the tray, replaced ones included. */
    history: [] as Shown[],
    /** Waiting for their time, by identifier. */
    scheduled: new Map<string, Request>(),
    lastResponse: null as Response | null,
    handler: null as { handleNotification: (shown: Shown) => Promise<{ shouldShowBanner: boolean }> } | null,
  }
}

/** The system's side of expo-notifications. */
export const centre = {
  ...factoryState(),
  reset: () => void Object.assign(centre, factoryState()),

  /** An app on screen is told, and decides; otherwise the system shows it unasked. */
  async present(request: Request) {
    const shown = { date: Date.now(), request }
    if (AppState.currentState !== 'background' && centre.handler) {
      received.emit(shown)
      if (!(await centre.handler.handleNotification(shown)).shouldShowBanner) return
    }
    if (centre.permission !== 'granted') return
    centre.tray.set(request.identifier, shown)
    centre.history.push(shown)
  },

  /** Plays Apple's or Google's part, with a notification as the relay received it. */
  deliverRelayed({ title, message, data }: { title: string; message: string; data: { body: unknown } }) {
    const content = { title, body: message, data: data.body }
    return centre.present({ identifier: randomUUID(), content, trigger: { type: 'push' } })
  },

  tap(shown: Shown, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    centre.tray.delete(shown.request.identifier)
    centre.lastResponse = { actionIdentifier, notification: shown }
    responded.emit(centre.lastResponse)
  },
}

async function getPermissionsAsync() {
  const status = centre.permission
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' }
}

export const Notifications = {
  DEFAULT_ACTION_IDENTIFIER,
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    const canPrompt = !isAndroid() || centre.channels.size > 0
    if (centre.permission === 'undetermined' && canPrompt) centre.permission = centre.answer
    return getPermissionsAsync()
  },
  setNotificationChannelAsync: async (id: string) => void centre.channels.add(id),
  setNotificationHandler: (handler: typeof centre.handler) => void (centre.handler = handler),
  async getDevicePushTokenAsync() {
    if (!centre.hasPushKeys) throw new Error('Push is not configured')
    return { data: centre.deviceToken }
  },
  async scheduleNotificationAsync(request: Request) {
    const { identifier, trigger } = request
    if (trigger?.channelId && isAndroid() && !centre.channels.has(trigger.channelId)) throw new Error('No such channel')
    if (trigger?.type) centre.scheduled.set(identifier, request)
    else await centre.present(request)
    return identifier
  },
  dismissAllNotificationsAsync: async () => centre.tray.clear(),
  addNotificationReceivedListener: received.listen,
  addNotificationResponseReceivedListener: responded.listen,
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
}
