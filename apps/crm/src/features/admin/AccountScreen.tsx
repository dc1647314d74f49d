import Building from 'lucide-react-native/icons/building-2'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'

export function AccountScreen(): ReactNode {
  return (
    <Page title="Account">
      <EmptyState icon={Building} message="Account settings are not available yet." />
    </Page>
  )
}
