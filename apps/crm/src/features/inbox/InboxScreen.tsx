import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'

export function InboxScreen(): ReactNode {
  return (
    <Page title="Inbox">
      <EmptyState icon={Inbox} message="The inbox is not available yet." />
    </Page>
  )
}
