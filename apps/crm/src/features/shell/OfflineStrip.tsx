import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCanSave, useOffline } from '@/api/connection'
import { Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

export function OfflineStrip(): ReactNode {
  const styles = useStyles()
  const canSave = useCanSave()
  if (!useOffline()) return null
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon glyph={WifiOff} size={14} tone="warning" />
      <Txt variant="secondary" weight="medium" tone="warning">
        Offline
      </Txt>
      <Txt variant="secondary" tone="secondary" style={styles.detail}>
        {canSave ? 'Reconnecting for live updates' : 'Showing what was last loaded'}
      </Txt>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.fill,
  },
  detail: { flexShrink: 1 },
}))
