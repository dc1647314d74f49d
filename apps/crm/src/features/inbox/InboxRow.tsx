import type { InboxEvent, LeadEventType } from '@leadcrm/contract/events'
import { shorten } from '@leadcrm/contract/text'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { leadHref, type LeadTab } from '@/components/common/lead-links'
import { UnreadRow } from '@/components/common/UnreadRow'
import { Txt } from '@/components/ui/Txt'
import { formatAge } from '@/lib/time'
import { space } from '@/theme/tokens'

/** Where the change can be seen. Anything else opens where the lead usually does. */
const TAB_FOR: Partial<Record<LeadEventType, LeadTab>> = {
  status_changed: 'activity',
  note_added: 'activity',
  file_added: 'files',
}

export function InboxRow({ event, now }: { event: InboxEvent; now: number }): ReactNode {
  const tab = TAB_FOR[event.type]
  // Its summary already says where it came from.
  const arrival = event.type === 'created' && event.actor === 'operator'
  return (
    <UnreadRow testID="inbox-row" unread={!event.read} href={leadHref(event.lead_id, tab && { tab })}>
      <View style={styles.line}>
        <Txt weight={event.read ? 'medium' : 'semibold'} numberOfLines={1} style={styles.name}>
          {event.lead_name}
        </Txt>
        <Txt variant="caption" tone="secondary" tabular>
          {formatAge(event.created_at, now)}
        </Txt>
      </View>
      <Txt variant="secondary" tone="secondary" numberOfLines={2}>
        {!arrival && `${event.actor_name} · `}
        {shorten(event.summary, 240).replace(/\n+/g, ' · ')}
      </Txt>
    </UnreadRow>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
})
