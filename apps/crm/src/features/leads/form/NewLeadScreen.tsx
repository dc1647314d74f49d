import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useWebsites } from '@/api/account-queries'
import { BackButton } from '@/components/common/BackButton'
import { leadHref } from '@/components/common/lead-links'
import { QueryFallback } from '@/components/common/QueryFallback'
import { useWebsiteChoice } from '@/components/common/website-choice'
import { Page } from '@/components/ui/Page'
import { goBack } from '@/lib/navigation'
import { newId } from '@/platform/ids'
import { blankValues } from './form-values'
import { LeadForm } from './LeadForm'

export function NewLeadScreen(): ReactNode {
  const [id] = useState(newId)
  const websites = useWebsites()
  const filteredId = useWebsiteChoice()
  if (!websites.data) {
    return (
      <Page>
        <BackButton to="/leads" />
        <QueryFallback query={websites} />
      </Page>
    )
  }

  // The website that the list is narrowed to, or the only one. Otherwise a guess would misfile the lead.
  const active = websites.data.filter((website) => website.active)
  const likely = active.length === 1 ? active[0] : active.find((website) => website.id === filteredId)
  const start = blankValues(likely?.id ?? '')
  return (
    <LeadForm
      title="Add lead"
      fresh={{ id, base: null, start, setAside: null }}
      onSaved={(lead) => router.replace(leadHref(lead.id))}
      onCancelled={() => goBack('/leads')}
    />
  )
}
