import BellRing from 'lucide-react-native/icons/bell-ring'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useRef } from 'react'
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

const DOUBLE_TAP_MS = 500

/** The latest reminder that waits for an answer. It stays, so it has a place in the page and covers nothing. */
export function RingBanner(): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const now = useNow()
  const waiting = useUnanswered()
  const finishedAt = useRef(0)
  const [rung] = waiting
  if (!useIsFrontTab() || !rung) return null

  // The next reminder takes this one's place at once, right under the second half of a double tap.
  const finish = (): void => {
    if (Date.now() - finishedAt.current < DOUBLE_TAP_MS) return
    finishedAt.current = Date.now()
    void finishRung(rung)
  }
  const others = waiting.length - 1
  const dismiss = (
    <IconButton
      icon={X}
      label={others ? `Dismiss ${waiting.length} reminders` : 'Dismiss reminder'}
      onPress={() => dismissRings(waiting)}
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
        <Button label="Snooze" grow={!wide} style={styles.snooze} onPress={() => void snoozeRung(rung)} />
        <Button variant="primary" label="Done" grow={!wide} onPress={finish} />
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
