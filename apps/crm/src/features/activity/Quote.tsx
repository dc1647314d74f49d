import type { Note } from '@leadcrm/contract/notes'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { leadHref } from '@/components/common/lead-links'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

export function Quote({ text }: { text: string }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.quote}>
      <Txt variant="secondary" tone="secondary" numberOfLines={3}>
        {text}
      </Txt>
    </View>
  )
}

/** The chat message that a note or task was made from. It leads back to that message. */
export function QuoteLink({ of }: { of: Pick<Note, 'lead_id' | 'message_id' | 'quote'> }): ReactNode {
  const { lead_id, message_id, quote } = of
  if (!message_id || !quote) return null
  return (
    <Tappable
      href={leadHref(lead_id, { tab: 'transcript', message: message_id })}
      aria-label={`Show in chat: ${quote}`}
      feedback="row"
      frameStyle={{ paddingVertical: space.xs }}
    >
      <Quote text={quote} />
    </Tappable>
  )
}

const useStyles = themedStyles((colors) => ({
  quote: { paddingLeft: space.sm, paddingVertical: 2, borderLeftWidth: 2, borderColor: colors.edge },
}))
