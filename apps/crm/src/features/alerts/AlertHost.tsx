import { COUNT_CAP } from '@leadcrm/contract/leads'
import { usePathname } from 'expo-router'
import { type ReactNode, useEffect, useSyncExternalStore } from 'react'
import { useMe, useUnreadCounts } from '@/api/account-queries'
import { hasAttention, onAttentionChange } from '@/platform/attention'
import { allOf } from '@/platform/listeners'
import { showCountInTitle } from '@/platform/tabs'
import { AlertBanner } from './AlertBanner'
import { dismissBanner, openAlert, startDelivery, useBanner } from './delivery'
import { createRelayGateway, localGateway } from './push-gateway'
import { keepRegistered } from './registration'
import { summarize } from './summary'

const BANNER_MS = 8000

/** Mounted once in the signed-in layout, after the screens so that its banner lies above them. */
export function AlertHost(): ReactNode {
  const hasRelay = useMe().data?.push_relay
  useEffect(() => {
    const gateway = hasRelay ? createRelayGateway() : localGateway
    return allOf(startDelivery(gateway), keepRegistered(gateway))
  }, [hasRelay])

  const unread = useUnreadCounts().data?.leads
  useEffect(() => (unread ? showCountInTitle(unread < COUNT_CAP ? String(unread) : '99+') : undefined), [unread])

  const pushes = useBanner((banner) => banner.pushes)
  const attended = useSyncExternalStore(onAttentionChange, hasAttention)
  const openLeadId = /^\/leads\/([^/]+)$/.exec(usePathname())?.[1]
  useEffect(() => {
    // The banner waits for someone to be there, and says nothing of the lead that they are reading.
    if (!attended || pushes.length === 0) return
    if (openLeadId) dismissBanner(openLeadId)
    const timer = setTimeout(() => dismissBanner(), BANNER_MS)
    return () => clearTimeout(timer)
  }, [attended, pushes, openLeadId])

  const news = pushes.filter((push) => push.lead_id !== openLeadId)
  if (news.length === 0) return null
  const { title, body, subject } = summarize(news)
  return (
    <AlertBanner
      title={title}
      body={body}
      onDismiss={() => dismissBanner()}
      onOpen={() => {
        dismissBanner()
        openAlert({ ...subject, action: null })
      }}
    />
  )
}
