import type { Lead } from '@leadcrm/contract/leads'
import { OUTCOME_LABELS } from '@leadcrm/contract/notes'
import { isOverdue } from '@leadcrm/contract/tasks'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { leadHref } from '@/components/common/lead-links'
import { Button } from '@/components/ui/Button'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { useNameOf } from '@/features/activity/use-name-of'
import { waiting } from '@/features/leads/next-step'
import { dueWords } from '@/features/tasks/task-words'
import { formatMoment } from '@/lib/time'
import { radius, space } from '@/theme/tokens'
import { openSheet } from './sheets'

/** In Info: what is next for the lead, and who last got in touch. */
export function NextStepPanel({ lead, now }: { lead: Lead; now: number }): ReactNode {
  const nameOf = useNameOf()
  const { id: leadId, next_task: task, last_contact: contact } = lead
  const wait = waiting(lead, now)
  return (
    <>
      {task ? (
        <Tappable
          href={leadHref(leadId, { tab: 'activity', task: task.id })}
          feedback="row"
          frameStyle={styles.frame}
          style={styles.task}
        >
          <Txt weight="medium">{task.title}</Txt>
          <Txt variant="secondary" tone={isOverdue(task, now) ? 'danger' : 'secondary'} tabular>
            {dueWords(task, now)} · {nameOf(task.assignee_id, task.assignee_name)}
          </Txt>
        </Tappable>
      ) : wait ? (
        <Txt tone={wait.tone === 'warning' ? 'warning' : 'text'}>{wait.text}, no contact yet</Txt>
      ) : (
        <Txt tone="secondary">No open task</Txt>
      )}
      {contact && (
        <Txt variant="secondary" tone="secondary">
          Last contact: {OUTCOME_LABELS[contact.outcome]} · {contact.author_name} · {formatMoment(contact.at, now)}
        </Txt>
      )}
      <View style={styles.buttons}>
        <Button grow label="Add note" onPress={() => openSheet({ kind: 'note', leadId })} />
        <Button grow label="Add task" onPress={() => openSheet({ kind: 'task', leadId })} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -space.xs },
  task: { paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: radius.tag },
  buttons: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
})
