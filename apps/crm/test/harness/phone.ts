/**
 * One phone with the real app on it: the real router, talking to the real server. The fakes in ../fakes keep the
 * phone's state from launch to launch, and each test starts with a wiped one.
 */
import type * as TestingLibrary from '@testing-library/react-native'
import { background } from '../fakes/background'
import { dropNativeListeners } from '../fakes/emitter'
import { network } from '../fakes/network'
import { centre } from '../fakes/notifications'
import { disk } from '../fakes/storage'
import { opened, setAppState } from '../fakes/system'
import { stopTimers } from './timers'

const PATIENCE_MS = 20_000

// These belong to the running app, and are replaced at each launch.
export let screen: typeof TestingLibrary.screen
export let fireEvent: typeof TestingLibrary.fireEvent
export let within: typeof TestingLibrary.within
export let waitFor: typeof TestingLibrary.waitFor
let library: typeof TestingLibrary | undefined

/** One of the running app's modules: `appModule<typeof import('@/api/generated')>('@/api/generated')`. */
export function appModule<Module>(name: string): Module {
  return require(name)
}

export function kill() {
  library?.cleanup()
  library = undefined
  dropNativeListeners()
  network.cutSockets()
  network.run += 1
  centre.handler = null
  background.defined.clear()
  stopTimers()
  jest.resetModules()
}

/** Starts the app, as after a restart if it has run before. */
export function launch(url = '/') {
  kill()
  returnToApp()
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
  const testing: typeof TestingLibrary = (library = require('@testing-library/react-native/pure'))
  expect.extend(require('@testing-library/react-native/matchers'))
  testing.configure({ asyncUtilTimeout: PATIENCE_MS })
  // What `renderRouter` does, without its fake timers.
  const context = require('expo-router/build/testing-library/mock-config').getMockContext('./app')
  testing.render(require('react').createElement(require('expo-router').ExpoRoot, { context, location: url }))
  // Answers come from a real server whenever they come, which no act() can wrap.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  ;({ screen, fireEvent, within, waitFor } = testing)
}

/** The system starts a killed app for its background tasks: the bundle loads, and no screen is drawn. */
export function runInBackground() {
  kill()
  leaveApp()
  jest.doMock('expo-router/entry', () => ({}))
  require('../../index')
  return Promise.all([...background.registered].map((name) => background.defined.get(name)!()))
}

/** The app is off screen but still running, as in its first seconds there. */
export function leaveApp() {
  setAppState('background')
}

/** The app is off screen, and the system has cut its socket. */
export function suspendApp() {
  leaveApp()
  network.socketsAllowed = false
  network.cutSockets()
}

export function returnToApp() {
  network.socketsAllowed = true
  setAppState('active')
}

export function wipePhone() {
  kill()
  disk.asyncStorage.clear()
  disk.keychain.clear()
  centre.reset()
  background.registered.clear()
  opened.length = 0
  network.log.length = 0
  network.connected = true
}

export function currentPath(): string {
  return require('expo-router/build/global-state/router-store').store.getRouteInfo().pathname
}

export async function press(name: string | RegExp, role = 'button') {
  // The last match is the one on top: a sheet's button, not the one under it.
  const target = (await screen.findAllByRole(role, { name, disabled: false })).at(-1)!
  fireEvent.press(target)
}

export async function type(label: string, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text)
}

export async function signIn({ email, password }: { email: string; password: string }) {
  await screen.findByText('Sign in to Lead CRM')
  const before = connections()
  await type('Email', email)
  await type('Password', password)
  await press('Sign in')
  await waitFor(() => expect(connections()).toBeGreaterThan(before))
}

/** How often the socket has connected: each time, the app asks what it missed. */
export function connections() {
  return network.log.filter((line) => line.includes('missed')).length
}

/** A list's rows as they are drawn. The list reuses its cells, so their order in the tree says nothing. */
export function rowsFromTop(testID: string) {
  const topOf = (node: any): number =>
    node ? (require('react-native').StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent)) : 0
  return screen.getAllByTestId(testID).sort((a, b) => topOf(a) - topOf(b))
}
