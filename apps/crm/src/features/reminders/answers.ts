import type { Ring } from '@leadcrm/contract/reminders'
import type { Task } from '@leadcrm/contract/tasks'
import { router } from 'expo-router'
import { create } from 'zustand'
import { getLead, getTask } from '@/api/generated'
import { hasCode, isPassing, messageOf } from '@/api/problem'
import { leadHref } from '@/components/common/lead-links'
import { showToast } from '@/components/ui/Toast'
import { signedInUser } from '@/features/activity/changes'
import { takeOverPushes } from '@/features/alerts/delivery'
import { contactLink } from '@/features/leads/contact-links'
import { startContact } from '@/features/leads/use-contact'
import { onSignOut } from '@/features/session/sign-out-hooks'
import { completeTask } from '@/features/tasks/task-actions'
import type { NotificationTap } from '@/platform/notifications.types'
import { dismissRings, hideRings, lastKnown, syncSoon } from './agenda'
import { ringer } from './ringer'

/** What a notification or the banner knows. The task itself may have changed since. */
type Rung = Ring & { lead_id: string }

/** The task whose snooze sheet is open. */
export const useSnoozing = create<{ task: Task | null }>(() => ({ task: null }))

export function askSnooze(task: Task | null): void {
  useSnoozing.setState({ task })
}

onSignOut(() => askSnooze(null))

/** The task if it is still the user's to do. Otherwise null, after saying what became of it. Throws offline. */
async function stillOpen({ lead_id, task_id }: Rung): Promise<Task | null> {
  const task = await getTask({ path: { id: lead_id, task_id } }).catch((error: unknown) => {
    if (hasCode(error, 'not_found')) return null
    throw error
  })
  const me = signedInUser().id
  if (!task) showToast('This task has been deleted')
  else if (task.done) showToast(`Already done by ${task.done_by === me ? 'you' : task.done_by_name}`)
  else if (task.assignee_id !== me) showToast(`This task has been given to ${task.assignee_name}`)
  else return task
  syncSoon()
  return null
}

function sayUnsaved(failure: string, retry: () => Promise<void>): (error: unknown) => null {
  return (error) => {
    const why = hasCode(error, 'network') ? 'You are offline.' : messageOf(error)
    showToast(`${failure}. ${why}`, { label: 'Retry', onPress: () => void retry() })
    return null
  }
}

export async function finishRung(rung: Rung): Promise<void> {
  const showAgain = hideRings([rung])
  const task = await stillOpen(rung).catch(sayUnsaved('Not marked as done', () => finishRung(rung)))
  if (!task || !(await completeTask(task))) showAgain()
}

export async function snoozeRung(rung: Rung): Promise<void> {
  askSnooze(await stillOpen(rung).catch(sayUnsaved('Not snoozed', () => snoozeRung(rung))))
}

/** A call needs no data connection, so without one it uses the number last seen. */
async function callRung(rung: Rung): Promise<void> {
  let phone = lastKnown(rung)?.lead_phone ?? null
  let task: Task | null = null
  try {
    task = await stillOpen(rung)
    if (!task) return
    phone = (await getLead({ path: { id: rung.lead_id } })).phone
  } catch (error) {
    if (!isPassing(error) || !phone) return showToast(messageOf(error))
  }
  const lead = { id: rung.lead_id, phone, email: null }
  if (contactLink(lead, 'call')) startContact(lead, 'call', undefined, task ?? undefined)
  else showToast('This lead has no phone number to call')
}

export function openRung(rung: Rung): void {
  dismissRings([rung])
  router.navigate(leadHref(rung.lead_id, { tab: 'activity', task: rung.task_id }))
}

function followTap({ lead_id, task_id, remind_at, action }: NotificationTap): void {
  // The test reminder is about no task.
  if (!lead_id || !task_id || !remind_at) return router.navigate('/reminders')
  const rung = { lead_id, task_id, remind_at }
  openRung(rung)
  if (action === 'done') void finishRung(rung)
  else if (action === 'snooze') void snoozeRung(rung)
  else if (action === 'call') void callRung(rung)
  // Offline, the lead's own banner says so.
  else stillOpen(rung).catch(() => undefined)
}

takeOverPushes('reminder', {
  show({ task_id, remind_at, lead_id, title, body }) {
    if (!task_id || !remind_at) return
    // If the system refuses the notification, the sync puts the reminder in the banner.
    ringer.ringPushed({ task_id, remind_at, lead_id, title, body }).then(syncSoon, syncSoon)
  },
  open: followTap,
})
