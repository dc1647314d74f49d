import { nativeEvent } from './emitter'

type State = 'active' | 'inactive' | 'background'

const change = nativeEvent<State>()

export const AppState = {
  currentState: 'active' as State,
  addEventListener: (name: string, listener: (state: State) => void) =>
    name === 'change' ? change.listen(listener) : { remove() {} },
}

export function setAppState(state: State) {
  AppState.currentState = state
  change.emit(state)
}

/** What the app has handed to other apps: URLs, and `settings` for the system's settings. */
export const opened: string[] = []

export const Linking = {
  openURL: async (url: string) => void opened.push(url),
  openSettings: async () => void opened.push('settings'),
  canOpenURL: async () => true,
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
}

export const IntentLauncher = {
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: async (action: string, { data }: { data: string }) => void opened.push(`${action} ${data}`),
}
