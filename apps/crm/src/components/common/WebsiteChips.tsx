import type { ReactNode } from 'react'
import { useWebsites } from '@/api/account-queries'
import { ChipGroup } from '@/components/ui/Chip'
import { space } from '@/theme/tokens'
import { chooseWebsite, useWebsiteChoice } from './website-choice'

/** "All" and a chip for each website. Every screen that shows it shares the one choice. */
export function WebsiteChips({ inset = space.md }: { inset?: number }): ReactNode {
  const websites = useWebsites().data ?? []
  const choices = [{ value: undefined, label: 'All' }, ...websites.map(({ id, label }) => ({ value: id, label }))]
  return (
    <ChipGroup
      scrolls
      label="Website"
      choices={choices}
      value={useWebsiteChoice()}
      onChange={chooseWebsite}
      style={{ paddingHorizontal: inset }}
    />
  )
}
