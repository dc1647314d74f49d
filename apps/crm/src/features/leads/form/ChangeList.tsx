import { EDITABLE_FIELDS, type EditableField, FIELD_LABELS, STATUS_LABELS } from '@leadcrm/contract/leads'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { useWebsiteLabels } from '../lead-queries'
import type { FormValues } from './form-values'

/** What the user changed and has not saved, a line for each field. `lines` cuts a long one short. */
export function ChangeList({ changes, lines }: { changes: Partial<FormValues>; lines?: number }): ReactNode {
  const websites = useWebsiteLabels()
  const shown: Partial<Record<EditableField, string>> = {
    ...changes,
    status: changes.status && STATUS_LABELS[changes.status],
    website_id: changes.website_id && websites.get(changes.website_id),
  }
  return (
    <View style={styles.changes}>
      {EDITABLE_FIELDS.filter((field) => field in changes).map((field) => (
        <Txt key={field} variant="secondary" numberOfLines={lines} selectable>
          {FIELD_LABELS[field]}: {shown[field] || '(removed)'}
        </Txt>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ changes: { gap: 2, paddingVertical: space.sm } })
