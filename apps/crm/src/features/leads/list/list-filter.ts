import { LEAD_STATUSES, type LeadFilter, type LeadStatus } from '@leadcrm/contract/leads'
import { LIMITS } from '@leadcrm/contract/limits'
import { create } from 'zustand'
import { chooseWebsite, useWebsiteChoice } from '@/components/common/website-choice'
import { useSettled } from '@/lib/use-settled'
import { onUserStorageErased } from '@/platform/user-storage'

/** Outlives the list, so that it is as it was left after a visit to a lead or another tab. */
export const useListChoices = create<{ status?: LeadStatus; search: string; adopted?: string }>(() => ({ search: '' }))

export function useLeadFilter(): LeadFilter {
  const { status, search, adopted } = useListChoices()
  const settled = useSettled(search.trim())
  // A search from the address was not typed, so there is no pause to wait for.
  return { website_id: useWebsiteChoice(), status, q: (search === adopted ? search.trim() : settled) || undefined }
}

/** Takes whichever of these, from an address, make sense. */
export function adoptListChoices(asked: unknown, search: unknown): void {
  const status = LEAD_STATUSES.find((known) => known === asked)
  if (status) useListChoices.setState({ status })
  const adopted = typeof search === 'string' && search.slice(0, LIMITS.searchLength)
  if (adopted) useListChoices.setState({ search: adopted, adopted })
}

export function clearLeadFilter(): void {
  useListChoices.setState({ search: '' }, true)
  chooseWebsite(undefined)
}

onUserStorageErased(clearLeadFilter)
