import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, space, type Tone } from '@/theme/tokens'
import { type Glyph, Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Txt } from './Txt'

interface MenuRowProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string
  /** Quiet words at the end of the row. */
  detail?: string
  icon?: Glyph
  /** The icon's colour; `danger` colours the label too. */
  tone?: Tone
  /** Given, the row is one of several choices, and shows a tick when it is the chosen one. */
  checked?: boolean
}

/** An action or a choice in a sheet. */
export function MenuRow({ label, detail, icon, tone, checked, ...tappable }: MenuRowProps): ReactNode {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      feedback="row"
      frameStyle={styles.frame}
      style={styles.row}
      {...tappable}
    >
      {icon && <Icon glyph={icon} tone={tone} />}
      <Txt tone={tone === 'danger' ? tone : 'text'} weight={checked ? 'medium' : 'regular'} style={styles.label}>
        {label}
      </Txt>
      {detail ? (
        <Txt variant="secondary" tone="secondary" tabular>
          {detail}
        </Txt>
      ) : null}
      {checked && <Icon glyph={Check} tone="text" />}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.sm,
    paddingVertical: 13,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
})
