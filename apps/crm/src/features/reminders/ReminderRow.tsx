import type { Reminder } from '@leadcrm/contract/reminders'
import { isSameDay } from 'date-fns/isSameDay'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useMe } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { leadHref } from '@/components/common/lead-links'
import { IconButton } from '@/components/ui/IconButton'
import { contactLink } from '@/features/leads/contact-links'
import { startContact } from '@/features/leads/use-contact'
import { TaskRow } from '@/features/tasks/TaskRow'
import { formatClock, formatMoment } from '@/lib/time'
import { askSnooze } from './answers'
import { sectionOf } from './sections'

/** The day is left out where the section's name already says it. */
function dueTime(reminder: Reminder, now: number): string {
  const { due_at, remind_at } = reminder
  const named = ['Today', 'Tomorrow'].includes(sectionOf(reminder, now)) && isSameDay(due_at, remind_at ?? due_at)
  return named ? formatClock(due_at) : formatMoment(due_at, now)
}

export function ReminderRow({ reminder, now }: { reminder: Reminder; now: number }): ReactNode {
  const { id, lead_id, lead_name, lead_phone, title } = reminder
  const online = useCanSave()
  const lead = { id: lead_id, phone: lead_phone, email: null }
  const colleague = useMe().data?.user.id === reminder.assignee_id ? [] : [reminder.assignee_name]
  return (
    <TaskRow
      task={reminder}
      now={now}
      detail={[lead_name, dueTime(reminder, now), ...colleague].join(' · ')}
      href={leadHref(lead_id, { tab: 'activity', task: id })}
      actions={
        <>
          {reminder.remind_at && (
            <IconButton
              icon={AlarmClock}
              label={`Snooze ${title}`}
              disabled={!online}
              onPress={() => askSnooze(reminder)}
            />
          )}
          <IconButton
            icon={Phone}
            label={`Call ${lead_name}`}
            disabled={!contactLink(lead, 'call')}
            onPress={() => startContact(lead, 'call', undefined, reminder)}
          />
        </>
      }
    />
  )
}
