import { createContext, type ReactNode, type Ref, use } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { Txt } from './Txt'

/** A strip that the shell puts at the top of every page, under the status bar. */
export const PageNotice = createContext<ReactNode>(null)

interface PageProps {
  /** Without one, the page draws no header. */
  title?: string
  /** At the end of the title's line. */
  actions?: ReactNode
  /** Puts the children in a padded column that scrolls. Leave it off for a page that holds its own list. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  /** For a side pane, which has a phone's margins on a wide screen too. */
  narrow?: boolean
  /** A bar at the bottom, which stays above the keyboard. */
  footer?: ReactNode
  children?: ReactNode
}

/** The frame of a screen: its title, the safe areas and room for the keyboard. */
export function Page({ title, actions, scroll, scrollRef, narrow, footer, children }: PageProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // On a wide screen the shell's card already keeps clear of the edges.
  const safe = useWide() ? null : { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, safe]}>
      {use(PageNotice)}
      {title ? (
        <View style={[styles.header, narrow && styles.narrow]}>
          <View style={styles.title}>
            <Txt role="heading" variant="title" numberOfLines={1}>
              {title}
            </Txt>
          </View>
          {actions}
        </View>
      ) : null}
      {scroll ? (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  )
}

/** A row of buttons within thumb reach, for a screen that has no tab bar under it. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>{children}</View>
}

const useStyles = themedStyles((colors, wide) => {
  const paddingHorizontal = wide ? space.lg : space.md
  return {
    page: { flex: 1, backgroundColor: colors.content },
    // On a small phone, or with large text, the actions drop below the title.
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, paddingHorizontal },
    narrow: { paddingHorizontal: space.md },
    title: { minHeight: 60, flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
    column: {
      flexGrow: 1,
      width: '100%',
      maxWidth: size.reading,
      gap: space.md,
      paddingHorizontal,
      paddingTop: space.sm,
      paddingBottom: space.xl,
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal,
      paddingTop: space.sm,
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: wide ? colors.content : colors.bar,
    },
  }
})
