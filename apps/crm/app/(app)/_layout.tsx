import type { ReactNode } from 'react'
import { SignedInOnly } from '@/features/session/SignedInOnly'
import { Shell } from '@/features/shell/Shell'

// A lead opened from a link or an alert has the list behind it.
export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInOnly>
      <Shell />
    </SignedInOnly>
  )
}
