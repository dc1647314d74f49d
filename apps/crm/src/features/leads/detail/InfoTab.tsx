import type { Lead } from '@leadcrm/contract/leads'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMe } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { Button } from '@/components/ui/Button'
import { Txt } from '@/components/ui/Txt'
import { NextStepPanel } from '@/features/follow-up/NextStepPanel'
import { formatMoney } from '@/lib/money'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { size, space } from '@/theme/tokens'
import { useRoomy, useWide } from '@/theme/use-theme'
import { useWebsiteLabels } from '../lead-queries'
import { useContact } from '../use-contact'
import { DeleteLead } from './DeleteLead'
import { InfoRow, InfoSection } from './InfoParts'
import { SameVisitor } from './SameVisitor'
import { StatusPicker } from './StatusPicker'

/** A longer name may be cut short in the header. */
const SHORT_NAME = 20

export function InfoTab({ lead }: { lead: Lead }): ReactNode {
  const wide = useWide()
  const roomy = useRoomy()
  const insets = useSafeAreaInsets()
  const now = useNow()
  const online = useCanSave()
  const currency = useMe().data?.account.currency
  const website = useWebsiteLabels().get(lead.website_id)
  const contact = useContact(lead)

  /** A chat lead's phone and email are kept as the visitor typed them, usable or not. */
  const reachable = (channel: 'call' | 'email', value: string | null, flag: string): object =>
    contact.can(channel) ? { value, onPress: () => contact.start(channel) } : { value, flag: value ? flag : undefined }

  const edit = (
    <Button
      variant="plain"
      label="Edit"
      disabled={!online}
      onPress={() => router.navigate({ pathname: '/leads/[id]/edit', params: { id: lead.id } })}
      frameStyle={styles.edit}
    />
  )

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.info,
        { paddingHorizontal: wide && !roomy ? space.lg : space.md, paddingBottom: insets.bottom + space.lg },
      ]}
    >
      {roomy && (
        <View style={styles.top}>
          <Txt role="heading" aria-level={2} weight="semibold">
            Info
          </Txt>
          {edit}
        </View>
      )}
      {!online && (
        <Txt variant="secondary" tone="secondary" style={styles.note}>
          {"You can't edit while offline."}
        </Txt>
      )}
      <InfoRow label="Status">
        <View style={styles.top}>
          <StatusPicker lead={lead} />
          {!roomy && edit}
        </View>
      </InfoRow>
      {lead.name.length > SHORT_NAME && <InfoRow label="Name" value={lead.name} />}
      <InfoRow label="Website" value={website} />
      <InfoRow label="Email" {...reachable('email', lead.email, 'Not a valid email address')} />
      <InfoRow label="Phone" {...reachable('call', lead.phone, 'Not a valid phone number')} />
      <InfoRow label="Company" value={lead.company} />
      <InfoRow
        label="Value"
        value={currency && lead.value_cents !== null ? formatMoney(lead.value_cents, currency) : null}
      />
      <InfoRow
        label="Source"
        value={`${lead.source === 'chat' ? 'Chat' : 'Manual'} · ${formatMoment(lead.created_at, now)}`}
      />
      {lead.details ? (
        <InfoSection title="Details">
          <Txt selectable>{lead.details}</Txt>
        </InfoSection>
      ) : null}
      <InfoSection title="Next step">
        <NextStepPanel lead={lead} now={now} />
      </InfoSection>
      <SameVisitor lead={lead} />
      <DeleteLead lead={lead} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  info: { maxWidth: size.reading, paddingTop: space.xs },
  note: { paddingVertical: space.sm },
  top: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  edit: { marginRight: -space.sm },
})
