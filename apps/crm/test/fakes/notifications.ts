import { randomUUID } from 'node:crypto'
import { nativeEvent } from './emitter'
import { AppState } from './system'

interface Request {
  identifier: string
  content: { title?: string; body?: string; data?: any; sound?: boolean | string; categoryIdentifier?: string }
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
const MOST_PENDING = { ios: 64, android: 500 }
const timeOf = ({ trigger }: Request) => Number(trigger.date)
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
    categories: new Map<string, { identifier: string; buttonTitle: string; options?: object }[]>(),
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

  /** Soonest first. */
  waiting: () => [...centre.scheduled.values()].sort((a, b) => timeOf(a) - timeOf(b)),

  /** Rings what the phone's clock has reached, whether or not the app is running. */
  async ringDue() {
    for (const request of centre.waiting().filter((each) => timeOf(each) <= Date.now())) {
      centre.scheduled.delete(request.identifier)
      await centre.present(request)
    }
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

/** Android ignores a past time and refuses one alarm too many. iOS refuses a past time, and silently keeps the soonest. */
function schedule(request: Request) {
  const { identifier } = request
  if (timeOf(request) <= Date.now()) {
    if (!isAndroid()) throw new Error('time interval must be greater than 0')
    return void centre.scheduled.delete(identifier)
  }
  if (isAndroid() && !centre.scheduled.has(identifier) && centre.scheduled.size >= MOST_PENDING.android) {
    throw new Error('Maximum limit of concurrent alarms 500 reached')
  }
  centre.scheduled.set(identifier, request)
  if (!isAndroid())
    for (const late of centre.waiting().slice(MOST_PENDING.ios)) centre.scheduled.delete(late.identifier)
}

async function getPermissionsAsync() {
  const status = centre.permission
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' }
}

export const Notifications = {
  DEFAULT_ACTION_IDENTIFIER,
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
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
    if (trigger?.type) schedule(request)
    else await centre.present(request)
    return identifier
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => void centre.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
  setNotificationCategoryAsync: async (id: string, actions: any[]) => void centre.categories.set(id, actions),
  getPresentedNotificationsAsync: async () => [...centre.tray.values()],
  dismissNotificationAsync: async (id: string) => void centre.tray.delete(id),
  dismissAllNotificationsAsync: async () => centre.tray.clear(),
  addNotificationReceivedListener: received.listen,
  addNotificationResponseReceivedListener: responded.listen,
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
}
