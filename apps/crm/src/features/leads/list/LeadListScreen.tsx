import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { loadMore, MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { Page } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { showToast } from '@/components/ui/Toast'
import { TextHits, useTextSearch } from '@/features/transcript/TextHits'
import { rowsOf } from '@/lib/paging'
import { floatingShadow, radius, space } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'
import { useLeadList } from '../lead-queries'
import { ExportButton } from './ExportButton'
import { LeadRows } from './LeadRows'
import { clearLeadFilter, useLeadFilter } from './list-filter'
import { ListFilters } from './ListFilters'

interface LeadListScreenProps {
  /** The lead in the pane beside the list. */
  openId?: string
  /** Covered by another screen. */
  behind?: boolean
}

export function LeadListScreen({ openId, behind }: LeadListScreenProps): ReactNode {
  const wide = useWide()
  const online = useCanSave()
  const filter = useLeadFilter()
  const query = useLeadList(filter)
  const textSearch = useTextSearch(filter)
  const filtered = Object.values(filter).some(Boolean)
  // The last filter's rows may stand in while this one's load, but not when they cannot.
  const loaded = query.data && (online || !query.isPlaceholderData)

  const refresh = async (): Promise<void> => {
    if (!online) return
    const { error } = await query.refetch()
    if (error) showToast(error.message)
  }

  const addLead = (
    <Button
      variant="primary"
      icon={Plus}
      label="Add lead"
      onPress={() => (online ? router.navigate('/leads/new') : showToast("You can't add a lead while offline"))}
      frameStyle={!wide && styles.corner}
      style={!wide && styles.floating}
    />
  )

  return (
    <Page
      title="Leads"
      narrow
      actions={
        <>
          {Platform.OS === 'web' && <ExportButton filter={filter} />}
          {wide && addLead}
        </>
      }
    >
      <ListFilters hotkeys={!behind} />
      <View style={styles.rows}>
        {loaded ? (
          <LeadRows
            key={JSON.stringify(filter)}
            leads={rowsOf(query.data)}
            openId={openId}
            hotkeys={!behind}
            empty={!textSearch.empty ? <></> : filtered ? <NoMatch /> : <NoLeads />}
            footer={
              <>
                <MoreRows query={query} />
                <TextHits search={textSearch} />
              </>
            }
            // Otherwise a search for a common word would keep pushing the chats and notes out of reach.
            onEndReached={() => textSearch.hits.length === 0 && loadMore(query)}
            onRefresh={refresh}
          />
        ) : (
          <QueryFallback query={query} />
        )}
        {!wide && addLead}
      </View>
    </Page>
  )
}

function NoLeads(): ReactNode {
  return <EmptyState icon={Users} message="No leads yet. Chat leads will appear here, or add your own." />
}

function NoMatch(): ReactNode {
  return (
    <EmptyState icon={Search} message="No leads match." action={{ label: 'Clear filters', onPress: clearLeadFilter }} />
  )
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  corner: { position: 'absolute', right: space.md, bottom: space.md },
  floating: {
    minHeight: 48,
    paddingLeft: space.md,
    paddingRight: 20,
    borderRadius: radius.full,
    boxShadow: floatingShadow,
  },
})
