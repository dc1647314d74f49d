import type { Lead } from '@leadcrm/contract/leads'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import { BackButton } from '@/components/common/BackButton'
import { Button } from '@/components/ui/Button'
import { Txt } from '@/components/ui/Txt'
import { RemindMe } from '@/features/reminders/RemindMe'
import { useArrivalFocus } from '@/lib/use-arrival-focus'
import { useNow } from '@/lib/use-now'
import { space } from '@/theme/tokens'
import { themedStyles, useRoomy, useWide } from '@/theme/use-theme'
import { useWebsiteLabels } from '../lead-queries'
import { waiting } from '../next-step'
import { useContact } from '../use-contact'
import { StatusPicker } from './StatusPicker'

const CHANNELS = [
  { channel: 'call', label: 'Call', icon: Phone },
  { channel: 'text', label: 'Text', icon: MessageCircle },
  { channel: 'email', label: 'Email', icon: Mail },
] as const

export function LeadHeader({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const roomy = useRoomy()
  const website = useWebsiteLabels().get(lead.website_id)
  const contact = useContact(lead)
  const wait = waiting(lead, useNow())
  const first = CHANNELS.find(({ channel }) => contact.can(channel))?.channel
  const start = useRef<View>(null)
  useArrivalFocus(start)

  return (
    <View ref={start} style={[styles.header, roomy && styles.oneLine]}>
      <View style={[styles.identity, roomy && styles.grow]}>
        <BackButton to="/leads" frameStyle={styles.back} />
        <View style={styles.grow}>
          <Txt role="heading" variant={wide ? 'title' : 'heading'} numberOfLines={1}>
            {lead.name}
          </Txt>
          {!roomy && (
            <Txt variant="caption" tone="secondary" numberOfLines={1}>
              {website}
              {wait && <Txt variant="caption" tone={wait.tone}>{` · ${wait.text}`}</Txt>}
            </Txt>
          )}
        </View>
        {!roomy && <StatusPicker lead={lead} />}
      </View>
      <View style={styles.channels}>
        {CHANNELS.map(({ channel, label, icon }) => (
          <Button
            key={channel}
            label={label}
            icon={icon}
            variant={channel === first ? 'primary' : 'secondary'}
            grow={!wide}
            disabled={!contact.can(channel)}
            onPress={() => contact.start(channel)}
          />
        ))}
        <RemindMe lead={lead} />
      </View>
    </View>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  header: { paddingHorizontal: wide ? space.lg : space.md },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  identity: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  back: { marginLeft: -14, marginRight: -space.sm },
  grow: { flex: 1 },
  channels: { flexDirection: 'row', gap: space.sm },
}))
