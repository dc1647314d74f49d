import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { MessageAction } from './message-actions'

export interface BubbleFrameProps {
  message: TranscriptMessage
  /** Who wrote it and when. */
  byline: string
  actions: MessageAction[]
  /** Opens the sheet of actions. */
  onMenu: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** A little sooner than a phone's own long press, which would start selecting text. */
export const LONG_PRESS_MS = 350
