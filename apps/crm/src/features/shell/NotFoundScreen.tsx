import { router } from 'expo-router'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'

export function NotFoundScreen(): ReactNode {
  return (
    <Page>
      <EmptyState
        icon={Compass}
        message="There is no page at this address."
        action={{ label: 'Go to Leads', onPress: () => router.replace('/leads') }}
      />
    </Page>
  )
}
