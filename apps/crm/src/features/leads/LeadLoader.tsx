import type { Lead } from '@leadcrm/contract/leads'
import { router, useLocalSearchParams } from 'expo-router'
import UserX from 'lucide-react-native/icons/user-x'
import { Fragment, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { hasCode } from '@/api/problem'
import { BackButton } from '@/components/common/BackButton'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { space } from '@/theme/tokens'
import { StrandedEdit } from './form/StrandedEdit'
import { useLead } from './lead-queries'

/** Loads the lead that the URL names, and shows why not until it can be shown. */
export function LeadLoader({ children }: { children: (lead: Lead) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useLead(id)
  const gone = hasCode(query.error, 'not_found') || hasCode(query.error, 'invalid')
  if (query.data && !gone) return <Fragment key={id}>{children(query.data)}</Fragment>

  return (
    <Page>
      <BackButton to="/leads" />
      {gone ? (
        <ScrollView contentContainerStyle={styles.gone}>
          <StrandedEdit leadId={id} />
          <EmptyState
            icon={UserX}
            message="This lead was deleted, or is not in your account."
            action={{ label: 'Go to Leads', onPress: () => router.dismissTo('/leads') }}
          />
        </ScrollView>
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ gone: { flexGrow: 1, padding: space.md } })
