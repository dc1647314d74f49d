import type { ExpoConfig } from 'expo/config'
import { withDangerousMod } from 'expo/config-plugins'

const appId = process.env.APP_ID ?? 'app.leadcrm'

const config: ExpoConfig = {
  name: 'Lead CRM',
  slug: 'leadcrm',
  scheme: 'leadcrm',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'Reach a Lead CRM server on your own network.' },
  },
  android: {
    package: appId,
    // The offline copy of the leads stays on the phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Without it, Android 12 and later can ring a reminder an hour late. expo-notifications does not declare it.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to keep with a lead.',
        cameraPermission: 'Take photos to keep with a lead.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { backendUrl: process.env.BACKEND_URL },
}

/** Runs only when a native project is made, so that no store build lacks its server. */
function requiringBackend(base: ExpoConfig, platform: 'ios' | 'android'): ExpoConfig {
  return withDangerousMod(base, [
    platform,
    (project) => {
      if (/^https?:\/\/.+\/api\/?$/.test(process.env.BACKEND_URL ?? '')) return project
      throw new Error("Set BACKEND_URL to the server's address, ending in /api")
    },
  ])
}

export default requiringBackend(requiringBackend(config, 'ios'), 'android')
