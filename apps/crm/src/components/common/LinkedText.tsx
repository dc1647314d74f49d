import { openURL } from 'expo-linking'
import type { ComponentProps, ReactNode } from 'react'
import { type GestureResponderEvent, Platform, Text } from 'react-native'
import { showToast } from '@/components/ui/Toast'
import { Txt } from '@/components/ui/Txt'
import { cutText, type TextRange } from '@/lib/text-ranges'
import { themedStyles } from '@/theme/use-theme'

interface AddressLink extends TextRange {
  kind: 'phone' | 'email' | 'link'
  /** The number, address or URL, which may be tidier than what was typed. */
  value: string
}

interface ActionLink extends TextRange {
  kind: 'action'
  run: () => void
}

export type TextLink = AddressLink | ActionLink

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
  /** The index of the mark that the reader is at. */
  currentMark?: number
}

function openWebPage(url: string): void {
  openURL(url).catch(() => showToast('This link could not be opened'))
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

/** Amid Arabic, 312-555-0142 would be drawn as 0142-555-312. A browser has `dir` for that, and a phone these marks. */
function leftToRight(parts: ReactNode[], around: string): ReactNode[] {
  return Platform.OS !== 'web' && RIGHT_TO_LEFT.test(around) ? ['\u2066', ...parts, '\u2069'] : parts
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
  currentMark,
  ...txt
}: LinkedTextProps): ReactNode {
  const styles = useStyles()
  const usable = links.filter(
    (link) => link.kind === 'action' || (link.kind === 'link' ? isWebAddress(link.value) : onContact),
  )
  const current = currentMark === undefined ? undefined : marks[currentMark]

  const marked = (part: TextRange): ReactNode[] =>
    cutText(part, marks).map(({ start, end, range }) =>
      range ? (
        <Text key={start} testID="match" style={range.start === current?.start ? styles.currentMark : styles.mark}>
          {text.slice(start, end)}
        </Text>
      ) : (
        text.slice(start, end)
      ),
    )

  const linkProps = (link: TextLink): object => {
    if (link.kind === 'action') {
      return { role: 'button', onPress: link.run, ...(Platform.OS !== 'web' && { onLongPress: onLinkLongPress }) }
    }
    const { kind, value } = link
    const onPress = (event?: GestureResponderEvent): void => {
      event?.preventDefault()
      if (kind === 'link') openWebPage(value)
      else onContact?.(kind === 'phone' ? 'call' : 'email', value)
    }
    if (Platform.OS !== 'web') return { onPress, onLongPress: onLinkLongPress }
    // Real anchors, so that the keyboard and the browser's own menu work.
    if (kind === 'link') return { dir: 'ltr', href: value, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    return {
      dir: 'ltr',
      href: `${kind === 'phone' ? 'tel' : 'mailto'}:${encodeURI(value).replace(/[?#&]/g, encodeURIComponent)}`,
      onPress,
    }
  }

  return (
    <Txt {...txt}>
      {cutText({ start: 0, end: text.length }, usable).flatMap((part) =>
        part.range ? (
          <Text key={`link ${part.start}`} role="link" style={styles.link} {...linkProps(part.range)}>
            {leftToRight(marked(part), text)}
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
