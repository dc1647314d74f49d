import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { useWide } from '@/theme/use-theme'

/**
 * Wraps a screen, and decides what becomes of it behind another. On a wide screen people open lead after lead without
 * going back, so it is unmounted. In a narrow browser it is hidden but keeps its layout, and so its scroll position.
 */
export function Scene({ children, kept }: { children: ReactNode; kept?: boolean }): ReactNode {
  const behind = !useIsFocused()
  if (useWide() && behind && !kept) return null
  return <View style={[styles.scene, behind && Platform.OS === 'web' && styles.hidden]}>{children}</View>
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } as ViewStyle })
