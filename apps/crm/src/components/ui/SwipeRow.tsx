import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Swipeable, { type SwipeableMethods, SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { space } from '@/theme/tokens'
import { themedStyles, useColors } from '@/theme/use-theme'
import { Icon } from './Icon'
import type { SwipeAction, SwipeRowProps } from './SwipeRow.types'
import { Txt } from './Txt'

const ACTION_WIDTH = 112
const TRIGGER_DISTANCE = 88
/** A swipe from the screen's edge means Back. */
const CLEAR_OF_EDGES = { horizontal: -space.xl }

/** A long swipe runs the action under it. Each one must also be reachable by a button. */
export function SwipeRow({ leading, trailing, disabled, children }: SwipeRowProps): ReactNode {
  const styles = useStyles()
  const row = useRef<SwipeableMethods>(null)
  return (
    <GestureHandlerRootView style={styles.face}>
      <Swipeable
        ref={row}
        enabled={!disabled}
        hitSlop={CLEAR_OF_EDGES}
        leftThreshold={TRIGGER_DISTANCE}
        rightThreshold={TRIGGER_DISTANCE}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={leading && (() => <Uncovered {...leading} />)}
        renderRightActions={trailing && (() => <Uncovered {...trailing} />)}
        onSwipeableWillOpen={(direction) => {
          row.current?.close()
          ;(direction === SwipeDirection.RIGHT ? leading : trailing)?.run()
        }}
        childrenContainerStyle={styles.face}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  )
}

function Uncovered({ label, icon, tone }: SwipeAction): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors[tone] }]}>
      <Icon glyph={icon} tone="inverse" />
      <Txt variant="caption" weight="medium" tone="inverse">
        {label}
      </Txt>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  face: { backgroundColor: colors.content },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.xs },
}))
