import ChartLine from 'lucide-react-native/icons/chart-line'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'

export function ReportsScreen(): ReactNode {
  return (
    <Page title="Reports">
      <EmptyState icon={ChartLine} message="Reports are not available yet." />
    </Page>
  )
}
