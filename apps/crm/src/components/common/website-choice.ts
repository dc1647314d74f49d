import { create } from 'zustand'
import { onUserStorageErased } from '@/platform/user-storage'

const useChoice = create<{ websiteId?: string }>(() => ({}))

/** The website that Leads and Reports are narrowed to; undefined for all of them. */
export function useWebsiteChoice(): string | undefined {
  return useChoice((choice) => choice.websiteId)
}

export function chooseWebsite(websiteId: string | undefined): void {
  useChoice.setState({ websiteId })
}

onUserStorageErased(() => chooseWebsite(undefined))
