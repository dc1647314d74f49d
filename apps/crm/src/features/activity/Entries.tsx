import type { LeadEvent } from '@leadcrm/contract/events'
import type { Lead } from '@leadcrm/contract/leads'
import { type ContactOutcome, type Note, OUTCOME_LABELS } from '@leadcrm/contract/notes'
import type { Task } from '@leadcrm/contract/tasks'
import { isSameDay } from 'date-fns/isSameDay'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Paperclip from 'lucide-react-native/icons/paperclip'
import PenLine from 'lucide-react-native/icons/pen-line'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'
import Plus from 'lucide-react-native/icons/plus'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Voicemail from 'lucide-react-native/icons/voicemail'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Txt } from '@/components/ui/Txt'
import { NoteText } from '@/features/notes/NoteText'
import { formatClock, formatMoment } from '@/lib/time'
import { size, space, type Tone } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { LongText } from './LongText'
import { useNameOf } from './use-name-of'

export interface EntryProps {
  now: number
  highlighted?: boolean
  actions?: ReactNode
}

interface Deed {
  icon: Glyph
  did: string
}

const CONTACTS: Record<ContactOutcome, Deed> = {
  reached: { icon: PhoneCall, did: `called · ${OUTCOME_LABELS.reached}` },
  voicemail: { icon: Voicemail, did: `called · ${OUTCOME_LABELS.voicemail}` },
  no_answer: { icon: PhoneMissed, did: `called · ${OUTCOME_LABELS.no_answer}` },
  texted: { icon: MessageCircle, did: 'texted' },
  emailed: { icon: Mail, did: 'emailed' },
}

const EVENTS: Record<LeadEvent['type'], Deed> = {
  created: { icon: Plus, did: 'added the lead' },
  updated: { icon: PenLine, did: 'updated the lead' },
  status_changed: { icon: CircleDotDashed, did: 'changed the status' },
  note_added: { icon: StickyNote, did: 'added a note' },
  file_added: { icon: Paperclip, did: 'added a file' },
}

export function NoteEntry({ lead, note, ...entry }: EntryProps & { lead: Lead; note: Note }): ReactNode {
  const nameOf = useNameOf()
  const { icon, did } = note.outcome ? CONTACTS[note.outcome] : EVENTS.note_added
  const line = `${nameOf(note.author_id, note.author_name)} ${did}${note.edited_at ? ' · edited' : ''}`
  const bare = note.outcome && note.body === OUTCOME_LABELS[note.outcome]
  return (
    <Entry {...entry} icon={icon} line={line} at={note.created_at}>
      {!bare && <NoteText lead={lead} note={note} unfolded={Boolean(entry.highlighted)} />}
    </Entry>
  )
}

export function CompletedEntry({ task, ...entry }: EntryProps & { task: Task }): ReactNode {
  const line = `${useNameOf()(task.done_by, task.done_by_name)} completed a task`
  return (
    <Entry {...entry} icon={CircleCheck} tone="success" line={line} at={task.done_at!}>
      <Txt selectable>{task.title}</Txt>
    </Entry>
  )
}

export function EventEntry({ event, now }: { event: LeadEvent; now: number }): ReactNode {
  const nameOf = useNameOf()
  const { type, actor, summary, created_at } = event
  if (type === 'created' && actor === 'operator') {
    return <Entry icon={MessageSquare} line={summary} at={created_at} now={now} />
  }
  const move = type === 'status_changed' ? /^Status: (.+) → (.+)$/.exec(summary) : null
  const line = `${nameOf(event.actor_id, event.actor_name)} ${move ? `moved ${move[1]} to ${move[2]}` : EVENTS[type].did}`
  return (
    <Entry icon={EVENTS[type].icon} line={line} at={created_at} now={now}>
      {type !== 'created' && !move && <LongText variant="secondary" text={summary} />}
    </Entry>
  )
}

interface FrameProps extends EntryProps {
  icon: Glyph
  tone?: Tone
  /** Who did what. */
  line: string
  at: string
  children?: ReactNode
}

function Entry({ icon, tone, line, at, now, highlighted, actions, children }: FrameProps): ReactNode {
  const styles = useStyles()
  return (
    <View
      testID="history-entry"
      aria-current={highlighted || undefined}
      style={[styles.entry, highlighted && styles.lit]}
    >
      <View style={styles.icon}>
        <Icon glyph={icon} tone={tone} size={16} />
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt variant="secondary" tone="secondary" style={styles.deed}>
            {line}
          </Txt>
          <Txt variant="caption" tone="secondary" tabular>
            {isSameDay(at, now) ? formatClock(at) : formatMoment(at, now)}
          </Txt>
        </View>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  entry: { minHeight: size.target, flexDirection: 'row', paddingLeft: wide ? space.lg : space.md },
  lit: { backgroundColor: colors.panel, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  icon: { width: 33, paddingLeft: 3, paddingTop: 14 },
  words: { flex: 1, gap: 2, paddingTop: 13, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  deed: { flex: 1 },
  actions: { width: size.target, marginRight: (wide ? space.lg : space.md) - 11 },
}))
