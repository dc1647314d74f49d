import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { FailedState } from '@/components/ui/States'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <FailedState message="Something went wrong on this screen. Your drafts are kept." onRetry={retry} />
    </Page>
  )
}
