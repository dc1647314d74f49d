// The app's own planner and arming against the real server. Only the phones' operating system is a stand-in.
import { randomUUID } from 'node:crypto'
import { MOST_ARMED, ringKey } from '@leadcrm/contract/reminders'
import { localNotificationId } from '@leadcrm/contract/tasks'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { type Kept, type Phone, ringPushed, syncPhone } from '../../crm/src/features/reminders/arming'
import type { ReminderNotice } from '../../crm/src/platform/reminder-scheduler.types'
import { MINUTE, SECOND } from '../src/core/time'
import { toPush } from '../src/modules/pushes/queue'
import { ringDue } from '../src/modules/reminders/ringing'
import { clientOf } from './client'
import { serverForTests } from './harness'
import type { Login } from './team'

const server = await serverForTests()
const START = Date.parse('2027-03-14T07:00:00Z')
type Network = 'up' | 'down' | 'loses the report'

/** A signed-in device whose token can follow the clock. */
async function deviceOf(login: Login) {
  const signedIn = await server.signIn(login)
  let refresh_token = signedIn.refreshToken
  const device = {
    api: clientOf(server.url, signedIn.token),
    async refresh() {
      const { body } = await server.anonymous.post('/auth/refresh', { refresh_token })
      refresh_token = body.refresh_token
      device.api = clientOf(server.url, body.access_token)
    },
  }
  return device
}

async function phoneOf(user: Login, now: () => number) {
  const device = await deviceOf(user)
  const token = randomUUID()
  await device.api.put('/push-token', { token, platform: 'local' })
  const pending = new Map<string, ReminderNotice>()
  const tray = new Map<string, ReminderNotice>()
  const rings: string[] = []
  const state = { network: 'up' as Network, listKnown: true, everOutOfStep: false, lastPush: 0 }
  let stored = 'null'

  const listed = async (notices: typeof tray) => [...notices].map(([id, notice]) => ({ id, ...notice }))
  async function show(notice: ReminderNotice) {
    tray.set(localNotificationId(notice.task_id), notice)
    rings.push(ringKey(notice))
  }
  const ports: Phone = {
    now,
    recall: async (): Promise<Kept | null> => JSON.parse(stored),
    keep: async (kept) => void (stored = JSON.stringify(kept)),
    async fetchAgenda() {
      if (state.network === 'down') throw new Error('No network')
      return (await device.api.get('/reminders/agenda')).body
    },
    async reportArmed(items) {
      if (state.network !== 'up') throw new Error('No network')
      expect((await device.api.put('/reminders/armed', { items })).status).toBe(204)
    },
    scheduler: {
      allowed: async () => true,
      pending: () => listed(pending),
      shown: () => listed(tray),
      show,
      async schedule(notice) {
        pending.set(localNotificationId(notice.task_id), notice)
        expect(pending.size).toBeLessThanOrEqual(MOST_ARMED)
        expect(Date.parse(notice.remind_at)).toBeGreaterThan(now())
      },
      cancel: async (id) => void pending.delete(id),
      dismiss: async (id) => void tray.delete(id),
    },
  }

  return {
    user,
    device,
    state,
    pending,
    tray,
    rings,
    now,
    async sync(network: Network, restarted: boolean) {
      state.network = network
      state.listKnown = await syncPhone(ports, restarted).then(
        () => true,
        (error: Error) => (expect(error.message).toBe('No network'), false),
      )
      state.everOutOfStep ||= !state.listKnown
    },
    /** Rings what the phone's own clock has reached, then takes the server's pushes. */
    async catchUp() {
      for (const [id, notice] of pending) {
        if (Date.parse(notice.remind_at) <= now() && pending.delete(id)) await show(notice)
      }
      const pushes = await server
        .backend()
        .store.system.db.selectFrom('pushes')
        .innerJoin('sessions', 'sessions.id', 'session_id')
        .selectAll('pushes')
        .where('push_token', '=', token)
        .where('seq', '>', state.lastPush)
        .orderBy('seq')
        .execute()
      for (const row of pushes) {
        state.lastPush = row.seq
        const notice = toPush(row) as ReminderNotice
        // Once the server has the list, the push is shown unasked, as a relay's is: only the server can prevent a repeat.
        await (state.listKnown ? show(notice) : ringPushed(ports, notice))
      }
    },
  }
}

const which = fc.nat(200)
const minutes = fc.integer({ min: 0, max: 25 })
const phone = fc.constantFrom(0, 1)
const kind = <Kind extends string>(...kinds: Kind[]) => fc.constantFrom(...kinds)
const edits = kind('complete', 'reopen', 'delete', 'restore', 'move', 'snooze', 'reassign', 'rename', 'unset')
const network = kind<Network>('up', 'up', 'up', 'up', 'down', 'loses the report')
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ do: kind('add'), minutes, count: fc.constantFrom(1, 1, 1, 2, 3) }) },
  { weight: 5, arbitrary: fc.record({ do: kind('edit'), edit: edits, which, minutes }) },
  { weight: 6, arbitrary: fc.record({ do: kind('sync'), phone, network, restarted: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ do: kind('wait'), minutes: fc.integer({ min: 1, max: 6 }) }) },
  { weight: 1, arbitrary: fc.record({ do: kind('swipe'), phone }) },
)
const skew = fc.constantFrom(0, -3, 3)
const story = fc.record({
  steps: fc.array(step, { minLength: 25, maxLength: 40 }),
  sameUser: fc.boolean(),
  skews: fc.tuple(skew, skew),
  toBeginWith: fc.constantFrom(12, 12, 12, 66),
  serverRestartsAt: fc.nat(120),
})

