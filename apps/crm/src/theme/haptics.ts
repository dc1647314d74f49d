import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { Platform } from 'react-native'

/** The light tap that marks completing something. */
export function completionHaptic(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light)
}
