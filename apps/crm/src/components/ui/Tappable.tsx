import { type Href, Link } from 'expo-router'
import { type ReactNode, type Ref, useState } from 'react'
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native'
import { between, useSpring } from '@/theme/motion'
import { size } from '@/theme/tokens'
import { useColors } from '@/theme/use-theme'

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  children?: ReactNode
  onPress?: () => void
  /** Makes it a real link, which a browser can open in a new tab. */
  href?: Href
  /** What is seen. It may be smaller than the target around it. */
  style?: StyleProp<ViewStyle>
  /** The target, at least 44 points each way. Flex, margins and position go here. */
  frameStyle?: StyleProp<ViewStyle>
  /** `tint` suits a clear background, `fade` a filled one, `row` tints without shrinking, and `none` is for a selected row. */
  feedback?: 'tint' | 'fade' | 'row' | 'none'
  ref?: Ref<View>
}

const SPACE_ROLES = ['switch', 'checkbox', 'radio', 'tab', 'menuitem']

export function Tappable({
  children,
  href,
  style,
  frameStyle,
  feedback = 'tint',
  role = href ? 'link' : 'button',
  ...pressable
}: TappableProps): ReactNode {
  const colors = useColors()
  const [hovered, setHovered] = useState(false)
  const [pressed, setPressed] = useState(false)
  const press = useSpring(pressed && (feedback === 'tint' || feedback === 'fade') ? 1 : 0)
  const lit = (hovered || pressed) && !pressable.disabled && feedback !== 'none'
  const litStyle = feedback === 'fade' ? styles.faded : { backgroundColor: pressed ? colors.hairline : colors.hover }

  // react-native-web lets Space press only a button.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || pressable.disabled) return
    event.preventDefault()
    pressable.onPress?.()
  }

  const target = (
    <Pressable
      {...pressable}
      {...(Platform.OS === 'web' && SPACE_ROLES.includes(role) && ({ onKeyDown } as object))}
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={StyleSheet.flatten([styles.frame, frameStyle])}
    >
      <Animated.View
        style={[
          style,
          lit && litStyle,
          pressable.disabled && styles.disabled,
          { transform: [{ scale: between(press, 1, 0.97) }] },
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  )

  return href ? (
    <Link href={href} asChild>
      {target}
    </Link>
  ) : (
    target
  )
}

const styles = StyleSheet.create({
  frame: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  faded: { opacity: 0.86 },
  disabled: { opacity: 0.4 },
})
