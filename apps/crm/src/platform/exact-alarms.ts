import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const ANDROID_12 = 31
const ANDROID_14 = 34

/** Android's "Alarms & reminders" permission at install. The libraries cannot read what the user has made of it since. */
export function exactAlarmDefault(): 'not_needed' | 'allowed' | 'denied' {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return 'not_needed'
  return Platform.Version < ANDROID_14 ? 'allowed' : 'denied'
}

export async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data })
}
