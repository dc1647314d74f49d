import { MESSAGES } from '@leadcrm/contract/errors'
import { EDITABLE_FIELDS, type EditableField, FIELD_LABELS, STATUS_LABELS } from '@leadcrm/contract/leads'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { useWebsiteLabels } from '../lead-queries'
import type { FormValues } from './form-values'

interface ConflictNoticeProps {
  mine: Partial<FormValues>
  onReapply: () => void
  onDrop: () => void
}

export function ConflictNotice({ mine, onReapply, onDrop }: ConflictNoticeProps): ReactNode {
  const websites = useWebsiteLabels()
  const shown: Partial<Record<EditableField, string>> = {
    ...mine,
    status: mine.status && STATUS_LABELS[mine.status],
    website_id: mine.website_id && websites.get(mine.website_id),
  }
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title={MESSAGES.changedElsewhere}
      message="The form now shows the latest details. These changes of yours are not saved yet:"
    >
      <View style={styles.changes}>
        {EDITABLE_FIELDS.filter((field) => field in mine).map((field) => (
          <Txt key={field} variant="secondary" numberOfLines={4} selectable>
            {FIELD_LABELS[field]}: {shown[field] || '(removed)'}
          </Txt>
        ))}
      </View>
      <View style={styles.actions}>
        <Button variant="primary" label="Re-apply my changes" onPress={onReapply} />
        <Button label="Drop them" onPress={onDrop} />
      </View>
    </Banner>
  )
}

const styles = StyleSheet.create({
  changes: { gap: 2, paddingVertical: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
