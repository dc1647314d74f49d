import type { ReactNode } from 'react'
import type { Tone } from '@/theme/tokens'
import type { Glyph } from './Icon'

export interface SwipeAction {
  label: string
  icon: Glyph
  tone: Tone
  run: () => void
}

export interface SwipeRowProps {
  /** Uncovered by a swipe to the right. */
  leading?: SwipeAction
  /** Uncovered by a swipe to the left. */
  trailing?: SwipeAction
  disabled?: boolean
  children: ReactNode
}
