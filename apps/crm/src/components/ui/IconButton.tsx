import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, type Tone } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'
import { type Glyph, Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

interface IconButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  icon: Glyph
  /** Read out in place of the icon. */
  label: string
  tone?: Tone
  size?: number
}

export function IconButton({ icon, label, tone, size, ...tappable }: IconButtonProps): ReactNode {
  const wide = useWide()
  return (
    <Tappable {...tappable} aria-label={label} style={styles.face}>
      <Icon glyph={icon} tone={tone} size={size ?? (wide ? 17 : 20)} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  face: {
    width: 36,
    height: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
})
