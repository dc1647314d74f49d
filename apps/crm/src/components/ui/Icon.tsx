import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '@/theme/tokens'
import { useColors } from '@/theme/use-theme'

/** Import each one from its own file, as `lucide-react-native/icons/phone`: the package's index holds them all. */
export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  size?: number
  tone?: Tone
  /** Only for an icon that says something the text beside it does not. */
  label?: string
}

export function Icon({ glyph: Drawing, size = 18, tone = 'secondary', label }: IconProps): ReactNode {
  const colors = useColors()
  return (
    <View {...(label ? { role: 'img', 'aria-label': label, accessible: true } : { 'aria-hidden': true })}>
      <Drawing size={size} color={colors[tone]} strokeWidth={size < 16 ? 2 : 1.75} />
    </View>
  )
}
