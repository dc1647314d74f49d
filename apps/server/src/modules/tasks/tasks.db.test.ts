import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { DAY, HOUR, MINUTE } from '../../core/time'
import { eraseDeleted } from '../activity/deleted'
import { handOverTasks } from './assignees'
import { findTask } from './rows'

const server = await serverForTests()
const inMinutes = (minutes: number) => new Date(server.clock.now() + minutes * MINUTE).toISOString()

async function withTask(fields: object = {}) {
  const team = await server.team()
  const lead = await team.chat({ messages: [{ id: 'm1', sender: 'visitor', text: 'Call me', sent_at: inMinutes(0) }] })
  const tasks = `/leads/${lead.id}/tasks`
  const sent = { id: randomUUID(), title: 'Call back', due_at: inMinutes(5), remind_offset_min: 0, ...fields }
  const { status, body: task } = await team.owner.post(tasks, sent)
  expect(status, task.message).toBe(201)
  const stored = async () => (await findTask(server.backend().store.account(team.account_id), task.id))!
  return { ...team, lead, tasks, sent, task, path: `${tasks}/${task.id}`, stored }
}

test('a task is its creator’s, shows on the lead, and is no event', async () => {
  const { owner, lead, task, tasks } = await withTask({ message_id: 'm1' })
  expect(task).toMatchObject({
    assignee_id: owner.id,
    assignee_name: 'Alex Morgan',
    remind_at: task.due_at,
    local_notification_id: `task-${task.id}`,
    quote: 'Call me',
    done: false,
  })
  const sooner = (await owner.post(tasks, { title: 'Overdue', due_at: inMinutes(-60) })).body
  expect(sooner).toMatchObject({ remind_offset_min: null, remind_at: null, local_notification_id: null })
  expect(await owner.all(`${tasks}?limit=1`)).toEqual([sooner, task])
  expect((await owner.get(`/leads/${lead.id}`)).body).toMatchObject({
    next_task: sooner,
    version: lead.version,
    updated_at: lead.updated_at,
  })
})

test('a repeated create makes one task, even once its reminder has passed', async () => {
  const { owner, tasks, sent, task, chat } = await withTask()
  server.clock.advance(10 * MINUTE)
  expect(await owner.post(tasks, { ...sent, title: 'Other' })).toMatchObject({ status: 200, body: task })
  expect(await owner.all(tasks)).toHaveLength(1)

  const again = { ...sent, due_at: inMinutes(5) }
  const other = await server.team()
  for (const [client, lead] of [
    [owner, await chat()],
    [other.owner, await other.chat()],
  ] as const) {
    expect((await client.post(`/leads/${lead.id}/tasks`, again)).body.code).toBe('id_taken')
    expect((await client.patch(`/leads/${lead.id}/tasks/${task.id}`, { done: true })).status).toBe(404)
  }
})

test('one person renames a task while another completes it, and both changes hold', async () => {
  const { owner, member, path } = await withTask()
  await Promise.all([owner.patch(path, { title: 'Send the quote' }), member.patch(path, { done: true })])
  const both = { title: 'Send the quote', done: true, done_by: member.id, done_by_name: 'Maria Lopez' }
  const done = (await owner.get(path)).body
  expect(done).toMatchObject(both)
  expect((await owner.patch(path, { done: true })).body).toEqual(done)
  expect((await owner.patch(path, { done: false })).body).toMatchObject({ done_at: null, done_by_name: null })
  expect((await owner.patch(path, { done: true, undo: true })).body).toEqual(done)
})

test('"Reminder time has passed" applies only when a time is being set', async () => {
  const { owner, tasks, path, task } = await withTask()
  const passed = { status: 422, body: { message: 'Reminder time has passed' } }
  expect(await owner.post(tasks, { title: 'Late', due_at: inMinutes(5), remind_offset_min: 15 })).toMatchObject(passed)
  expect((await owner.post(tasks, { title: 'Odd', due_at: inMinutes(90), remind_offset_min: 30 })).status).toBe(422)

  server.clock.advance(10 * MINUTE)
  for (const patch of [{ due_at: inMinutes(-1) }, { remind_offset_min: 15 }, { snoozed_until: inMinutes(-1) }]) {
    expect(await owner.patch(path, patch)).toMatchObject(passed)
  }
  for (const patch of [{ title: 'New', due_at: task.due_at }, { done: true }, { done: false }]) {
    expect(await owner.patch(path, patch)).toMatchObject({ status: 200, body: patch })
  }
  await owner.patch(path, { due_at: inMinutes(60) })
  expect((await owner.patch(path, { due_at: task.due_at, undo: true })).body.remind_at).toBe(task.due_at)
})

