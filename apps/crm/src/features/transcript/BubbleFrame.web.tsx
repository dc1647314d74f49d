import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { type FocusEvent, type KeyboardEvent, type ReactNode, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { size } from '@/theme/tokens'
import { useRoomy } from '@/theme/use-theme'
import { type BubbleFrameProps, LONG_PRESS_MS } from './BubbleFrame.types'

/** A bubble that shows its actions beside it on hover or focus, and opens them on Enter or a long touch. */
export function BubbleFrame({ message, byline, actions, onMenu, style, children }: BubbleFrameProps): ReactNode {
  const roomy = useRoomy()
  const [hovered, setHovered] = useState(false)
  const [focused, setFocused] = useState(false)
  const buttons = roomy ? actions : [{ label: 'Message actions', icon: Ellipsis, run: onMenu }]
  const margin = [styles.margin, { minWidth: buttons.length * size.target }]
  const mirrored = message.sender === 'operator' && styles.mirrored

  const watching: object = {
    onPointerEnter: ({ pointerType }: PointerEvent) => setHovered(pointerType === 'mouse'),
    onPointerLeave: () => setHovered(false),
    onFocus: ({ target }: FocusEvent) => setFocused(target.matches(':focus-visible')),
    onBlur: ({ currentTarget, relatedTarget }: FocusEvent) => setFocused(currentTarget.contains(relatedTarget)),
  }
  const keys: object = {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== 'Enter' || event.target !== event.currentTarget) return
      event.preventDefault()
      onMenu()
    },
  }

  return (
    <View {...watching} style={[styles.line, mirrored]}>
      {message.sender === 'system' && <View style={margin} />}
      <View {...keys} role="article" aria-label={byline} tabIndex={0} style={styles.bubble}>
        <Pressable
          tabIndex={-1}
          delayLongPress={LONG_PRESS_MS}
          // A mouse that is held down is selecting text.
          onLongPress={({ nativeEvent }) => 'type' in nativeEvent && nativeEvent.type === 'touchstart' && onMenu()}
          style={[styles.face, style]}
        >
          {children}
        </Pressable>
      </View>
      <View style={[margin, mirrored]}>
        {(hovered || focused) &&
          buttons.map(({ label, icon, run }) => (
            <IconButton
              key={label}
              ref={(button) => (button as HTMLElement | null)?.setAttribute('title', label)}
              icon={icon}
              label={label}
              onPress={() => run(message)}
              frameStyle={styles.button}
            />
          ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, maxWidth: '84%', outlineOffset: 1 },
  face: { cursor: 'auto' },
  margin: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center' },
  // Taller than a one-line bubble, whose row must not grow as the pointer crosses it.
  button: { marginVertical: -size.target / 2 },
})
