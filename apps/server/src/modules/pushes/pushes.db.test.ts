import { randomUUID } from 'node:crypto'
import { afterAll, expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { startMockRelay } from '../../../test/mock-relay'
import { DAY, MINUTE, SECOND } from '../../core/time'
import { eraseOldPushes } from './devices'

const relay = await startMockRelay()
afterAll(relay.close)
const server = await serverForTests({ PUSH_RELAY_URL: relay.url, PUSH_IOS_TOPIC: 'test.example.leadcrm' })

async function register(
  device: { put: (path: string, body: object) => Promise<{ status: number }> },
  platform = 'ios',
  token: string = randomUUID(),
) {
  expect((await device.put('/push-token', { token, platform })).status).toBe(204)
  return token
}
const leadsSentTo = (token: string) => relay.sentTo(token).map(({ data }) => data.body.lead_id)
const nothingOwed = () =>
  expect.poll(() => server.backend().store.system.db.selectFrom('relay_posts').selectAll().execute()).toEqual([])

test('pushes skip the actor and honour both switches', async () => {
  const { owner, member, third, chat } = await server.team()
  const ben = await server.signIn(third)
  await member.patch('/me', { push_new: false })
  expect((await ben.patch('/me', { push_updated: false })).body.membership).toMatchObject({
    push_new: true,
    push_updated: false,
  })
  const heard = await Promise.all([owner, member, ben].map((device) => device.listen()))

  const { id } = await chat()
  await owner.patch(`/leads/${id}`, { version: 1, status: 'qualified' })
  await chat()
  await expect.poll(() => heard.map(({ events }) => events.length)).toEqual([3, 3, 3])
  await expect
    .poll(() => heard.map(({ pushes }) => pushes.map(({ type }) => type)))
    .toEqual([['created', 'created'], ['status_changed'], ['created', 'created']])
})

test("a lead's updates sound at most once in five minutes, and replace each other", async () => {
  const { owner, chat, intake } = await server.team()
  const token = await register(owner)
  const { id } = await chat()
  for (const minutes of [0, 4, 2]) {
    server.clock.advance(minutes * MINUTE)
    await intake.patch(`/intake/leads/${id}`, { company: `After ${minutes}` })
  }
  await expect
    .poll(() => relay.sentTo(token).map(({ sound }) => sound))
    .toEqual(['default', 'default', undefined, 'default'])
  expect(new Set(relay.sentTo(token).map(({ collapse_id }) => collapse_id)).size).toBe(2)
})

test("the relay gets each phone's push in gorush's format, with the socket's id and within 4,096 bytes", async () => {
  const { owner: iphone, chat } = await server.team()
  const tokens = [
    await register(iphone),
    await register(await server.signIn(iphone), 'android'),
    await register(await server.signIn(iphone), 'local'),
  ]
  const heard = await iphone.listen()
  const { id } = await chat({ name: '😀'.repeat(5000), details: '😀'.repeat(20_000) })
  await expect.poll(() => heard.pushes).toHaveLength(1)
  await nothingOwed()

  const data = { body: { push_id: heard.pushes[0].push_id, lead_id: id, type: 'created' } }
  expect(tokens.map(relay.sentTo)).toMatchObject([
    [{ platform: 1, topic: 'test.example.leadcrm', title: heard.pushes[0].title, message: heard.pushes[0].body, data }],
    [{ platform: 2, data }],
    [],
  ])
  expect(relay.sentTo(tokens[1])[0]).not.toHaveProperty('topic')
  expect(Buffer.byteLength(JSON.stringify(relay.sentTo(tokens[0])[0]))).toBeLessThan(4096)
})

test('a push is sent again until the relay takes it, across a restart too', async () => {
  const { owner, chat } = await server.team()
  const token = await register(owner)
  relay.next.push(
    (response) => response.writeHead(502).end(),
    (response, [{ notif_id }]) =>
      response.end(JSON.stringify({ logs: [{ notif_id, type: 'failed-push', error: 'timeout' }] })),
    () => 'never answers',
  )
  await chat()
  await expect.poll(() => (server.clock.advance(SECOND / 4), relay.sentTo(token).length)).toBe(3)
  await server.restart(() => server.clock.advance(15 * SECOND))
  await nothingOwed()
  expect(relay.sentTo(token)).toEqual(Array(4).fill(relay.sentTo(token)[0]))
})

test('a token stops getting pushes once it is signed out, taken over or uninstalled', async () => {
  const [ours, theirs] = [await server.team(), await server.team()]
  const [signedOut, handedOn] = [await register(ours.owner), await register(ours.member)]
  const uninstalled = await register(await server.signIn(ours.third))
  await ours.owner.post('/auth/sign-out')
  await register(theirs.owner, 'ios', handedOn)
  relay.next.push((response, [{ notif_id }]) =>
    response.end(JSON.stringify({ logs: [{ notif_id, type: 'failed-push', error: 'Unregistered' }] })),
  )

  const first = await ours.chat()
  await nothingOwed()
  await ours.chat()
  const theirLead = await theirs.chat()
  await nothingOwed()
  expect([signedOut, handedOn, uninstalled].map(leadsSentTo)).toEqual([[], [theirLead.id], [first.id]])
})

test('missed pushes are those since sign-in that are unread and that the relay did not carry', async () => {
  const { owner, chat } = await server.team()
  await chat()
  server.clock.advance(SECOND)
  const [browser, phone] = [await server.signIn(owner), await server.signIn(owner)]
  await register(phone)
  const [read, unread] = [await chat(), await chat()]
  await owner.put(`/leads/${read.id}/read`)

  expect(await browser.all('/pushes/missed')).toMatchObject([{ lead_id: unread.id, type: 'created' }])
  expect(await phone.all('/pushes/missed')).toEqual([])

  await nothingOwed()
  server.clock.advance(4 * DAY)
  await eraseOldPushes(server.backend())
  server.clock.advance(-4 * DAY)
  expect(await browser.all('/pushes/missed')).toEqual([])
})

test('no push is stored for a member who is signed in nowhere', async () => {
  const { owner, member, chat, account_id } = await server.team()
  await chat()
  const stored = await server.backend().store.account(account_id).db.selectFrom('pushes').select('user_id').execute()
  expect(stored.map(({ user_id }) => user_id).sort()).toEqual([owner.id, member.id].sort())
})
