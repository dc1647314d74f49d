import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { radius, size, space, type Tone } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { Button } from './Button'
import { type Glyph, Icon } from './Icon'
import { Txt } from './Txt'

interface BannerProps {
  title: string
  message?: string
  icon?: Glyph
  /** `danger` and `warning` are announced at once. */
  tone?: Tone
  action?: { label: string; onPress: () => void }
  /** More content, under the message. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** A notice that stays in the page until its cause is gone. */
export function Banner({ title, message, icon, tone = 'text', action, children, style }: BannerProps): ReactNode {
  const styles = useStyles()
  return (
    <View role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'} style={[styles.banner, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon glyph={icon} tone={tone} size={16} />
        </View>
      )}
      <View style={styles.words}>
        <Txt variant="secondary" weight="medium" tone={tone}>
          {title}
        </Txt>
        {message ? (
          <Txt variant="secondary" tone="secondary">
            {message}
          </Txt>
        ) : null}
        {children}
      </View>
      {action && <Button variant="plain" frameStyle={styles.action} {...action} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  banner: {
    minHeight: size.target,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  icon: { paddingTop: 14 },
  words: { flex: 1, gap: 2, paddingVertical: 13 },
  action: { alignSelf: 'center', marginRight: -space.xs },
}))
