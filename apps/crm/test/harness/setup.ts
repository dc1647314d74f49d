import 'react-native-gesture-handler/jestSetup'
import { randomUUID } from 'node:crypto'
import { BackgroundTask, TaskManager } from '../fakes/background'
import { NetInfo, phoneFetch, PhoneWebSocket } from '../fakes/network'
import { Notifications } from '../fakes/notifications'
import { AsyncStorage, SecureStore } from '../fakes/storage'
import { AppState, IntentLauncher, Linking } from '../fakes/system'
import { wipePhone } from './phone'
import { API } from './stage'
import { trackTimers } from './timers'

// Each launch loads every module afresh. These fakes are the phone itself, so they stay.
const asDefault = (fake: object) => () => ({ __esModule: true, default: fake })
jest.doMock('@react-native-async-storage/async-storage', asDefault(AsyncStorage))
jest.doMock('@react-native-community/netinfo', asDefault(NetInfo))
jest.doMock('react-native/Libraries/AppState/AppState', asDefault(AppState))
jest.doMock('react-native/Libraries/Linking/Linking', asDefault(Linking))
jest.doMock('expo/src/winter/fetch', () => ({ fetch: phoneFetch }))
jest.doMock('expo-secure-store', () => SecureStore)
jest.doMock('expo-notifications', () => Notifications)
jest.doMock('expo-background-task', () => BackgroundTask)
jest.doMock('expo-task-manager', () => TaskManager)
jest.doMock('expo-intent-launcher', () => IntentLauncher)
jest.doMock('expo-crypto', () => ({ randomUUID }))
jest.doMock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  ...asDefault({
    expoConfig: { scheme: 'leadcrm', android: { package: 'app.leadcrm' }, extra: { backendUrl: API } },
  })(),
}))
jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.doMock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.doMock('react-native-reanimated', () => require('react-native-reanimated/mock'))
// Android's dialogs. A test answers one with the helpers in `@react-native-community/datetimepicker/jest`.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  const native = { open: () => new Promise(() => undefined), dismiss: async () => true }
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, asDefault(native))
}

// Nothing is laid out here, so lists are told that they have a screen's worth of room.
const MEASURE = '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
jest.doMock(MEASURE, () => ({
  ...jest.requireActual(MEASURE),
  measureParentSize: box(844),
  measureFirstChildLayout: box(844),
  measureItemLayout: box(80),
}))

trackTimers()
Object.assign(globalThis, { fetch: phoneFetch, WebSocket: PhoneWebSocket })

afterEach(wipePhone)
