import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { between, useSpring } from '@/theme/motion'
import { floatingShadow, radius, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { IconButton } from './IconButton'
import { Txt } from './Txt'

/** Sooner than this, a tap outside is the second half of the double tap that opened the sheet. */
const DOUBLE_TAP_MS = 400

interface SheetProps {
  open: boolean
  title: string
  /** Called for Esc, Android's Back, the close button and a tap outside. */
  onClose: () => void
  children?: ReactNode
  /** A row of buttons that stays in view while the body scrolls, above the keyboard too. */
  footer?: ReactNode
  /** For a form, whose rows of chips need more width. */
  roomy?: boolean
}

/** A bottom sheet on phones and a dialog on wide screens. Its content is mounted only while open. */
export function Sheet({ open, ...panel }: SheetProps): ReactNode {
  if (!open) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <SheetPanel {...panel} />
    </Modal>
  )
}

function SheetPanel({ title, onClose, children, footer, roomy }: Omit<SheetProps, 'open'>): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const insets = useSafeAreaInsets()
  const shown = useSpring(1, 0)
  const [openedAt] = useState(Date.now)
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
      {/* A plain responder and not a button, so that keyboard focus never lands on the backdrop. */}
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => Date.now() - openedAt > DOUBLE_TAP_MS}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shown }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          roomy && styles.roomy,
          { paddingBottom: wide ? space.sm : Math.max(insets.bottom, space.sm) },
          { transform: [{ translateY: between(shown, wide ? 12 : 160, 0) }] },
        ]}
      >
        <View style={styles.header}>
          <Txt role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Txt>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: wide ? 'center' : 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: wide ? 440 : 600,
    marginBottom: wide ? space.xxl : 0,
    borderRadius: radius.sheet,
    ...(wide
      ? { borderWidth: 1, borderColor: colors.hairline }
      : { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }),
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
  roomy: { maxWidth: wide ? 540 : 600 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingBottom: 0, paddingLeft: space.md },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  body: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
}))
