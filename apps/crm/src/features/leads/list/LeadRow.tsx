import type { Lead } from '@leadcrm/contract/leads'
import { shorten } from '@leadcrm/contract/text'
import MessageSquare from 'lucide-react-native/icons/message-square'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { leadHref } from '@/components/common/lead-links'
import { StatusBadge } from '@/components/common/StatusBadge'
import { UnreadRow } from '@/components/common/UnreadRow'
import { Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { formatAge } from '@/lib/time'
import { space } from '@/theme/tokens'
import { contactWords, nextStep } from '../next-step'

interface LeadRowProps {
  lead: Lead
  website: string | undefined
  now: number
  /** Shown in the pane beside the list. */
  open: boolean
  /** Reached with j or k. It takes the focus, so that Enter opens it. */
  pointed: boolean
  onBlur: (id: string) => void
}

export function LeadRow({ lead, website, now, open, pointed, onBlur }: LeadRowProps): ReactNode {
  const link = useRef<View>(null)
  const step = nextStep(lead, now)
  const gist = lead.details ?? lead.company ?? lead.email ?? lead.phone ?? 'No details'
  const chat = lead.source === 'chat'
  useEffect(() => {
    if (pointed) link.current?.focus()
  }, [pointed, lead.id])

  return (
    <UnreadRow
      ref={link}
      testID="lead-row"
      href={leadHref(lead.id)}
      unread={lead.unread}
      open={open}
      onBlur={() => onBlur(lead.id)}
    >
      <View style={styles.line}>
        <Txt weight={lead.unread ? 'semibold' : 'medium'} numberOfLines={1} style={styles.grow}>
          {lead.name}
        </Txt>
        <StatusBadge status={lead.status} />
        <Txt variant="caption" tone="secondary" tabular style={styles.age}>
          {formatAge(lead.updated_at, now)}
        </Txt>
      </View>
      <View style={styles.line}>
        <Txt variant="secondary" tone="secondary" numberOfLines={1} style={styles.grow}>
          {shorten(gist, 160).replace(/\s+/g, ' ')}
        </Txt>
        {lead.next_task && lead.last_contact && (
          <Txt variant="caption" tone="secondary" numberOfLines={1} style={styles.step}>
            {contactWords(lead.last_contact)}
          </Txt>
        )}
      </View>
      <View style={[styles.line, styles.last]}>
        <Icon glyph={chat ? MessageSquare : PenLine} size={12} label={chat ? 'Chat lead' : 'Manual lead'} />
        <Txt variant="caption" tone="secondary" numberOfLines={1} style={styles.grow}>
          {website}
        </Txt>
        {step && (
          <Txt variant="caption" tone={step.tone} tabular numberOfLines={1} style={styles.step}>
            {step.text}
          </Txt>
        )}
      </View>
    </UnreadRow>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  last: { gap: space.xs, paddingTop: 1 },
  grow: { flex: 1 },
  age: { minWidth: 26, textAlign: 'right' },
  step: { maxWidth: '60%' },
})
