import type { ViewStyle } from 'react-native'
import { size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

const useStyles = themedStyles((_colors, wide) => {
  const inset = wide ? space.lg : space.md
  return { column: { width: '100%', maxWidth: size.reading + 2 * inset, paddingHorizontal: inset } }
})

/** The width and margins that the key details, the header and the messages share. */
export function useColumn(): ViewStyle {
  return useStyles().column
}
