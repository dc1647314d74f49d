const { TestEnvironment } = require('jest-environment-node')
const WebSocket = require('ws')

/** React Native's environment, with a real network handed in: Expo's own `fetch` needs native code. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native']

  async setup() {
    await super.setup()
    this.global.realNetwork = { fetch, WebSocket }
  }
}
