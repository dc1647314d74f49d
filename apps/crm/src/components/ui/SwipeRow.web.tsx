import type { ReactNode } from 'react'
import type { SwipeRowProps } from './SwipeRow.types'

/** A browser keeps sideways swipes for Back and Forward, and its rows have buttons. */
export function SwipeRow({ children }: SwipeRowProps): ReactNode {
  return children
}
