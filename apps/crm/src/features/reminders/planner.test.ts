import { type AgendaItem, reminderWords, ringKey } from '@leadcrm/contract/reminders'
import { expect, onTestFinished, test, vi } from 'vitest'
import type { DeviceNotice } from '@/platform/reminder-scheduler.types'
import { type DeviceState, NO_RINGS, planReminders } from './planner'

const NOW = Date.parse('2027-03-12T15:00:00Z')
const MINUTE = 60_000

function item(task_id: string, minutes: number, fields: Partial<AgendaItem> = {}): AgendaItem {
  const remind_at = new Date(NOW + minutes * MINUTE).toISOString()
  const lead = { lead_id: 'lead', lead_name: 'Dana Ruiz', lead_phone: null }
  return { task_id, remind_at, title: 'Call back', unanswered: minutes <= 0, ...lead, ...fields }
}

function notice(of: AgendaItem): DeviceNotice {
  return { id: `task-${of.task_id}`, task_id: of.task_id, remind_at: of.remind_at, ...reminderWords(of) }
}

function plan(items: AgendaItem[], device: Partial<DeviceState> = {}) {
  const agenda = { due: items.filter((each) => each.unanswered), upcoming: items.filter((each) => !each.unanswered) }
  return planReminders(agenda, {
    pending: [],
    shown: [],
    memory: NO_RINGS,
    allowed: true,
    renew: false,
    now: NOW,
    ...device,
  })
}

test('of 100 the soonest 60 are armed, and after some ring the next are', () => {
  const items = Array.from({ length: 100 }, (_, index) => item(`t${index}`, index + 1))
  const first = plan(items)
  expect(first.schedule).toEqual(items.slice(0, 60))
  const later = plan(items, { now: NOW + 5 * MINUTE, pending: items.slice(5, 60).map(notice), memory: first.memory })
  expect(later).toMatchObject({ schedule: items.slice(60, 65), cancel: [], showNow: [] })
})

test('what is set right is left alone; new words or a renewal set it again', () => {
  const task = item('a', 60 * 24 * 60)
  const pending = [notice(task)]
  expect(plan([task], { pending })).toMatchObject({ schedule: [], cancel: [], showNow: [] })
  expect(plan([task], { pending, renew: true }).schedule).toEqual([task])
  expect(plan([{ ...task, lead_name: 'Dana R.' }], { pending })).toMatchObject({ schedule: [{}], cancel: [] })
})

test('a change of time zone moves no reminder', () => {
  onTestFinished(() => void vi.unstubAllEnvs())
  const task = item('a', 90)
  vi.stubEnv('TZ', 'America/Chicago')
  const { schedule, memory } = plan([task])
  vi.stubEnv('TZ', 'Asia/Tokyo')
  const arrived = plan([task], { pending: schedule.map(notice), memory, renew: true })
  expect(arrived).toMatchObject({ schedule: [{ remind_at: '2027-03-12T16:30:00.000Z' }], cancel: [], showNow: [] })
})

test('a snooze clears the notification that is shown, and sets the new time', () => {
  const snoozed = item('a', 15)
  expect(plan([snoozed], { shown: [notice(item('a', -1))] })).toMatchObject({
    dismiss: ['task-a'],
    schedule: [snoozed],
  })
})

test('a push that Android showed by itself stays until its task is no longer due', () => {
  const shown = [{ ...notice(item('a', -1)), id: 'foreign', remind_at: null }]
  expect(plan([item('a', -1)], { shown })).toMatchObject({ dismiss: [], missed: [] })
  expect(plan([item('a', 15)], { shown }).dismiss).toEqual(['foreign'])
})

test('without permission nothing is armed, and the app itself shows what fell due', () => {
  const [due, coming] = [item('a', -1), item('b', 5)]
  const denied = plan([due, coming], { allowed: false, pending: [notice(coming)] })
  expect(denied).toMatchObject({ schedule: [], cancel: ['task-b'], missed: [due], memory: { armed: [] } })
})

test('an alarm that the system has let slip rings now, and one that it lost is shown in the app', () => {
  const [slipped, lost, rang] = [item('a', -20), item('b', -20), item('c', -20)]
  const memory = { ...NO_RINGS, armed: [slipped, lost, rang].map(ringKey) }
  const result = plan([slipped, lost, rang], { pending: [notice(slipped)], shown: [notice(rang)], memory })
  expect(result).toMatchObject({ cancel: ['task-a'], showNow: [slipped], missed: [lost], schedule: [] })
})

test('a phone whose clock is put back does not ring again, and one that lost its alarms sets them again', () => {
  const task = item('a', 5)
  const { memory } = plan([task])
  expect(plan([task], { memory }).schedule).toEqual([task])
  const ahead = plan([task], { memory, now: NOW + 10 * MINUTE })
  expect(plan([task], { memory: ahead.memory }).schedule).toEqual([])
})
