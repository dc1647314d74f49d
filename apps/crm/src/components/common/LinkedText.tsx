import { openURL } from 'expo-linking'
import type { ComponentProps, ReactNode } from 'react'
import { type GestureResponderEvent, Platform, Text } from 'react-native'
import { showToast } from '@/components/ui/Toast'
import { Txt } from '@/components/ui/Txt'
import { cutText, type TextRange } from '@/lib/text-ranges'
import { themedStyles } from '@/theme/use-theme'

export interface TextLink extends TextRange {
  kind: 'phone' | 'email' | 'link'
  /** The number, address or URL, which may be tidier than what was typed. */
  value: string
}

interface LinkedTextProps extends Omit<ComponentProps<typeof Txt>, 'children'> {
  text: string
  /** In order. A `link` that is not http or https stays plain text. */
  links?: TextLink[]
  /** Pass `useContact(lead).start`. */
  onContact?: (channel: 'call' | 'email', address: string) => void
  /** A link takes a touch away from whatever is around it, so it has to pass a long press on. */
  onLinkLongPress?: () => void
  /** Search matches, in order. */
  marks?: TextRange[]
  /** These marks are the ones that the reader is at. */
  marksCurrent?: boolean
}

function openWebPage(url: string): void {
  openURL(url).catch(() => showToast('This link could not be opened'))
}

function isWebAddress(url: string): boolean {
  return /^https?:\/\/\S/i.test(url)
}

/** Literal text in which the given phones, emails and web links can be tapped, and search matches stand out. */
export function LinkedText({
  text,
  links = [],
  onContact,
  onLinkLongPress,
  marks = [],
  marksCurrent,
  ...txt
}: LinkedTextProps): ReactNode {
  const styles = useStyles()
  const usable = links.filter(({ kind, value }) => (kind === 'link' ? isWebAddress(value) : onContact))

  const marked = (part: TextRange): ReactNode[] =>
    cutText(part, marks).map(({ start, end, range }) =>
      range ? (
        <Text key={start} testID="match" style={marksCurrent ? styles.currentMark : styles.mark}>
          {text.slice(start, end)}
        </Text>
      ) : (
        text.slice(start, end)
      ),
    )

  const linkProps = ({ kind, value }: TextLink): object => {
    const onPress = (event?: GestureResponderEvent): void => {
      event?.preventDefault()
      if (kind === 'link') openWebPage(value)
      else onContact?.(kind === 'phone' ? 'call' : 'email', value)
    }
    if (Platform.OS !== 'web') return { onPress, onLongPress: onLinkLongPress }
    // Real anchors, so that the keyboard and the browser's own menu work.
    if (kind === 'link') return { href: value, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    return {
      href: `${kind === 'phone' ? 'tel' : 'mailto'}:${encodeURI(value).replace(/[?#&]/g, encodeURIComponent)}`,
      onPress,
    }
  }

  return (
    <Txt {...txt}>
      {cutText({ start: 0, end: text.length }, usable).flatMap((part) =>
        part.range ? (
          <Text key={`link ${part.start}`} role="link" style={styles.link} {...linkProps(part.range)}>
            {marked(part)}
          </Text>
        ) : (
          marked(part)
        ),
      )}
    </Txt>
  )
}

const useStyles = themedStyles((colors) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
  mark: { color: colors.text, backgroundColor: colors.mark, borderRadius: 2 },
  currentMark: { color: colors.onCurrentMark, backgroundColor: colors.currentMark, borderRadius: 2 },
}))
