import type { Me } from '@leadcrm/contract/accounts'
import type { Note } from '@leadcrm/contract/notes'
import { retimed, setsPastReminder, type Task } from '@leadcrm/contract/tasks'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import PenLine from 'lucide-react-native/icons/pen-line'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useMe } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import type { Glyph } from '@/components/ui/Icon'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { Txt } from '@/components/ui/Txt'
import { openSheet } from '@/features/follow-up/sheets'
import { deleteNote, togglePin } from '@/features/notes/note-actions'
import { quickTimes } from '@/features/tasks/quick-times'
import { deleteTask, reopenTask, rescheduleTask } from '@/features/tasks/task-actions'
import { useNow } from '@/lib/use-now'
import type { Change } from './merge'

interface Action {
  label: string
  icon: Glyph
  run: () => unknown
}

function noteActions(note: Note, { user, membership }: Me): (Action | false)[] {
  const mine = note.author_id === user.id
  return [
    mine && { label: 'Edit', icon: PenLine, run: () => openSheet({ kind: 'note', leadId: note.lead_id, note }) },
    { label: note.pinned ? 'Unpin' : 'Pin to top', icon: note.pinned ? PinOff : Pin, run: () => togglePin(note) },
    (mine || membership.role === 'owner') && { label: 'Delete', icon: Trash, run: () => deleteNote(note) },
  ]
}

function taskActions(task: Task, now: number): Action[] {
  const remove = { label: 'Delete', icon: Trash, run: () => deleteTask(task) }
  if (task.done) return [{ label: 'Reopen', icon: RotateCcw, run: () => reopenTask(task) }, remove]
  const moves = quickTimes(now)
    .filter(({ at }) => at !== task.due_at && !setsPastReminder(task, retimed(task, { due_at: at }), now))
    .map(({ label, at }) => ({
      label: `Due ${label[0]!.toLowerCase()}${label.slice(1)}`,
      icon: CalendarClock,
      run: () => rescheduleTask(task, at),
    }))
  return [
    { label: 'Edit', icon: PenLine, run: () => openSheet({ kind: 'task', leadId: task.lead_id, task }) },
    ...moves,
    remove,
  ]
}

export function EntryMenu({ of, onClose }: { of: Change; onClose: () => void }): ReactNode {
  const me = useMe().data!
  const now = useNow()
  const online = useCanSave()
  const actions = of.kind === 'note' ? noteActions(of.record, me) : taskActions(of.record, now)
  return (
    <Sheet open title={of.kind === 'note' ? `Note by ${of.record.author_name}` : of.record.title} onClose={onClose}>
      {!online && <Txt tone="secondary">{"You can't change this while offline."}</Txt>}
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, run }) => (
            <MenuRow
              key={label}
              label={label}
              icon={icon}
              tone={icon === Trash ? 'danger' : undefined}
              disabled={!online}
              onPress={() => {
                onClose()
                run()
              }}
            />
          ))}
      </View>
    </Sheet>
  )
}
