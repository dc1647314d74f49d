import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { LinkedText, type TextLink } from '@/components/common/LinkedText'
import { Txt } from '@/components/ui/Txt'
import { findRanges } from '@/lib/text-ranges'
import { formatClock, formatDay } from '@/lib/time'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { BubbleFrame } from './BubbleFrame'
import { authorOf, type ChatRow } from './chat-rows'
import type { MessageAction } from './message-actions'
import { MessageFootnote } from './MessageFootnote'

interface MessageRowProps extends ChatRow {
  visitorName: string
  now: number
  links: TextLink[] | undefined
  /** The text being found in this chat. */
  wanted: string
  /** This is the message that was asked for. */
  asked: boolean
  /** Which of its matches the reader is at, if any. */
  match: number | undefined
  actions: MessageAction[]
  onMenu: (message: TranscriptMessage) => void
  onContact: (channel: 'call' | 'email', address: string) => void
}

export function MessageRow(props: MessageRowProps): ReactNode {
  const { message, startsDay, startsNew, endsRun, visitorName, now, links, wanted, asked, match, actions } = props
  const styles = useStyles()
  const { sender, text, sent_at } = message
  const system = sender === 'system'
  const byline = `${authorOf(message, visitorName)} · ${formatClock(sent_at)}`
  const openMenu = (): void => props.onMenu(message)

  return (
    <View>
      {startsDay && <Divider label={formatDay(sent_at, now)} />}
      {startsNew && <Divider label="New messages" accent />}
      <View
        testID={system ? 'system-message' : 'message'}
        aria-current={asked || match !== undefined || undefined}
        style={[styles[sender], endsRun ? styles.runEnd : styles.inRun]}
      >
        <BubbleFrame
          message={message}
          byline={byline}
          actions={actions}
          onMenu={openMenu}
          style={[styles.bubble, styles[`${sender}Bubble`], asked && styles.pointed]}
        >
          <LinkedText
            {...(system && { variant: 'caption', tone: 'secondary', centered: true })}
            testID="message-text"
            // On a phone, selecting would swallow the long press, so it is done in the sheet that the press opens.
            selectable={Platform.OS === 'web'}
            text={text}
            links={links}
            marks={findRanges(text, wanted)}
            currentMark={match}
            onContact={props.onContact}
            onLinkLongPress={openMenu}
          />
        </BubbleFrame>
        <MessageFootnote message={message} />
        {endsRun && !system && (
          <Txt variant="caption" tone="secondary" tabular style={styles.byline}>
            {byline}
          </Txt>
        )}
      </View>
    </View>
  )
}

function Divider({ label, accent }: { label: string; accent?: boolean }): ReactNode {
  const styles = useStyles()
  const rule = <View style={[styles.rule, accent && styles.accentRule]} />
  return (
    <View testID="divider" style={styles.divider}>
      {rule}
      <Txt role="heading" aria-level={3} variant="caption" weight="medium" tone={accent ? 'accent' : 'secondary'}>
        {label}
      </Txt>
      {rule}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  visitor: { alignItems: 'flex-start' },
  operator: { alignItems: 'flex-end' },
  system: { alignItems: 'center' },
  inRun: { paddingVertical: 2 },
  runEnd: { paddingTop: 2, paddingBottom: 10 },
  bubble: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  visitorBubble: { minHeight: 36, backgroundColor: colors.fill, borderBottomLeftRadius: space.xs },
  operatorBubble: { minHeight: 36, borderColor: colors.edge, borderBottomRightRadius: space.xs },
  systemBubble: { paddingVertical: 2 },
  pointed: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  byline: { paddingTop: space.xs, paddingHorizontal: space.xs },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: 2, paddingBottom: 10 },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  accentRule: { backgroundColor: colors.accent },
}))
