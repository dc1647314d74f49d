import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useCanAdminister, useMe } from '@/api/account-queries'
import { Page } from '@/components/ui/Page'
import { BusinessSection } from './BusinessSection'
import { MembersSection } from './MembersSection'
import { WebsitesSection } from './WebsitesSection'

export function AccountScreen(): ReactNode {
  const { data: me } = useMe()
  if (!useCanAdminister() || !me) return <Redirect href="/settings" />
  return (
    <Page title="Account" scroll>
      <BusinessSection account={me.account} />
      <WebsitesSection />
      <MembersSection myId={me.user.id} />
    </Page>
  )
}
