import type { RefObject } from 'react'
import type { View } from 'react-native'

/** A phone moves a screen reader to each new screen by itself. */
export function useArrivalFocus(_start: RefObject<View | null>): void {}
