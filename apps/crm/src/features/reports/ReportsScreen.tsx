import { REPORT_PERIODS } from '@leadcrm/contract/reports'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useCanSave } from '@/api/connection'
import { getReport } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { QueryFallback } from '@/components/common/QueryFallback'
import { useWebsiteChoice } from '@/components/common/website-choice'
import { WebsiteChips } from '@/components/common/WebsiteChips'
import { ChipGroup } from '@/components/ui/Chip'
import { Page } from '@/components/ui/Page'
import { space } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'
import { choosePeriod, usePeriod } from './period'
import { ReportsBody } from './ReportsBody'

const PERIODS = REPORT_PERIODS.map((value) => ({ value, label: `${value} days` }))
/** The socket brings every change but one: midnight. */
const NEW_DAY_CHECK_MS = 5 * 60_000

export function ReportsScreen(): ReactNode {
  const wide = useWide()
  const online = useCanSave()
  const { days } = usePeriod()
  const choice = { days, website_ids: useWebsiteChoice() }
  const query = useQuery({
    queryKey: [...keys.reports, choice],
    queryFn: () => getReport({ query: choice }),
    placeholderData: keepPreviousData,
    refetchInterval: NEW_DAY_CHECK_MS,
    subscribed: useIsFocused(),
  })

  return (
    <Page title="Reports" actions={<ChipGroup label="Period" choices={PERIODS} value={days} onChange={choosePeriod} />}>
      <WebsiteChips inset={wide ? space.lg : space.md} />
      {query.data && (online || !query.isPlaceholderData) ? (
        <ReportsBody report={query.data} outdated={query.isPlaceholderData} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  )
}
