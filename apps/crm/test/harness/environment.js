const { TestEnvironment } = require('jest-environment-node')
const WebSocket = require('ws')

/** Loading the app blocks this process for long enough that the server closes a kept connection unnoticed. */
function fetchAfresh(url, init) {
  return fetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } })
}

/** React Native's environment, with a real network handed in: Expo's own `fetch` needs native code. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native']

  async setup() {
    await super.setup()
    this.global.realNetwork = { fetch: fetchAfresh, WebSocket }
  }
}
