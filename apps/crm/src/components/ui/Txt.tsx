import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { Tone } from '@/theme/tokens'
import { fontFamilies, type TypeStep, type Weight } from '@/theme/typography'
import { useColors, useTypeScale } from '@/theme/use-theme'

interface TxtProps extends TextProps {
  variant?: TypeStep
  tone?: Tone
  weight?: Weight
  /** Figures of equal width, for times and counts. */
  tabular?: boolean
  centered?: boolean
}

/** All text goes through here, so that no screen sets a font size or colour. */
export function Txt({
  variant = 'body',
  tone = 'text',
  weight,
  tabular,
  centered,
  style,
  ...text
}: TxtProps): ReactNode {
  const colors = useColors()
  const scale = useTypeScale()
  return (
    <Text
      {...text}
      style={[
        scale[variant],
        { color: colors[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        text.numberOfLines === 1 && styles.label,
        centered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // A name in Arabic or Hebrew keeps its direction, and lines up with the names around it.
  label: { textAlign: 'left' },
  centered: { textAlign: 'center' },
})
