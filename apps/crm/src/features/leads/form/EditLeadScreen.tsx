import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { leadHref } from '@/components/common/lead-links'
import { LeadLoader } from '../LeadLoader'
import { valuesOf } from './form-values'
import { LeadForm } from './LeadForm'

/** Returns to the lead behind the form, or puts it in the place of a form that was opened from a link. */
function returnToLead(id: string): void {
  router.dismissTo(leadHref(id, { tab: 'info' }))
}

export function EditLeadScreen(): ReactNode {
  return (
    <LeadLoader>
      {(lead) => (
        <LeadForm
          title="Edit lead"
          fresh={{ id: lead.id, base: lead, start: valuesOf(lead), setAside: null }}
          onSaved={() => returnToLead(lead.id)}
          onCancelled={() => returnToLead(lead.id)}
        />
      )}
    </LeadLoader>
  )
}
