import type { LeadFilter, LeadStatus } from '@leadcrm/contract/leads'
import { create } from 'zustand'
import { chooseWebsite, useWebsiteChoice } from '@/components/common/website-choice'
import { useSettled } from '@/lib/use-settled'
import { onUserStorageErased } from '@/platform/user-storage'

/** Outlives the list, so that it is as it was left after a visit to a lead or another tab. */
export const useListChoices = create<{ status?: LeadStatus; search: string }>(() => ({ search: '' }))

export function useLeadFilter(): LeadFilter {
  const { status, search } = useListChoices()
  return { website_id: useWebsiteChoice(), status, q: useSettled(search.trim()) || undefined }
}

export function clearLeadFilter(): void {
  useListChoices.setState({ status: undefined, search: '' })
  chooseWebsite(undefined)
}

onUserStorageErased(clearLeadFilter)
