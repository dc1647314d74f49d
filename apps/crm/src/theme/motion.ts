import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Platform } from 'react-native'

let reducedMotion = false
void AccessibilityInfo.isReduceMotionEnabled().then((reduced: boolean) => (reducedMotion = reduced))
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced: boolean) => (reducedMotion = reduced))

/** The app's one movement: a short spring, or a jump for people who asked for less motion. */
export function springTo(value: Animated.Value, toValue: number): void {
  if (reducedMotion) return value.setValue(toValue)
  Animated.spring(value, { toValue, stiffness: 600, damping: 40, useNativeDriver: Platform.OS !== 'web' }).start()
}

/** A value that springs to `target` whenever it changes. Start it elsewhere for an entrance: `useSpring(1, 0)`. */
export function useSpring(target: number, from: number = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from))
  useEffect(() => springTo(value, target), [value, target])
  return value
}

/** Maps a spring's 0 and 1 onto a distance or a scale. */
export function between(value: Animated.Value, atZero: number, atOne: number): Animated.AnimatedInterpolation<number> {
  return value.interpolate({ inputRange: [0, 1], outputRange: [atZero, atOne] })
}
