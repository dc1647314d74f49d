import { LEAD_STATUSES, STATUS_LABELS } from '@leadcrm/contract/leads'
import type { Report } from '@leadcrm/contract/reports'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { STATUS_LOOKS, StatusBadge } from '@/components/common/StatusBadge'
import { Txt } from '@/components/ui/Txt'
import { useColors } from '@/theme/use-theme'

const THICKNESS = 6
const BAR = { height: THICKNESS, rx: THICKNESS / 2 }

export function StatusBars({ counts }: { counts: Report['by_status'] }): ReactNode {
  const colors = useColors()
  const most = Math.max(1, ...Object.values(counts))
  return LEAD_STATUSES.map((status) => (
    <View
      key={status}
      role="img"
      accessible
      aria-label={`${STATUS_LABELS[status]}: ${counts[status]}`}
      style={styles.bar}
    >
      <View style={styles.line}>
        <StatusBadge large status={status} />
        <Txt variant="secondary" weight="medium" tabular>
          {counts[status].toLocaleString()}
        </Txt>
      </View>
      <Svg width="100%" height={THICKNESS}>
        <Rect {...BAR} width="100%" fill={colors.fill} />
        <Rect {...BAR} width={`${(counts[status] / most) * 100}%`} fill={colors[STATUS_LOOKS[status].tone]} />
      </Svg>
    </View>
  ))
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
})