test('a snooze moves the ring alone, and a new due time clears it', async () => {
  const { owner, path, task } = await withTask()
  const [snooze, due] = [inMinutes(30), inMinutes(120)]
  await owner.patch(path, { snoozed_until: snooze })
  expect((await owner.patch(path, { title: 'New' })).body).toMatchObject({ due_at: task.due_at, remind_at: snooze })
  expect((await owner.patch(path, { due_at: due })).body).toMatchObject({ snoozed_until: null, remind_at: due })
})

test('a ring is owed while the task is open, and never for a time that was already past', async () => {
  const { owner, member, path, task, stored } = await withTask()
  const owedAfter = async (call: Promise<unknown>) => (await call, (await stored()).ring_owed_at)
  expect(await owedAfter(owner.patch(path, { done: true }))).toBeNull()
  expect(await owedAfter(owner.patch(path, { done: false }))).toBe(task.due_at)
  expect(await owedAfter(owner.delete(path))).toBeNull()
  expect(await owedAfter(owner.post(`${path}/restore`))).toBe(task.due_at)
  expect(await owedAfter(owner.patch(path, { remind_offset_min: null }))).toBeNull()

  await owner.patch(path, { done: true, remind_offset_min: 0 })
  server.clock.advance(10 * MINUTE)
  expect(await owedAfter(owner.patch(path, { done: false }))).toBeNull()
  expect(await owedAfter(owner.patch(path, { title: 'New' }))).toBeNull()
  expect(await owedAfter(owner.patch(path, { assignee_id: member.id }))).toBeNull()
  await owner.delete(path)
  expect(await owedAfter(owner.post(`${path}/restore`))).toBeNull()
})

test('whoever is given a task gets one push, whatever their switches say, and Undo alerts no one', async () => {
  const { owner, member, path, task, lead } = await withTask({ due_at: inMinutes(600) })
  await member.patch('/me', { push_new: false, push_updated: false })
  const heard = await member.listen()
  await owner.patch(path, { assignee_id: member.id })
  await owner.patch(path, { title: 'Visit', assignee_id: member.id })
  await owner.delete(path)
  await owner.post(`${path}/restore`)
  await owner.patch(path, { assignee_id: owner.id })
  await owner.patch(path, { assignee_id: member.id, undo: true })
  await member.patch(path, { done: true })
  await expect.poll(() => heard.syncs.filter(({ kind }) => kind === 'tasks').length).toBeGreaterThanOrEqual(7)
  expect(heard.pushes.filter(({ type }) => type !== 'created')).toMatchObject([
    { type: 'task_assigned', task_id: task.id, lead_id: lead.id, body: 'Call back · Dana Ruiz' },
  ])
})

test('an assignee or a message from another account or lead is refused', async () => {
  const { owner, outsider, chat, tasks, path } = await withTask()
  const task = { title: 'Call', due_at: inMinutes(5) }
  for (const assignee_id of [(await server.team()).member.id, outsider.id]) {
    expect((await owner.post(tasks, { ...task, assignee_id })).body.fields).toHaveProperty('assignee_id')
    expect((await owner.patch(path, { assignee_id })).status).toBe(422)
  }
  const elsewhere = await owner.post(`/leads/${(await chat()).id}/tasks`, { ...task, message_id: 'm1' })
  expect(elsewhere).toMatchObject({ status: 422, body: { fields: { message_id: expect.any(String) } } })
})

test('a deleted task can be restored for 24 hours; then its words go and its id stays taken', async () => {
  const { owner, tasks, path, task, sent, stored } = await withTask({ message_id: 'm1' })
  const later = async (wait: number) => {
    server.clock.advance(wait)
    await eraseDeleted(server.backend())
    return server.signIn(owner)
  }
  await owner.delete(path)
  expect(await owner.all(tasks)).toEqual([])
  let client = await later(23 * HOUR)
  expect((await client.post(`${path}/restore`)).body).toEqual(task)

  await client.delete(path)
  client = await later(DAY)
  expect((await client.post(`${path}/restore`)).status).toBe(404)
  expect((await client.post(tasks, { ...sent, due_at: inMinutes(5) })).body.code).toBe('id_taken')
  expect(await stored()).toMatchObject({ title: '', quote: null })
})

test('a departing member’s open tasks are handed over, and their finished ones keep their name', async () => {
  const { account_id, owner, member, third, tasks, path } = await withTask()
  await owner.patch(path, { assignee_id: member.id })
  const finished = `${tasks}/${(await member.post(tasks, { title: 'Done', due_at: inMinutes(9) })).body.id}`
  await member.patch(finished, { done: true })
  await server.backend().write(account_id, async (change) => {
    expect(await handOverTasks(change, member.id, third.id)).toBe(1)
    await change.db.deleteFrom('memberships').where('user_id', '=', member.id).execute()
  })
  expect(await owner.all(tasks)).toMatchObject([{ assignee_name: 'Ben Carter' }, { done_by_name: 'Maria Lopez' }])
  expect((await owner.patch(finished, { done: false })).body.assignee_id).toBe(owner.id)
})
