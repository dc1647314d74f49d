import { useFonts } from 'expo-font'
import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { Platform, StyleSheet, useColorScheme, View } from 'react-native'
import '@/features/files/forget-files'
import { ToastHost } from '@/components/ui/Toast'
import { SessionRoot } from '@/features/session/SessionRoot'
import { ignoreStrayDoubleClicks } from '@/platform/double-clicks'
import { fontFiles } from '@/theme/typography'
import { useColors } from '@/theme/use-theme'

/** What is around every screen, signed in or not. */
export function RootFrame(): ReactNode {
  const colors = useColors()
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  useEffect(() => ignoreStrayDoubleClicks(), [])
  // A browser redraws its text when the font arrives; a phone does not.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.content } }}>
      <View style={[styles.root, { backgroundColor: colors.content }]}>
        <StatusBar style="auto" />
        <SessionRoot>
          <Slot />
        </SessionRoot>
        <ToastHost />
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
