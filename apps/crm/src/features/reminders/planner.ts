import {
  type Agenda,
  type AgendaItem,
  MOST_ARMED,
  reminderWords,
  type Ring,
  ringKey,
  ringOfKey,
} from '@leadcrm/contract/reminders'
import type { DeviceNotice } from '../../platform/reminder-scheduler.types'

/** iOS drops the milliseconds and refuses a time that has passed, so anything nearer is left to the server's push. */
const TOO_NEAR_MS = 2000
/** Android holds an alarm back without the exact-alarm permission, and lists one that a force stop has killed. */
const TOO_LATE_MS = 5000
const REMEMBERED_RINGS = 500

/** What a phone keeps between syncs, as ring keys. */
export interface RingMemory {
  armed: string[]
  /** Its time came on this phone, so it must not ring here again. */
  rung: string[]
  /** Found among the shown notifications. One that was swiped away cannot be told from one that the system lost. */
  shown: string[]
}

export const NO_RINGS: RingMemory = { armed: [], rung: [], shown: [] }

export interface DeviceState {
  pending: DeviceNotice[]
  shown: DeviceNotice[]
  memory: RingMemory
  /** Whether notifications are allowed. */
  allowed: boolean
  /** Sets everything again, since the system may have dropped or loosened alarms that it still lists. */
  renew: boolean
  now: number
}

export interface Plan {
  /** Ids of waiting notifications. */
  cancel: string[]
  /** Ids of shown notifications. */
  dismiss: string[]
  /** Soonest first. */
  schedule: AgendaItem[]
  /** The system has let their time go by. */
  showNow: AgendaItem[]
  /** They fell due with no notification here to show for it, so the app says so itself. */
  missed: AgendaItem[]
  /** As it will be once the plan is carried out. */
  memory: RingMemory
}

export function remembering(known: string[], added: string[]): string[] {
  return [...new Set([...known, ...added])].slice(-REMEMBERED_RINGS)
}

function noticeKey({ task_id, remind_at }: DeviceNotice): string {
  return ringKey({ task_id, remind_at: remind_at ?? '' })
}

/** Compares the server's reminders with the phone's notifications. The two clocks need not agree. */
export function planReminders({ due, upcoming }: Pick<Agenda, 'due' | 'upcoming'>, device: DeviceState): Plan {
  const { memory, now } = device
  const open = [...due].reverse().concat(upcoming)
  const pending = new Map(device.pending.map((notice) => [noticeKey(notice), notice]))
  const canBeSet = (ring: Ring): boolean => Date.parse(ring.remind_at) > now + TOO_NEAR_MS

  const subjectOf = ({ task_id, remind_at }: DeviceNotice): AgendaItem | undefined =>
    (remind_at ? open : due).find((item) => item.task_id === task_id && (!remind_at || item.remind_at === remind_at))
  const onShow = device.shown.flatMap((notice) => subjectOf(notice) ?? []).map(ringKey)
  const fired = memory.armed.filter((key) => !pending.has(key) && !canBeSet(ringOfKey(key)))
  const rung = new Set([...memory.rung, ...fired, ...onShow])

  const wanted = open.filter((item) => {
    if (!device.allowed || rung.has(ringKey(item))) return false
    // What the server calls due it has already pushed, unless it knew that this phone had it waiting.
    return pending.has(ringKey(item)) || (upcoming.includes(item) && canBeSet(item))
  })
  const showNow = wanted.filter((item) => Date.parse(item.remind_at) < now - TOO_LATE_MS)
  const armed = wanted.filter((item) => !showNow.includes(item)).slice(0, MOST_ARMED)
  const armedKeys = armed.map(ringKey)
  const shown = remembering(memory.shown, [...onShow, ...showNow.map(ringKey)])

  function isSetRight(item: AgendaItem): boolean {
    const { title, body } = reminderWords(item)
    const notice = pending.get(ringKey(item))
    return !device.renew && notice?.title === title && notice.body === body
  }

  return {
    cancel: device.pending.filter((notice) => !armedKeys.includes(noticeKey(notice))).map(({ id }) => id),
    dismiss: device.shown.filter((notice) => !subjectOf(notice)).map(({ id }) => id),
    schedule: armed.filter((item) => canBeSet(item) && !isSetRight(item)),
    showNow,
    missed: due.filter((item) => item.unanswered && !shown.includes(ringKey(item)) && !armed.includes(item)),
    memory: { armed: armedKeys, rung: remembering([...rung], showNow.map(ringKey)), shown },
  }
}
