import { io } from 'socket.io-client'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { clientOf, listenTo } from '../client'
import { freshEnvironment } from '../harness'
import { startMockRelay } from '../mock-relay'
import { findPostgres, startPostgres } from '../postgres'
import { launch } from '../processes'
import { chatFor, readWhole, teamAt, workload } from './workload'

// A database server of its own, because one test stops it.
const postgres = await startPostgres(findPostgres()!)
const relay = await startMockRelay()
const env = { ...(await freshEnvironment()), DATABASE_URL: postgres.url, PUSH_RELAY_URL: relay.url }
const [first, second] = await Promise.all([launch(env), launch(env)])
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()])
  relay.close()
  await postgres.stop()
})
const onSecond = (token?: string) => clientOf(() => second.url, token)

test("what is written to one server reaches the other's clients and the relay, once", async () => {
  const team = await teamAt(env, () => first.url)
  await team.owner.put('/push-token', { token: 'phone', platform: 'ios' })
  const heard = await listenTo(second.url, team.owner.token)
  const { writeOneOfEach } = workload(team)
  await Promise.all(Array.from({ length: 5 }, writeOneOfEach))
  const chat = chatFor(team)
  const repeats = await Promise.all(
    [team.intake, onSecond(team.intake_key)].map((intake) => intake.post('/intake/leads', chat)),
  )
  expect(repeats.map(({ status }) => status).sort()).toEqual([200, 201])

  const types = ['created', 'file_added', 'note_added', 'reminder', 'task_assigned']
  const expected = ['created', ...types.flatMap((type) => Array(5).fill(type))]
  await expect
    .poll(() =>
      relay
        .sentTo('phone')
        .map(({ data }) => data.body.type)
        .sort(),
    )
    .toEqual(expected)
  await expect.poll(() => heard.pushes.map(({ type }) => type).sort()).toEqual(expected)
  expect((await readWhole(onSecond(team.owner.token), second.url)).files).toHaveLength(5)
})

test('a sign-out or a removal on one server takes effect on the other', async () => {
  const team = await teamAt(env, () => first.url)
  const ben = await team.signIn(team.third)
  const sockets = [await listenTo(second.url, team.member.token), await listenTo(second.url, ben.token)]
  await team.member.post('/auth/sign-out')
  await team.owner.delete(`/members/${team.third.id}`)
  expect([
    (await onSecond(team.member.token).get('/me')).status,
    (await onSecond(ben.token).get('/me')).status,
  ]).toEqual([401, 403])
  await expect.poll(() => sockets.map(({ socket }) => socket.connected)).toEqual([false, false])
})

test('while the database restarts both servers answer 503, and then they recover unaided', async () => {
  const team = await teamAt(env, () => first.url)
  const heard = await listenTo(second.url, team.owner.token)
  const chat = { ...chatFor(team), details: 'Private words' }
  await postgres.halt()
  expect(await team.intake.post('/intake/leads', chat)).toMatchObject({ status: 503, body: { code: 'unavailable' } })
  expect((await onSecond().get('/health')).status).toBe(503)

  await postgres.resume()
  expect((await team.intake.post('/intake/leads', chat)).status).toBe(201)
  // A server that could not hear the other has cut its clients, which makes them catch up.
  await expect.poll(() => heard.socket.connected).toBe(false)
  const again = await listenTo(second.url, team.owner.token)
  const { id } = (await team.intake.post('/intake/leads', chatFor(team))).body
  await expect.poll(() => again.events.map(({ lead_id }) => lead_id)).toContain(id)

  const log = first.output() + second.output()
  expect(log).toContain('Request failed')
  for (const secret of [team.intake_key, team.owner.token, team.third.password, chat.details])
    expect(log).not.toContain(secret)
})

test('when one server is killed, its clients reconnect to the other and miss nothing', async () => {
  const team = await teamAt(env, () => second.url)
  const socket = io(first.url, { auth: { token: team.owner.token }, transports: ['websocket'], reconnection: false })
  onTestFinished(() => void socket.close())
  await expect.poll(() => socket.connected).toBe(true)
  await first.stop('SIGKILL')
  await expect.poll(() => socket.connected).toBe(false)

  const whileAway = (await team.intake.post('/intake/leads', chatFor(team))).body
  const heard = await listenTo(second.url, team.owner.token)
  expect(await team.owner.all('/pushes/missed')).toMatchObject([{ lead_id: whileAway.id }])
  const afterwards = (await team.intake.post('/intake/leads', chatFor(team))).body
  await expect.poll(() => heard.pushes.at(-1)?.lead_id).toBe(afterwards.id)
})
