import Constants from 'expo-constants'

/** Ends in `/api`. */
export const BACKEND_URL: string = String(Constants.expoConfig?.extra?.backendUrl).replace(/\/+$/, '')
