import { isOverdue, remindAt, type Task } from '@leadcrm/contract/tasks'
import { afterAll, expect, test, vi } from 'vitest'
import { quickTimes } from './quick-times'
import { checkTask, withoutPhrase } from './task-form'

vi.stubEnv('TZ', 'America/Chicago')
afterAll(() => vi.unstubAllEnvs())

const choicesAt = (time: string) => Object.fromEntries(quickTimes(Date.parse(time)).map(({ label, at }) => [label, at]))

test('at 19:00 on 11 January in Chicago, tomorrow morning is the 12th, and a task due at 20:00 is not overdue', () => {
  const evening = '2027-01-11T19:00:00-06:00'
  expect(choicesAt(evening)).toEqual({
    'In 1 hour': '2027-01-12T02:00:00.000Z',
    'Tomorrow morning': '2027-01-12T15:00:00.000Z',
    'Next Monday': '2027-01-18T15:00:00.000Z',
  })
  expect(isOverdue({ due_at: '2027-01-12T02:00:00.000Z', done: false }, Date.parse(evening))).toBe(false)
  expect(isOverdue({ due_at: '2027-01-12T00:59:00.000Z', done: false }, Date.parse(evening))).toBe(true)
})

test('the morning is 9:00 across a change of the clocks, and a Sunday offers Monday once', () => {
  expect(choicesAt('2027-03-13T10:00:00-06:00')).toMatchObject({
    'This afternoon': '2027-03-13T21:00:00.000Z',
    'Tomorrow morning': '2027-03-14T14:00:00.000Z',
  })
  expect(choicesAt('2027-03-14T10:00:00-05:00')).not.toHaveProperty('Next Monday')
})

test('the form refuses a past reminder only when its time is being set', () => {
  const now = Date.parse('2027-01-11T12:00:00Z')
  const timing = { due_at: '2027-01-11T11:00:00.000Z', remind_offset_min: 0, snoozed_until: null }
  const base = { ...timing, title: 'Call', remind_at: remindAt(timing) } as Task
  const passed = { remind_offset_min: 'Reminder time has passed' }
  expect(checkTask(base, now)).toEqual(passed)
  expect(checkTask({ ...base, remind_offset_min: null }, now)).toEqual({})
  expect(checkTask({ ...base, base, title: 'Call again' }, now)).toEqual({})
  expect(checkTask({ ...base, base, remind_offset_min: 15 }, now)).toEqual(passed)
  expect(checkTask({ ...base, title: ' ', due_at: null }, now)).toEqual({
    title: 'Title is required',
    due_at: 'Choose a date and time',
  })
})

test.each([
  ['Call back [tomorrow 2pm]', 'Call back'],
  ['[Friday]: send the quote', 'send the quote'],
  ['Visit [on Monday], bring a ladder', 'Visit, bring a ladder'],
  ['[Tomorrow]', 'Tomorrow'],
])('taking the time out of "%s" leaves "%s"', (marked, left) => {
  const phrase = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 }
  expect(withoutPhrase(marked.replace(/[[\]]/g, ''), phrase)).toBe(left)
})
