import { ringKey } from '@leadcrm/contract/reminders'
import BellRing from 'lucide-react-native/icons/bell-ring'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { useIsFrontTab } from '@/platform/front-tab'
import { radius, space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { dismissRings, useUnanswered } from './agenda'
import { finishRung, openRung, snoozeRung } from './answers'

const TIME_TO_NOTICE_MS = 500

/**
 * Another reminder can take the banner under a finger: a new one, or the next one during a double tap. Wraps a press
 * so that it does nothing just after that.
 */
function useAimedAt(subject: string | undefined): (press: () => unknown) => () => void {
  const shown = useRef({ subject, replacedAt: 0 })
  useLayoutEffect(() => {
    const before = shown.current.subject
    shown.current = { subject, replacedAt: before && before !== subject ? Date.now() : 0 }
  }, [subject])
  return (press) => () => {
    if (Date.now() - shown.current.replacedAt >= TIME_TO_NOTICE_MS) press()
  }
}

/** The latest reminder that waits for an answer. It stays, so it has a place in the page and covers nothing. */
export function RingBanner(): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const now = useNow()
  const waiting = useUnanswered()
  const [rung] = waiting
  const aimed = useAimedAt(rung && ringKey(rung))
  if (!useIsFrontTab() || !rung) return null

  const others = waiting.length - 1
  const dismiss = (
    <IconButton
      icon={X}
      label={others ? `Dismiss ${waiting.length} reminders` : 'Dismiss reminder'}
      onPress={aimed(() => dismissRings(waiting))}
    />
  )
  return (
    <View role="alert" testID="ring-banner" style={styles.banner}>
      <View style={styles.subject}>
        <Tappable feedback="row" onPress={() => openRung(rung)} frameStyle={styles.grow} style={styles.open}>
          <Icon glyph={BellRing} tone="danger" label="Reminder" />
          <View style={styles.grow}>
            <Txt weight="medium" numberOfLines={2}>
              {rung.title}
            </Txt>
            <Txt variant="secondary" tone="secondary" tabular>
              {rung.lead_name} · {formatMoment(rung.remind_at, now)}
            </Txt>
          </View>
        </Tappable>
        {!wide && dismiss}
      </View>
      <View style={styles.answers}>
        {others > 0 && <Button variant="plain" label={`${others} more`} href="/reminders" />}
        <Button label="Snooze" grow={!wide} style={styles.snooze} onPress={aimed(() => snoozeRung(rung))} />
        <Button variant="primary" label="Done" grow={!wide} onPress={aimed(() => finishRung(rung))} />
      </View>
      {wide && dismiss}
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  banner: {
    ...(wide
      ? {
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.sm,
          borderBottomWidth: 1,
          borderColor: colors.hairline,
        }
      : { marginHorizontal: space.sm, marginTop: space.sm, borderRadius: radius.card }),
    padding: space.xs,
    backgroundColor: colors.panel,
  },
  subject: { ...(wide && { flex: 1 }), flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  open: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: wide ? 12 : space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  answers: { flexDirection: 'row', gap: space.sm, padding: wide ? 0 : space.xs },
  snooze: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.content },
}))
