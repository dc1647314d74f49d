import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Lead CRM',
  slug: 'leadcrm',
  scheme: 'leadcrm',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.leadcrm', supportsTablet: true },
  // Without the permission, Android 12 and later can ring a reminder an hour late. expo-notifications does not declare it.
  android: { package: 'app.leadcrm', permissions: ['android.permission.SCHEDULE_EXACT_ALARM'] },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-secure-store',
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

export default config
