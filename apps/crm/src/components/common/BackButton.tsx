import type { Href } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { goBack } from '@/lib/navigation'
import { space } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'

/** For phones; a wide screen keeps the way back in view. `to` is used when nothing is behind this screen. */
export function BackButton({
  to,
  frameStyle = styles.corner,
}: {
  to: Href
  frameStyle?: StyleProp<ViewStyle>
}): ReactNode {
  if (useWide()) return null
  return (
    <IconButton
      icon={ChevronLeft}
      size={24}
      tone="text"
      label="Back"
      onPress={() => goBack(to)}
      frameStyle={frameStyle}
    />
  )
}

const styles = StyleSheet.create({ corner: { alignSelf: 'flex-start', margin: space.sm } })
