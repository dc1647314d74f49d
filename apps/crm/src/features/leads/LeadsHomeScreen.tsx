import { useIsFocused } from 'expo-router'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactNode } from 'react'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { useWide } from '@/theme/use-theme'
import { LeadListScreen } from './list/LeadListScreen'

/** The list on a phone. On a wide screen the shell shows the list, and this is the empty pane beside it. */
export function LeadsHomeScreen(): ReactNode {
  const focused = useIsFocused()
  if (!useWide()) return <LeadListScreen behind={!focused} />
  return (
    <Page>
      <EmptyState icon={MessagesSquare} message="Choose a lead to follow up." />
    </Page>
  )
}
