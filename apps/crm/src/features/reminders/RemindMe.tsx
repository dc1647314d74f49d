import type { Lead } from '@leadcrm/contract/leads'
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus'
import { type ReactNode, useState } from 'react'
import { messageOf } from '@/api/problem'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { showToast } from '@/components/ui/Toast'
import { orSay } from '@/features/activity/changes'
import { quickTimes } from '@/features/tasks/quick-times'
import { createTask, removeTask } from '@/features/tasks/task-actions'
import { formatMoment } from '@/lib/time'
import { newId } from '@/platform/ids'
import { radius, size } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { TimeSheet } from './TimeSheet'

const LABEL = 'Remind me'

/** A retry keeps the id, in case only the reply was lost. */
async function setFollowUp(leadId: string, at: string, id: string): Promise<void> {
  try {
    const task = await createTask(leadId, { id, title: 'Follow up', due_at: at, remind_offset_min: 0 })
    const undo = { label: 'Undo', onPress: () => void orSay('Not undone', removeTask(task)) }
    showToast(`Reminder set for ${formatMoment(at, Date.now())}`, undo)
  } catch (error) {
    const retry = { label: 'Retry', onPress: () => void setFollowUp(leadId, at, id) }
    showToast(`Reminder not set. ${messageOf(error)}`, retry)
  }
}

/** Sets a follow-up in two taps. It stands beside Call, Text and Email, where a phone has room for its icon alone. */
export function RemindMe({ lead }: { lead: Pick<Lead, 'id' | 'name'> }): ReactNode {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  return (
    <>
      {useWide() ? (
        <Button label={LABEL} icon={AlarmClockPlus} onPress={() => setOpen(true)} />
      ) : (
        <Tappable aria-label={LABEL} feedback="fade" style={styles.square} onPress={() => setOpen(true)}>
          <Icon glyph={AlarmClockPlus} tone="text" size={20} />
        </Tappable>
      )}
      {open && (
        <TimeSheet
          title={LABEL}
          about={`Follow up with ${lead.name}`}
          timesAt={quickTimes}
          onChoose={(at) => void setFollowUp(lead.id, at, newId())}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  square: {
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}))
