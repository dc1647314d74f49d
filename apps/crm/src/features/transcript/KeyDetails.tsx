import type { Lead } from '@leadcrm/contract/leads'
import type { ChatMentions } from '@leadcrm/contract/mentions'
import { router } from 'expo-router'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useRelatedLeads } from '@/features/leads/lead-queries'
import { rowsOf } from '@/lib/paging'
import { radius, space } from '@/theme/tokens'
import { themedStyles, useRoomy } from '@/theme/use-theme'
import { askedTime } from './asked-time'
import { contactDetails } from './contact-details'
import { ContactDetailRow } from './ContactDetailRow'
import { DetailRow } from './DetailRow'
import { TimeDetail } from './TimeDetail'

const AT_FIRST = 2
/** Any more are still tappable in the chat itself. */
const AT_MOST = 30
const SHARE_OF_SCREEN = 0.3

interface KeyDetailsProps {
  lead: Lead
  mentions: ChatMentions
  now: number
  onShow: (messageId: string) => void
}

/** When to follow up and how to reach the visitor, as they said it in the chat. */
export function KeyDetails({ lead, mentions, now, onShow }: KeyDetailsProps): ReactNode {
  const styles = useStyles()
  const { height } = useWindowDimensions()
  const [expanded, setExpanded] = useState(false)
  const time = askedTime(mentions, now)
  const contacts = contactDetails(mentions.items).slice(0, AT_MOST)
  // A button that hides one row would take the room of that row.
  const folds = contacts.length > AT_FIRST + 1
  const related = useRelatedLeads(lead.id)
  // With room for it, Info is beside the chat and lists them already.
  const others = useRoomy() ? 0 : rowsOf(related.data).length
  if (!time && contacts.length === 0 && others === 0) return null

  return (
    <View role="region" aria-label="Key details" style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * SHARE_OF_SCREEN }}
        contentContainerStyle={styles.rows}
      >
        {time && <TimeDetail lead={lead} time={time} onShow={() => onShow(time.messageId)} />}
        {(folds && !expanded ? contacts.slice(0, AT_FIRST) : contacts).map((detail) => (
          <ContactDetailRow key={detail.value} lead={lead} detail={detail} onShow={() => onShow(detail.messageId)} />
        ))}
        {folds && (
          <Button
            variant="plain"
            tone="secondary"
            label={expanded ? 'Show fewer' : `Show ${contacts.length - AT_FIRST} more`}
            aria-expanded={expanded}
            onPress={() => setExpanded(!expanded)}
          />
        )}
        {others > 0 && (
          <DetailRow
            icon={Users}
            text="Returning visitor"
            remark={`${others}${related.hasNextPage ? '+' : ''} other ${others === 1 ? 'lead' : 'leads'}`}
            hint="Show in Info"
            onShow={() => router.setParams({ tab: 'info', message: undefined })}
          />
        )}
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  card: { marginTop: wide ? space.md : 12, borderRadius: radius.card, backgroundColor: colors.panel },
  rows: { paddingHorizontal: space.xs, paddingVertical: 2 },
}))
