import type { Lead } from '@leadcrm/contract/leads'
import type { Note } from '@leadcrm/contract/notes'
import PenLine from 'lucide-react-native/icons/pen-line'
import Pin from 'lucide-react-native/icons/pin'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import type { FormDraft } from '@/features/follow-up/drafts'
import { openSheet } from '@/features/follow-up/sheets'
import { NoteText } from '@/features/notes/NoteText'
import { formatMoment } from '@/lib/time'
import { radius, space, type Tone } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import type { EntryProps } from './Entries'
import { useNameOf } from './use-name-of'

const DRAFT_NAMES: Record<FormDraft['kind'], string> = {
  note: 'Draft note',
  task: 'Draft task',
  contact: 'Draft follow-up',
}

export function PinnedCard({
  lead,
  note,
  now,
  highlighted,
  actions,
}: EntryProps & { lead: Lead; note: Note }): ReactNode {
  const styles = useStyles()
  const author = useNameOf()(note.author_id, note.author_name)
  const caption = `Pinned · ${author} · ${formatMoment(note.created_at, now)}${note.edited_at ? ' · edited' : ''}`
  return (
    <View
      testID="pinned-note"
      aria-current={highlighted || undefined}
      style={[styles.margins, styles.pinned, highlighted && styles.lit]}
    >
      <View style={styles.words}>
        <Caption icon={Pin} text={caption} />
        <NoteText lead={lead} note={note} unfolded={Boolean(highlighted)} />
      </View>
      {actions}
    </View>
  )
}

/** Something typed and not saved. It stays here until it is saved or discarded. */
export function DraftCard({ leadId, draft }: { leadId: string; draft: FormDraft }): ReactNode {
  const styles = useStyles()
  const { kind, id, failure } = draft
  const words =
    kind === 'task' ? draft.title : draft.body || (kind === 'contact' ? draft.next?.title : draft.message?.text)
  return (
    <Tappable
      feedback="row"
      onPress={() => openSheet({ kind, leadId, draftId: id })}
      frameStyle={styles.margins}
      style={styles.draft}
    >
      <Caption
        icon={PenLine}
        tone={failure ? 'danger' : 'secondary'}
        text={`${DRAFT_NAMES[kind]} · ${failure ? `Not saved. ${failure}` : 'Only on this device'}`}
      />
      {words ? <Txt numberOfLines={2}>{words}</Txt> : null}
    </Tappable>
  )
}

function Caption({ icon, text, tone = 'secondary' }: { icon: Glyph; text: string; tone?: Tone }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.caption}>
      <Icon glyph={icon} tone={tone} size={12} />
      <Txt variant="caption" tone={tone} style={styles.captionText}>
        {text}
      </Txt>
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  margins: { marginHorizontal: wide ? space.lg : space.md, marginTop: space.sm },
  pinned: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.card, backgroundColor: colors.panel },
  lit: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  words: { flex: 1, gap: space.xs, padding: 12, paddingRight: 0 },
  draft: {
    gap: space.xs,
    padding: 11,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    borderRadius: radius.card,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flex: 1 },
}))
