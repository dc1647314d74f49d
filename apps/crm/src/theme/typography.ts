import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Platform, type TextStyle } from 'react-native'

export const fontFiles = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold }

// Browsers draw the fallback until the file arrives, and for scripts that Geist lacks.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : ''

export const fontFamilies = {
  regular: `Geist_400Regular${fallback}`,
  medium: `Geist_500Medium${fallback}`,
  semibold: `Geist_600SemiBold${fallback}`,
}
export type Weight = keyof typeof fontFamilies

function step(fontSize: number, lineHeight: number, weight: Weight = 'regular'): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] }
}

const phone = {
  title: { ...step(22, 28, 'semibold'), letterSpacing: -0.3 },
  heading: step(17, 22, 'semibold'),
  body: step(15, 21),
  control: step(15, 20, 'medium'),
  // Below 16, iOS browsers zoom in on focus.
  input: step(16, 22),
  secondary: step(13, 18),
  caption: step(12, 16),
  badge: step(11, 14, 'medium'),
}

export type TypeStep = keyof typeof phone

const wide: typeof phone = {
  ...phone,
  heading: step(15, 20, 'semibold'),
  body: step(14, 20),
  control: step(13, 18, 'medium'),
  input: step(14, 20),
}

export const typeScales = { phone, wide }
