import type { Href } from 'expo-router'

export const LEAD_TABS = ['info', 'transcript', 'activity', 'files'] as const
export type LeadTab = (typeof LEAD_TABS)[number]

/** Where in a lead to open. The tab reads `message` or `task` with `useLocalSearchParams`. */
interface LeadPlace {
  tab?: LeadTab
  message?: string
  note?: string
  task?: string
}

export function leadHref(id: string, place: LeadPlace = {}): Href {
  return { pathname: '/leads/[id]', params: { id, ...place } }
}
