import { randomUUID } from 'node:crypto'
import type { ServerResponse } from 'node:http'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { startMockRelay } from '../../../test/mock-relay'
import { startServer } from '../../app'
import { DAY, HOUR, MINUTE } from '../../core/time'
import { ringDue } from './ringing'

const relay = await startMockRelay()
afterAll(relay.close)
const server = await serverForTests({ PUSH_RELAY_URL: relay.url })
const inMinutes = (minutes: number) => new Date(server.clock.now() + minutes * MINUTE).toISOString()
const ringOf = (task: any) => ({ task_id: task.id, remind_at: task.remind_at })

async function withLead() {
  const team = await server.team()
  const lead = await team.chat({ phone: '312 555 0142' })
  const tasks = `/leads/${lead.id}/tasks`
  async function add(title: string, minutes: number, fields: object = {}) {
    const sent = { title, due_at: inMinutes(minutes), remind_offset_min: 0, ...fields }
    const { status, body } = await team.owner.post(tasks, sent)
    expect(status, body.message).toBe(201)
    return body
  }
  /** The titles of the reminder pushes stored so far, once all that is due has been sent. */
  async function rung() {
    while (await ringDue(server.backend()));
    const { db } = server.backend().store.account(team.account_id)
    const rows = await db.selectFrom('pushes').select('title').where('type', '=', 'reminder').orderBy('seq').execute()
    return rows.map((row) => row.title)
  }
  return { ...team, lead, tasks, add, rung, pathOf: (task: any) => `${tasks}/${task.id}` }
}

test('the list is by reminder time, keeps missed ones, and pages through ties', async () => {
  const { owner, member, add, pathOf } = await withLead()
  await add('Missed', 1)
  await add('Due last, rings early', 25 * 60, { remind_offset_min: 1440 })
  const tie = { due_at: inMinutes(120) }
  for (const title of ['Tie 1', 'Tie 2', 'Tie 3']) await add(title, 0, tie)
  await add('No reminder', 90, { remind_offset_min: null })
  await add('Maria’s', 30, { assignee_id: member.id })
  await owner.patch(pathOf(await add('Done', 5)), { done: true })
  await owner.delete(pathOf(await add('Deleted', 5)))
  await (await withLead()).add('Another account’s', 5)
  server.clock.advance(2 * MINUTE)

  const titles = async (query: string) => (await owner.all(`/reminders?limit=2&${query}`)).map((item) => item.title)
  const ties = ['Tie 1', 'Tie 2', 'Tie 3']
  expect(await titles('')).toEqual(['Missed', 'Due last, rings early', ...ties])
  expect(await titles('all=true')).toEqual(['Missed', 'Due last, rings early', 'No reminder', ...ties])
  expect(await titles('scope=everyone')).toEqual(['Missed', 'Maria’s', 'Due last, rings early', ...ties])
  expect(await titles('scope=everyone&all=true')).toHaveLength(7)
  expect((await member.get('/reminders')).body.items).toMatchObject([
    { title: 'Maria’s', lead_name: 'Dana Ruiz', lead_phone: '312 555 0142' },
  ])
  for (const query of ['scope=all', 'all=1', 'cursor=x'])
    expect((await owner.get(`/reminders?${query}`)).status).toBe(422)
})

test('offsets are elapsed minutes, on the day the clocks change too', async () => {
  server.clock.set('2027-03-10T00:00:00Z')
  const { owner, tasks } = await withLead()
  const withOffset = (remind_offset_min: number | null, due_at = '2027-03-14T09:00:00-05:00') =>
    owner.post(tasks, { title: 'Site visit', due_at, remind_offset_min })
  expect((await withOffset(15)).body.remind_at).toBe('2027-03-14T13:45:00.000Z')
  expect((await withOffset(1440)).body.remind_at).toBe('2027-03-13T14:00:00.000Z')
  expect((await withOffset(0)).body.remind_at).toBe('2027-03-14T14:00:00.000Z')
  expect((await withOffset(null)).body.remind_at).toBeNull()
  expect((await withOffset(30)).status).toBe(422)
  expect((await withOffset(15, inMinutes(10))).body.message).toBe('Reminder time has passed')
  expect(await owner.all('/reminders')).toHaveLength(3)
})

test('at its time, it is pushed to the assignee’s devices that have not armed that very time', async () => {
  const { owner, member, lead, add } = await withLead()
  await owner.patch('/me', { push_new: false, push_updated: false })
  const [armedPhone, stalePhone] = [await server.signIn(owner), await server.signIn(owner)]
  const tokens = [randomUUID(), randomUUID()] as const
  await armedPhone.put('/push-token', { token: tokens[0], platform: 'android' })
  await stalePhone.put('/push-token', { token: tokens[1], platform: 'ios' })
  const task = await add('Call back', 5)
  await armedPhone.put('/reminders/armed', { items: [ringOf(task)] })
  await stalePhone.put('/reminders/armed', { items: [{ task_id: task.id, remind_at: inMinutes(60) }] })
  const [web, armed, stale, colleague] = await Promise.all(
    [owner, armedPhone, stalePhone, member].map((device) => device.listen()),
  )

  server.clock.advance(5 * MINUTE)
  const push = {
    type: 'reminder',
    lead_id: lead.id,
    ...ringOf(task),
    title: 'Call back',
    body: 'Reminder for Dana Ruiz',
  }
  await expect.poll(() => [web!.pushes, stale!.pushes]).toMatchObject([[push], [push]])
  await expect
    .poll(() => relay.sentTo(tokens[1]))
    .toMatchObject([{ category: 'reminder', collapse_id: task.local_notification_id }])

  // A later change reaches every socket, so anything sent before it has arrived.
  await member.patch(`/leads/${lead.id}`, { version: lead.version, status: 'lost' })
  await expect.poll(() => [armed!.events.length, colleague!.events.length]).toEqual([1, 1])
  expect([armed!.pushes, colleague!.pushes, relay.sentTo(tokens[0])]).toEqual([[], [], []])
})

