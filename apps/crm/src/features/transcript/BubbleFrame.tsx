import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { type BubbleFrameProps, LONG_PRESS_MS } from './BubbleFrame.types'

/** A bubble that opens its actions on a long press, and offers them to a screen reader directly. */
export function BubbleFrame({ message, byline, actions, onMenu, style, children }: BubbleFrameProps): ReactNode {
  return (
    <Pressable
      aria-label={`${message.text}. ${byline}`}
      accessibilityActions={[{ name: 'activate' }, ...actions.map(({ label }) => ({ name: label, label }))]}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = actions.find(({ label }) => label === nativeEvent.actionName)
        if (action) action.run(message)
        else onMenu()
      }}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onMenu}
      // Not at once, or every scroll would flash the bubble under the thumb.
      unstable_pressDelay={80}
      hitSlop={4}
      style={({ pressed }) => [styles.frame, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({ frame: { maxWidth: '84%' }, pressed: { opacity: 0.7 } })
