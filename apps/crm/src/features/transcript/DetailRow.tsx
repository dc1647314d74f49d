import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { radius, space } from '@/theme/tokens'

interface DetailRowProps {
  icon: Glyph
  text: string
  /** Quiet words after the text. */
  remark?: string
  /** What a press does. Usually it goes to the message that the detail came from. */
  hint?: string
  onShow: () => void
  /** Buttons at the end of the row. */
  children?: ReactNode
}

export function DetailRow({ icon, text, remark, hint = 'Show in chat', onShow, children }: DetailRowProps): ReactNode {
  return (
    <View testID="key-detail" style={styles.row}>
      <Tappable
        aria-label={`${text}${remark ? `, ${remark}` : ''}. ${hint}`}
        feedback="row"
        onPress={onShow}
        frameStyle={styles.frame}
        style={styles.face}
      >
        <Icon glyph={icon} size={16} />
        <Txt tabular numberOfLines={2} style={styles.text}>
          {text}
          {remark ? <Txt tone="secondary"> · {remark}</Txt> : null}
        </Txt>
      </Tappable>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: { flex: 1 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.sm, borderRadius: radius.control },
  text: { flex: 1, minWidth: 0 },
})
