import { z } from 'zod'
import { flagField, idField, instantField, storedId, storedInstant } from './fields'
import { pageQuery } from './paging'
import { task } from './tasks'

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MOST_ARMED = 60
/** Android's own limit on an app's alarms. */
const MOST_REPORTED = 500

/** Gives a notification its Done, Snooze and Call buttons. */
export const REMINDER_CATEGORY = 'reminder'

export const reminder = task.extend({ lead_name: z.string(), lead_phone: z.string().nullable() })
export type Reminder = z.infer<typeof reminder>

export const reminderQuery = pageQuery.extend({
  scope: z.enum(['mine', 'everyone'], 'Use mine or everyone').default('mine'),
  all: flagField.optional(),
})
export type ReminderQuery = z.infer<typeof reminderQuery>

/** A task's reminder at one time. Snoozing or rescheduling it makes another ring. */
const ring = z.object({ task_id: storedId, remind_at: storedInstant })
export type Ring = z.infer<typeof ring>

export function ringKey({ task_id, remind_at }: Ring): string {
  return `${task_id} ${remind_at}`
}

export function ringOfKey(key: string): Ring {
  const [task_id = '', remind_at = ''] = key.split(' ')
  return { task_id, remind_at }
}

export function sameRings(one: Ring[], other: Ring[]): boolean {
  const keys = new Set(one.map(ringKey))
  return one.length === other.length && other.every((each) => keys.has(ringKey(each)))
}

export const ringList = z.object({
  items: z
    .array(z.object({ task_id: idField, remind_at: instantField }))
    .max(MOST_REPORTED, `Send at most ${MOST_REPORTED} reminders`),
})

const agendaItem = ring.extend({
  lead_id: storedId,
  title: z.string(),
  lead_name: z.string(),
  lead_phone: z.string().nullable(),
  /** The server has rung it, and the user has not finished, snoozed, opened or dismissed it since. */
  unanswered: z.boolean(),
})
export type AgendaItem = z.infer<typeof agendaItem>

/** All that a device needs to ring one user's reminders. */
export const agenda = z.object({
  /** The server's clock, which divides what is due from what is upcoming. */
  now: storedInstant,
  /** Latest first. */
  due: z.array(agendaItem),
  /** Soonest first. More than a phone arms, so that it can refill with no network. */
  upcoming: z.array(agendaItem),
  /** What this device has reported of the rings to come. Null if it never has. */
  armed_here: z.array(ring).nullable(),
  /** What any of the user's phones has. */
  armed: z.array(ring),
  /** Whether the user has a phone, and whether a push reaches it with the app closed. */
  phone: z.enum(['none', 'without_push', 'with_push']),
})
export type Agenda = z.infer<typeof agenda>

/** The same words whether the phone or the server rings. They hold no time, which a change of zone would falsify. */
export function reminderWords({ title, lead_name }: Pick<Reminder, 'title' | 'lead_name'>): {
  title: string
  body: string
} {
  return { title, body: `Reminder for ${lead_name}` }
}
