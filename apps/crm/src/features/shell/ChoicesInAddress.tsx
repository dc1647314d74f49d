import { router, useGlobalSearchParams, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react'
import { useWebsites } from '@/api/account-queries'
import { chooseWebsite } from '@/components/common/website-choice'
import { adoptListChoices, useLeadFilter } from '@/features/leads/list/list-filter'
import { choosePeriod, usePeriod, USUAL_PERIOD } from '@/features/reports/period'

type Params = Partial<Record<'website' | 'status' | 'q' | 'days', string>>

/**
 * Keeps the filters of Leads and Reports in a browser's address, for reloads, bookmarks and links. The address is read
 * until something is chosen, and from then on follows the choices, so that no link has to carry them.
 */
export function ChoicesInAddress(): null {
  const params = useGlobalSearchParams<Params>()
  const pathname = usePathname()
  const { website_id: website, status, q } = useLeadFilter()
  const period = usePeriod().days
  const days = period === USUAL_PERIOD ? undefined : period

  // Reading once would not do: after a sign-in, the router reports the parameters a render late.
  const [chosen, setChosen] = useState(false)
  if (!chosen && (website ?? status ?? q ?? days)) setChosen(true)
  useLayoutEffect(() => {
    if (chosen) return
    if (params.website && typeof params.website === 'string') chooseWebsite(params.website)
    adoptListChoices(params.status, params.q)
    choosePeriod(params.days)
  }, [chosen, params.website, params.status, params.q, params.days])

  const inLeads = pathname.startsWith('/leads')
  const wanted: Params = inLeads ? { website, status, q } : pathname === '/reports' ? { website, days } : {}
  const behind = chosen && Object.entries(wanted).some(([name, value]) => params[name as keyof Params] !== value)
  const write = useEffectEvent(() => router.setParams(wanted))
  // Not on every render: the router decodes a search for "%25" twice, and so never reports it back as written.
  useEffect(() => {
    if (behind) write()
  }, [behind, pathname, website, status, q, days])

  // A link may name a website of another account.
  const websites = useWebsites().data
  useEffect(() => {
    if (website && websites && !websites.some(({ id }) => id === website)) chooseWebsite(undefined)
  }, [website, websites])
  return null
}
