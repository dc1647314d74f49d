import {
  type Agenda,
  type AgendaItem,
  reminderWords,
  type Ring,
  ringKey,
  ringOfKey,
  sameRings,
} from '@leadcrm/contract/reminders'
import type { ReminderNotice, Scheduler } from '../../platform/reminder-scheduler.types'
import { NO_RINGS, planReminders, remembering, type RingMemory } from './planner'

/** Survives a restart. The agenda is kept so that the phone can refill with no network. */
export interface Kept {
  agenda: Agenda | null
  memory: RingMemory
}

/** All that arming touches. Calls on one phone must not overlap. */
export interface Phone {
  scheduler: Scheduler
  now: () => number
  recall: () => Promise<Kept | null>
  keep: (kept: Kept) => Promise<void>
  fetchAgenda: () => Promise<Agenda>
  reportArmed: (rings: Ring[]) => Promise<void>
}

export interface Synced {
  agenda: Agenda
  /** For the app's own banner. */
  missed: AgendaItem[]
}

export function noticeFor(item: AgendaItem): ReminderNotice {
  return { task_id: item.task_id, remind_at: item.remind_at, lead_id: item.lead_id, ...reminderWords(item) }
}

/** Resolves to what the server need not push, and what the banner should show. */
async function arm(phone: Phone, agenda: Agenda, renew: boolean): Promise<{ covered: Ring[]; missed: AgendaItem[] }> {
  const { scheduler } = phone
  const [kept, allowed, pending] = await Promise.all([phone.recall(), scheduler.allowed(), scheduler.pending()])
  // Read after the waiting ones, so that one which rings in between is in a list either way.
  const shown = await scheduler.shown()
  const memory = kept?.memory ?? NO_RINGS
  const plan = planReminders(agenda, { pending, shown, memory, allowed, renew, now: phone.now() })

  await Promise.all([...plan.cancel.map(scheduler.cancel), ...plan.dismiss.map(scheduler.dismiss)])
  await Promise.all(plan.showNow.map((item) => scheduler.show(noticeFor(item))))
  // One that the system refuses goes unreported, which leaves it to the server's push.
  const refused = new Set<string>()
  for (const item of plan.schedule) await scheduler.schedule(noticeFor(item)).catch(() => refused.add(ringKey(item)))
  const armed = plan.memory.armed.filter((key) => !refused.has(key))
  await phone.keep({ agenda, memory: { ...plan.memory, armed } })

  // A phone whose clock is ahead has rung some that the server still awaits.
  const covered = allowed ? [...armed, ...plan.memory.rung].map(ringOfKey) : []
  return { covered: covered.filter((ring) => ring.remind_at > agenda.now), missed: plan.missed }
}

/** Brings the phone's notifications in line with the server. If that cannot be reached, refills and then throws. */
export async function syncPhone(phone: Phone, renew: boolean): Promise<Synced> {
  const agenda = await phone.fetchAgenda().catch(async (error: unknown) => {
    const last = (await phone.recall())?.agenda
    if (last) await arm(phone, last, renew)
    throw error
  })
  const { covered, missed } = await arm(phone, agenda, renew)
  if (!agenda.armed_here || !sameRings(agenda.armed_here, covered)) await phone.reportArmed(covered)
  return { agenda, missed }
}

/** Shows the server's push, unless this phone rings that reminder by itself and its report did not get through. */
export async function ringPushed(phone: Phone, notice: ReminderNotice): Promise<void> {
  const { agenda, memory } = (await phone.recall()) ?? { agenda: null, memory: NO_RINGS }
  const key = ringKey(notice)
  if (memory.armed.includes(key) || memory.rung.includes(key) || !(await phone.scheduler.allowed())) return
  await phone.scheduler.show(notice)
  const rung = remembering(memory.rung, [key])
  await phone.keep({ agenda, memory: { ...memory, rung, shown: remembering(memory.shown, [key]) } })
}