test('a push that the relay failed to take is not sent again once its task is done', async () => {
  const { owner, add, pathOf } = await withLead()
  const token = randomUUID()
  await owner.put('/push-token', { token, platform: 'android' })
  const [finished] = [await add('Finished', 1), await add('Still open', 1)]
  const post = new Promise<ServerResponse>((hold) => relay.next.push(hold))
  server.clock.advance(2 * MINUTE)
  await expect.poll(() => relay.sentTo(token)).toHaveLength(2)
  await owner.patch(pathOf(finished), { done: true })
  ;(await post).writeHead(502).end()
  await expect.poll(() => relay.sentTo(token).slice(2)).toMatchObject([{ title: 'Still open' }])
})

test('it rings late after downtime, once with two servers, and not 60 days early', async () => {
  const { owner, add, rung } = await withLead()
  await add('Far off', 60 * 24 * 60)
  const titles = Array.from({ length: 230 }, (_, index) => `Due ${index}`)
  await Promise.all(titles.map((title) => add(title, 5)))
  // Rung in the meantime, so gone from the phone's next report; the server has yet to take its turn.
  const armed = await add('Armed', 5)
  await owner.put('/reminders/armed', { items: [ringOf(armed)] })
  expect(await rung()).toEqual([])

  await server.restart(() => server.clock.advance(10 * MINUTE))
  const second = await startServer({ ...server.backend().settings, port: 0 }, { clock: server.clock.now })
  onTestFinished(() => second.stop())
  await Promise.all([owner.put('/reminders/armed', { items: [] }), ringDue(second.backend), ringDue(server.backend())])
  expect((await rung()).sort()).toEqual(titles.sort())

  server.clock.advance(60 * DAY)
  expect((await rung()).at(-1)).toBe('Far off')
})

test('what was finished, deleted or moved does not ring, nor does a past time that comes back', async () => {
  const { owner, member, websites, add, rung, pathOf } = await withLead()
  const [done, deleted, moved, given] = await Promise.all(['Done', 'Deleted', 'Moved', 'Given'].map((t) => add(t, 2)))
  const manual = (await owner.post('/leads', { website_id: websites[0]!.id, name: 'Tom', phone: '3125550199' })).body
  await owner.post(`/leads/${manual.id}/tasks`, { title: 'Lead deleted', due_at: inMinutes(2), remind_offset_min: 0 })
  await owner.delete(`/leads/${manual.id}`)
  await owner.patch(pathOf(done), { done: true })
  await owner.delete(pathOf(deleted))
  await owner.patch(pathOf(moved), { snoozed_until: inMinutes(10) })
  server.clock.advance(3 * MINUTE)
  expect(await rung()).toEqual(['Given'])

  await owner.patch(pathOf(done), { done: false })
  await owner.post(`${pathOf(deleted)}/restore`)
  await owner.patch(pathOf(given), { assignee_id: member.id })
  server.clock.advance(8 * MINUTE)
  expect(await rung()).toEqual(['Given', 'Moved'])
  const unanswered = async (device: typeof owner) =>
    (await device.get('/reminders/agenda')).body.due.flatMap((item: any) => (item.unanswered ? item.title : []))
  expect([await unanswered(owner), await unanswered(member)]).toEqual([['Moved'], []])

  const items = [ringOf((await owner.patch(pathOf(moved), { title: 'Renamed' })).body)]
  await member.post('/reminders/dismiss', { items })
  await owner.post('/reminders/dismiss', { items: [ringOf(moved)] })
  expect(await unanswered(owner)).toEqual(['Renamed'])
  await owner.post('/reminders/dismiss', { items })
  expect(await unanswered(owner)).toEqual([])
  expect(await owner.all('/reminders')).toHaveLength(3)
})

test('the agenda says what the user’s phones have armed, until they sign out', async () => {
  const { owner, add } = await withLead()
  const agenda = async (device = owner) => (await device.get('/reminders/agenda')).body
  const task = await add('Call back', HOUR / MINUTE)
  expect(await agenda()).toMatchObject({ phone: 'none', armed: [], armed_here: null, upcoming: [ringOf(task)] })

  const phone = await server.signIn(owner)
  await phone.put('/reminders/armed', { items: [] })
  expect(await agenda(phone)).toMatchObject({ phone: 'without_push', armed_here: [] })
  const foreign = ringOf(await (await withLead()).add('Another account’s', 5))
  const items = [ringOf(task), ringOf(task), foreign, { ...foreign, task_id: randomUUID() }]
  expect((await phone.put('/reminders/armed', { items })).status).toBe(204)
  await phone.put('/push-token', { token: randomUUID(), platform: 'ios' })
  expect(await agenda()).toMatchObject({ phone: 'with_push', armed: [ringOf(task)], armed_here: null })

  for (const bad of [[{ task_id: task.id }], [{ ...foreign, remind_at: 'soon' }], Array(501).fill(foreign)]) {
    expect((await phone.put('/reminders/armed', { items: bad })).status).toBe(422)
  }
  expect((await agenda(phone)).armed_here).toEqual([ringOf(task)])
  await phone.post('/auth/sign-out', {})
  expect(await agenda()).toMatchObject({ phone: 'none', armed: [] })
})
