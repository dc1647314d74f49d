import type { Lead } from '@leadcrm/contract/leads'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { Txt } from '@/components/ui/Txt'
import { openSheet } from '@/features/follow-up/sheets'
import { dueWords } from '@/features/tasks/task-words'
import { TaskRow } from '@/features/tasks/TaskRow'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { DraftCard, PinnedCard } from './Cards'
import { CompletedEntry, EventEntry, NoteEntry } from './Entries'
import type { Change } from './merge'
import { QuoteLink } from './Quote'
import type { Row } from './rows'
import { useNameOf } from './use-name-of'

interface ActivityRowProps {
  row: Row
  lead: Lead
  now: number
  highlighted: boolean
  onMenu: (of: Change) => void
}

export function ActivityRow({ row, lead, now, highlighted, onMenu }: ActivityRowProps): ReactNode {
  const styles = useStyles()
  const nameOf = useNameOf()
  const shared = (of: Change): { now: number; highlighted: boolean; actions: ReactNode } => ({
    now,
    highlighted,
    actions: (
      <IconButton
        icon={Ellipsis}
        size={17}
        label={`Actions for ${of.kind === 'task' ? of.record.title : `note by ${of.record.author_name}`}`}
        aria-haspopup="dialog"
        onPress={() => onMenu(of)}
      />
    ),
  })

  switch (row.type) {
    case 'heading':
      return (
        <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary" style={styles.heading}>
          {row.title}
        </Txt>
      )
    case 'draft':
      return <DraftCard leadId={lead.id} draft={row.draft} />
    case 'pinned':
      return <PinnedCard lead={lead} note={row.note} {...shared({ kind: 'note', record: row.note })} />
    case 'task': {
      const { task } = row
      return (
        <TaskRow
          task={task}
          detail={`${dueWords(task, now)} · ${nameOf(task.assignee_id, task.assignee_name)}`}
          onPress={() => openSheet({ kind: 'task', leadId: lead.id, task })}
          {...shared({ kind: 'task', record: task })}
        >
          {task.quote && <QuoteLink of={task} />}
        </TaskRow>
      )
    }
    case 'entry': {
      const { entry } = row
      if (entry.kind === 'event') return <EventEntry event={entry.event} now={now} />
      if (entry.kind === 'task')
        return <CompletedEntry task={entry.task} {...shared({ kind: 'task', record: entry.task })} />
      return <NoteEntry lead={lead} note={entry.note} {...shared({ kind: 'note', record: entry.note })} />
    }
  }
}

const useStyles = themedStyles((_colors, wide) => ({
  heading: { paddingHorizontal: wide ? space.lg : space.md, paddingTop: space.md, paddingBottom: 2 },
}))
