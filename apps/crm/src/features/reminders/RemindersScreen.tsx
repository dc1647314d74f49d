import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'

export function RemindersScreen(): ReactNode {
  return (
    <Page title="Reminders">
      <EmptyState icon={Bell} message="No reminders set." />
    </Page>
  )
}
