import type { ReactNode } from 'react'
import { View } from 'react-native'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { Txt } from './Txt'

/** One part of a page of settings, above a hairline. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary">
        {title}
      </Txt>
      {children}
    </View>
  )
}

/** A line with a quieter one under it, and any buttons that act on it. */
export function Fact({ main, detail, children }: { main: string; detail: string; children?: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View role="group" aria-label={main} style={styles.fact}>
      <View style={styles.words}>
        <Txt selectable>{main}</Txt>
        <Txt selectable variant="secondary" tone="secondary">
          {detail}
        </Txt>
      </View>
      {children}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.sm, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.hairline },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
}))
