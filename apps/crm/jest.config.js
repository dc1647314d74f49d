const { getAndroidPreset, getIOSPreset } = require('jest-expo/config')

const SCRIPTS = '\\.[jt]sx?$'

function project({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/app'],
    testMatch: ['<rootDir>/test/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/harness/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/harness/setup.ts'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its source, as Metro picks it: the compiled copy hides its gestures from the worklets plugin.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      // Socket.IO's transports as Metro picks them: on the global WebSocket, which a test can cut.
      '^(\\.\\.?/.*)\\.node\\.js$': '$1.js',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPTS] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|@shopify/flash-list|'),
    ),
  }
}

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  globalSetup: '<rootDir>/test/harness/start-stage.js',
  globalTeardown: '<rootDir>/test/harness/stop-stage.js',
  // The first launch compiles React Native itself, which takes minutes on a busy machine with no cache.
  testTimeout: 900_000,
}
