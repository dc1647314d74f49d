import { type LeadStatus, STATUS_LABELS } from '@leadcrm/contract/leads'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { space, type Tone } from '@/theme/tokens'

/** A status has a shape as well as a colour. */
export const STATUS_LOOKS: Record<LeadStatus, { icon: Glyph; tone: Tone }> = {
  new: { icon: Circle, tone: 'accent' },
  prospecting: { icon: CircleDotDashed, tone: 'warning' },
  qualified: { icon: CircleDot, tone: 'violet' },
  closed: { icon: CircleCheck, tone: 'success' },
  lost: { icon: CircleSlash, tone: 'secondary' },
}

export function StatusBadge({ status, large }: { status: LeadStatus; large?: boolean }): ReactNode {
  const { icon, tone } = STATUS_LOOKS[status]
  return (
    <View style={styles.badge}>
      <Icon glyph={icon} tone={tone} size={large ? 14 : 12} />
      <Txt variant={large ? 'secondary' : 'caption'} weight="medium" tone={tone}>
        {STATUS_LABELS[status]}
      </Txt>
    </View>
  )
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs } })
