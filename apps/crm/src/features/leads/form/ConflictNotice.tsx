import { MESSAGES } from '@leadcrm/contract/errors'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { space } from '@/theme/tokens'
import { ChangeList } from './ChangeList'
import type { FormValues } from './form-values'

interface ConflictNoticeProps {
  mine: Partial<FormValues>
  onReapply: () => void
  onDrop: () => void
}

export function ConflictNotice({ mine, onReapply, onDrop }: ConflictNoticeProps): ReactNode {
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title={MESSAGES.changedElsewhere}
      message="The form now shows the latest details. These changes of yours are not saved yet:"
    >
      <ChangeList changes={mine} lines={4} />
      <View style={styles.actions}>
        <Button variant="primary" label="Re-apply my changes" onPress={onReapply} />
        <Button label="Drop them" onPress={onDrop} />
      </View>
    </Banner>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
