import type { Agenda } from '@leadcrm/contract/reminders'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { formatMoment } from '@/lib/time'
import { ringPlace } from './ring-place'
import { withSections } from './sections'
import { snoozeTimes } from './snooze-times'

beforeEach(() => void vi.stubEnv('TZ', 'America/Chicago'))
afterEach(() => void vi.unstubAllEnvs())

const at = (time: string) => new Date(time).toISOString()
const FRIDAY_EVENING = Date.parse('2027-03-12T19:00:00-06:00')

test('a day before 09:00 on the day the clocks change is Saturday at 8:00', () => {
  expect(formatMoment('2027-03-13T14:00:00Z', Date.parse('2027-03-10T12:00:00Z'))).toMatch(/^Sat\.? 0?8:00/)
})

test('sections follow the ring, in the device’s days, and move as time passes', () => {
  const rows = [
    { remind_at: at('2027-03-14T00:00:00-06:00'), due_at: at('2027-03-14T00:00:00-06:00') },
    { remind_at: at('2027-03-12T20:00:00-06:00'), due_at: at('2027-03-01T09:00:00-06:00') },
    { remind_at: null, due_at: at('2027-03-13T23:59:00-06:00') },
  ]
  const [sunday, snoozed, plain] = rows
  expect(withSections(rows, FRIDAY_EVENING)).toEqual(['Today', snoozed, 'Tomorrow', plain, 'Later', sunday])
  const saturday = FRIDAY_EVENING + 5 * 3_600_000
  expect(withSections(rows, saturday)).toEqual(['Overdue', snoozed, 'Today', plain, 'Tomorrow', sunday])
})

test('a snooze counts from now, but never brings a reminder forward', () => {
  expect(snoozeTimes(at('2027-03-12T18:00:00-06:00'), FRIDAY_EVENING)).toEqual([
    { label: '15 minutes', at: at('2027-03-12T19:15:00-06:00') },
    { label: '1 hour', at: at('2027-03-12T20:00:00-06:00') },
    { label: 'Tomorrow morning', at: at('2027-03-13T09:00:00-06:00') },
  ])
  expect(snoozeTimes(at('2027-03-15T09:00:00-05:00'), FRIDAY_EVENING)).toEqual([
    { label: '15 minutes later', at: at('2027-03-15T09:15:00-05:00') },
    { label: '1 hour later', at: at('2027-03-15T10:00:00-05:00') },
  ])
})

test('a reminder says where it will ring, and warns only someone who has a phone', () => {
  const upcoming = Array.from({ length: 61 }, (_, index) => ({
    task_id: `t${index}`,
    remind_at: new Date(FRIDAY_EVENING + index * 60_000).toISOString(),
  }))
  function place(index: number, agenda: Partial<Agenda>, device = { isPhone: false, notificationsOff: true }) {
    const { task_id: id, remind_at } = upcoming[index]!
    return ringPlace({ id, remind_at }, { upcoming, armed: [], phone: 'without_push', ...agenda } as Agenda, device)
  }
  const armedForAnotherTime = [{ ...upcoming[1]!, task_id: 't0' }]
  expect(place(0, { armed: [upcoming[0]!] })).toEqual({ words: 'Set on your phone', warning: false })
  expect(place(0, { armed: armedForAnotherTime })).toMatchObject({ warning: true })
  expect(place(0, { phone: 'none' })).toEqual({ words: 'In your browser, if open', warning: false })
  expect(place(0, { phone: 'with_push' })).toEqual({ words: 'Pushed to your phone', warning: false })
  expect(place(60, {})).toEqual({ words: 'On your phone, nearer the time', warning: false })
  expect(place(0, {}, { isPhone: true, notificationsOff: true })).toMatchObject({ warning: true })
  expect(place(0, {}, { isPhone: true, notificationsOff: false })).toBeNull()
})
