import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import type { ReactNode } from 'react'
import { Platform, ScrollView, TextInput, View } from 'react-native'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { Txt } from '@/components/ui/Txt'
import { formatMoment } from '@/lib/time'
import { radius, space } from '@/theme/tokens'
import { themedStyles, useTypeScale } from '@/theme/use-theme'
import { authorOf } from './chat-rows'
import type { MessageAction } from './message-actions'

interface MessageSheetProps {
  message: TranscriptMessage
  visitorName: string
  now: number
  actions: MessageAction[]
  onClose: () => void
}

/** One message, to select from or act on. */
export function MessageSheet({ message, visitorName, now, actions, onClose }: MessageSheetProps): ReactNode {
  const styles = useStyles()
  const { body } = useTypeScale()
  return (
    <Sheet open title={`${authorOf(message, visitorName)} · ${formatMoment(message.sent_at, now)}`} onClose={onClose}>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.quote} contentContainerStyle={styles.inset}>
        {Platform.OS === 'ios' ? (
          // Plain text on iOS can only be copied whole.
          <TextInput readOnly multiline scrollEnabled={false} value={message.text} style={[body, styles.text]} />
        ) : (
          <Txt selectable>{message.text}</Txt>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {actions.map(({ label, icon, run }) => (
          <MenuRow
            key={label}
            label={label}
            icon={icon}
            onPress={() => {
              onClose()
              run(message)
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}

const useStyles = themedStyles((colors) => ({
  quote: { maxHeight: 200, borderRadius: radius.card, backgroundColor: colors.fill },
  inset: { paddingHorizontal: 12, paddingVertical: space.sm },
  text: { padding: 0, color: colors.text },
  actions: { marginTop: -space.sm },
}))
