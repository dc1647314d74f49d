import { Stack, useGlobalSearchParams, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PageNotice } from '@/components/ui/Page'
import { AlertHost } from '@/features/alerts/AlertHost'
import { FollowUpHost } from '@/features/follow-up/FollowUpHost'
import { LeadListScreen } from '@/features/leads/list/LeadListScreen'
import { FetchAhead } from '@/features/transcript/fetch-ahead'
import { ReminderHost } from '@/features/reminders/ReminderHost'
import { RingBanner } from '@/features/reminders/RingBanner'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { ChoicesInAddress } from './ChoicesInAddress'
import { OfflineStrip } from './OfflineStrip'
import { Scene } from './Scene'
import { Sidebar } from './Sidebar'

const NOTICES = (
  <>
    <OfflineStrip />
    <RingBanner />
  </>
)

/** The signed-in app. Its navigator keeps its place in the tree at every width, so resizing loses nothing. */
export function Shell(): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const insets = useSafeAreaInsets()
  const inLeads = usePathname().startsWith('/leads')
  const { id } = useGlobalSearchParams<{ id?: string }>()

  return (
    <View
      style={[
        styles.shell,
        wide && {
          paddingTop: insets.top + space.sm,
          paddingBottom: insets.bottom + space.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right + space.sm,
        },
      ]}
    >
      {Platform.OS === 'web' && <ChoicesInAddress />}
      {wide && <Sidebar />}
      <View role="main" style={[styles.main, wide && styles.card]}>
        {wide && NOTICES}
        <View style={styles.panes}>
          {wide && inLeads && (
            <View style={styles.list}>
              <LeadListScreen openId={id} />
            </View>
          )}
          <PageNotice value={wide ? null : NOTICES}>
            <Stack
              screenOptions={{
                headerShown: false,
                animation: wide ? 'none' : 'default',
                // Otherwise the web navigator takes the screen behind out of the layout, and its list forgets its place.
                presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
              }}
              screenLayout={({ route, children }) => <Scene kept={route.name === '(tabs)'}>{children}</Scene>}
            />
          </PageNotice>
        </View>
      </View>
      <ReminderHost />
      <AlertHost />
      <FetchAhead />
      <FollowUpHost />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.bar },
  main: { flex: 1, backgroundColor: colors.content },
  card: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card, overflow: 'hidden' },
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.list, borderRightWidth: 1, borderColor: colors.hairline },
}))
