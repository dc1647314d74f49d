import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { useWide } from '@/theme/use-theme'
import { Scene } from './Scene'
import { TabBar } from './TabBar'

export function MainTabs(): ReactNode {
  const wide = useWide()
  return (
    <Tabs
      // A browser's Back retraces every step; Android's returns to Leads.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={() => (wide ? null : <TabBar />)}
    >
      <Tabs.Screen name="leads" />
    </Tabs>
  )
}