test('through edits, syncs, restarts and clock moves, two phones arm the soonest and never ring twice', async () => {
  const seen = { rings: 0, fullPhones: 0 }
  const property = fc.asyncProperty(story, async ({ steps, sameUser, skews, toBeginWith, serverRestartsAt }) => {
    // Time stands on whole minutes and reminders on half minutes, so a slow machine changes no outcome.
    let time = START
    const holdClock = () => server.clock.set(new Date(time).toISOString())
    const inMinutes = (count: number) => new Date(time + count * MINUTE + 30 * SECOND).toISOString()
    holdClock()
    const { owner, member, chat } = await server.team()
    const path = `/leads/${(await chat()).id}/tasks`
    const office = await deviceOf(owner)
    const users = [owner, sameUser ? owner : member]
    const phones = await Promise.all(users.map((user, at) => phoneOf(user, () => time + skews[at]! * MINUTE)))
    const tasks: any[] = []

    async function add(due: number[]) {
      const bodies = due.map((count) => ({ title: 'Call', due_at: inMinutes(count), remind_offset_min: 0 }))
      for (const body of bodies) tasks.push((await office.api.post(path, body)).body)
    }
    async function wait(count: number) {
      time += count * MINUTE
      holdClock()
      await Promise.all([office, ...phones.map((each) => each.device)].map((device) => device.refresh()))
      while (await ringDue(server.backend()));
      for (const each of phones) await each.catchUp()
    }
    async function edit(name: string, task: any, count: number) {
      const one = `${path}/${task.id}`
      if (name === 'delete') return office.api.delete(one)
      if (name === 'restore') return office.api.post(`${one}/restore`)
      const patches: Record<string, object> = {
        complete: { done: true },
        reopen: { done: false },
        move: { due_at: inMinutes(count), remind_offset_min: 0 },
        snooze: { snoozed_until: inMinutes(count) },
        reassign: { assignee_id: count % 2 ? member.id : owner.id },
        rename: { title: `Call ${count}` },
        unset: { remind_offset_min: null },
      }
      return office.api.patch(one, patches[name])
    }
    async function expectInStep({ user, pending, tray, rings, now }: (typeof phones)[number]) {
      const open = (await office.api.all(`${path}?done=false&limit=200`))
        .filter((task) => task.assignee_id === user.id && task.remind_at)
        .map((task) => ({ ...task, key: ringKey({ task_id: task.id, remind_at: task.remind_at }) }))
      const armed = new Map([...pending.values()].map((notice) => [ringKey(notice), notice.title]))
      // A slow clock keeps what it had armed, though the server calls it due.
      const toCome = open.filter(
        ({ remind_at, key }) => Date.parse(remind_at) > Math.max(time, now()) || armed.has(key),
      )
      const soonest = toCome.filter(({ key }) => !rings.includes(key)).map((task) => task.remind_at as string)
      expect([...pending.values()].map((notice) => notice.remind_at).sort()).toEqual(
        soonest.sort().slice(0, MOST_ARMED),
      )
      for (const [key, title] of armed) expect(open.find((task) => task.key === key)?.title).toBe(title)
      for (const notice of tray.values()) expect(open.map((task) => task.key)).toContain(ringKey(notice))
      if (pending.size === MOST_ARMED) seen.fullPhones += 1
    }

    await add(Array.from({ length: toBeginWith }, (_, index) => 2 + index))
    for (const each of phones) await each.sync('up', true)
    for (const [index, next] of steps.entries()) {
      holdClock()
      if (index === serverRestartsAt) await server.restart()
      if (next.do === 'add') await add(Array(next.count).fill(next.minutes))
      if (next.do === 'edit') await edit(next.edit, tasks[next.which % Math.min(tasks.length, 12)], next.minutes)
      if (next.do === 'wait') await wait(next.minutes)
      if (next.do === 'swipe') phones[next.phone]!.tray.clear()
      if (next.do === 'sync') {
        await phones[next.phone]!.sync(next.network, next.restarted)
        if (next.network !== 'down') await expectInStep(phones[next.phone]!)
      }
    }

    await wait(120)
    for (const { rings, state, device } of phones) {
      expect(rings).toEqual([...new Set(rings)])
      seen.rings += rings.length
      if (state.everOutOfStep) continue
      const { due } = (await device.api.get('/reminders/agenda')).body
      expect(rings).toEqual(expect.arrayContaining(due.filter((item: any) => item.unanswered).map(ringKey)))
    }
  })
  await fc.assert(property, { seed: 20270314, numRuns: 20, endOnFailure: true })
  expect(seen.rings).toBeGreaterThan(100)
  expect(seen.fullPhones).toBeGreaterThan(0)
}, 120_000)
