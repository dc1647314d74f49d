import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactNode } from 'react'
import { ActivityIndicator, KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { radius, space } from '@/theme/tokens'
import { themedStyles, useColors } from '@/theme/use-theme'

interface EntryFrameProps {
  title: string
  explanation: string
  children: ReactNode
}

/** The frame of the screens that come before the app. */
export function EntryFrame({ title, explanation, children }: EntryFrameProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const safe = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg }
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.centre, safe]}>
        <View style={styles.card}>
          <View style={styles.mark}>
            <Icon glyph={MessagesSquare} tone="inverse" size={22} />
          </View>
          <View style={styles.words}>
            <Txt role="heading" variant="title">
              {title}
            </Txt>
            <Txt tone="secondary">{explanation}</Txt>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

export function Restoring(): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.screen, styles.centre]}>
      <ActivityIndicator aria-label="Loading" color={useColors().secondary} />
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  screen: { flex: 1, backgroundColor: wide ? colors.bar : colors.content },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    ...(wide && {
      padding: space.xl,
      borderWidth: 1,
      borderColor: colors.hairline,
      borderRadius: radius.sheet,
      backgroundColor: colors.content,
    }),
  },
  mark: { alignSelf: 'flex-start', padding: 11, borderRadius: radius.card, backgroundColor: colors.text },
  words: { gap: space.sm, paddingBottom: space.sm },
}))
