import type { ReactNode } from 'react'
import { floatingShadow, radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { Button } from './Button'
import type { Glyph } from './Icon'

/** Floats over a list, and leads to what has arrived out of sight. */
export function NewsPill(props: { icon: Glyph; label: string; onPress: () => void }): ReactNode {
  return <Button variant="primary" style={useStyles().pill} {...props} />
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
}))
