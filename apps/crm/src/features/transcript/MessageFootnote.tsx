import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import type { ReactNode } from 'react'

/** Drawn directly under a message's bubble, on the bubble's side. */
export function MessageFootnote(_props: { message: TranscriptMessage }): ReactNode {
  return null
}
