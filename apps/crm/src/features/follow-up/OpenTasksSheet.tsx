import { type Lead, STATUS_LABELS } from '@leadcrm/contract/leads'
import type { Task } from '@leadcrm/contract/tasks'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Trash from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { QueryFallback } from '@/components/common/QueryFallback'
import { MenuRow } from '@/components/ui/MenuRow'
import { Sheet } from '@/components/ui/Sheet'
import { showToast } from '@/components/ui/Toast'
import { Txt } from '@/components/ui/Txt'
import { useOpenTasks } from '@/features/activity/activity-queries'
import { orSay } from '@/features/activity/changes'
import { useNameOf } from '@/features/activity/use-name-of'
import { isFinished } from '@/features/leads/next-step'
import { patchTask, removeTask, restoreTask, undoPatch } from '@/features/tasks/task-actions'
import { dueWords } from '@/features/tasks/task-words'
import { useNow } from '@/lib/use-now'
import { closeSheet, openSheet } from './sheets'

/** Call it with a lead whose status the user has just changed. */
export function askAboutOpenTasks(lead: Lead): void {
  if (isFinished(lead) && lead.next_task) openSheet({ kind: 'open-tasks', leadId: lead.id })
}

type TaskAction = (task: Task) => Promise<unknown>

function settleAll(tasks: Task[], outcome: string, act: TaskAction, undo: TaskAction): void {
  closeSheet()
  showToast(`${tasks.length === 1 ? 'Task' : `${tasks.length} tasks`} ${outcome}`, {
    label: 'Undo',
    onPress: () => tasks.forEach((task) => void undo(task)),
  })
  void orSay(`Not every task was ${outcome}`, Promise.all(tasks.map(act)))
}

export function OpenTasksSheet({ lead }: { lead: Lead }): ReactNode {
  const now = useNow()
  const nameOf = useNameOf()
  const query = useOpenTasks(lead.id)
  const tasks = query.data ?? []
  const them = tasks.length === 1 ? 'it' : 'them'
  const complete = (task: Task): Promise<Task> => patchTask(task, { done: true })

  return (
    <Sheet open title="What about the open tasks?" onClose={closeSheet}>
      <Txt tone="secondary">
        {lead.name} is now {STATUS_LABELS[lead.status]}. Open tasks will still ring.
      </Txt>
      {!query.data && <QueryFallback query={query} />}
      {tasks.map((task) => (
        <View key={task.id}>
          <Txt weight="medium">{task.title}</Txt>
          <Txt variant="secondary" tone="secondary">
            {dueWords(task, now)} · {nameOf(task.assignee_id, task.assignee_name)}
          </Txt>
        </View>
      ))}
      {tasks.length > 0 && (
        <View>
          <MenuRow
            icon={CircleCheck}
            label={`Mark ${them} done`}
            onPress={() => settleAll(tasks, 'completed', complete, (task) => undoPatch(task, { done: true }))}
          />
          <MenuRow icon={BellRing} label={`Keep ${them} open`} onPress={closeSheet} />
          <MenuRow
            icon={Trash}
            tone="danger"
            label={`Delete ${them}`}
            onPress={() => settleAll(tasks, 'deleted', removeTask, restoreTask)}
          />
        </View>
      )}
    </Sheet>
  )
}
