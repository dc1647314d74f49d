import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { PASSWORD } from '../../../test/team'
import { DAY, HOUR } from '../../core/time'
import { adminRoutes } from './routes'

// This relay refuses everything, so its posts stay owed.
const server = await serverForTests({ PUSH_RELAY_URL: await relayThatIsDown() })

async function relayThatIsDown() {
  const relay = createServer((_request, response) => response.writeHead(503).end()).unref()
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  return `http://127.0.0.1:${(relay.address() as AddressInfo).port}`
}

const newcomer = (role = 'member') => ({ email: `nina.${randomUUID()}@example.test`, name: 'Nina Okafor', role })
const redeem = async (invite: any) =>
  (
    await server.anonymous.post('/auth/set-password', {
      token: invite.invite_url.split('#token=')[1],
      password: PASSWORD,
    })
  ).status

test('a member who is no owner gets 403 from every admin route', async () => {
  const { member, third, websites } = await server.team()
  expect(adminRoutes).toHaveLength(6)
  for (const { method, path } of adminRoutes) {
    const filled = path.replace(':user_id', third.id).replace(':id', websites[0]!.id)
    expect(await member.send(method, filled, {}), path).toMatchObject({ status: 403, body: { code: 'forbidden' } })
  }
})

test('an owner adds, renames and deactivates a website, whose leads are still kept', async () => {
  const [{ owner, member, chat }, other] = await Promise.all([server.team(), server.team()])
  const fields = { id: randomUUID(), domain: 'https://Solar.example.test/quote' }
  const { status, body: site } = await owner.post('/websites', fields)
  expect([status, site]).toMatchObject([
    201,
    { domain: 'solar.example.test', label: 'solar.example.test', active: true },
  ])
  expect(await owner.post('/websites', fields)).toMatchObject({ status: 200, body: site })
  expect((await owner.post('/websites', { domain: 'solar.example.test' })).status).toBe(422)
  expect((await other.owner.post('/websites', fields)).status).toBe(409)
  expect((await other.owner.patch(`/websites/${site.id}`, { active: false })).status).toBe(404)
  expect((await owner.patch(`/websites/${site.id}`, { label: ' ' })).status).toBe(422)

  await owner.patch(`/websites/${site.id}`, { active: false })
  await owner.patch(`/websites/${site.id}`, { label: 'Summit Solar' })
  expect(await member.all('/websites')).toContainEqual({ ...site, label: 'Summit Solar', active: false })
  const { id } = await chat({ website_id: site.id })
  expect(await member.all('/leads')).toMatchObject([{ id }])
})

test("an owner sets the account's name and time zone", async () => {
  const { owner, member } = await server.team()
  expect((await owner.patch('/account', { name: 'Peak', timezone: 'Mars/Olympus' })).status).toBe(422)
  await owner.patch('/account', { name: 'Peak Homes', timezone: 'Europe/Paris' })
  expect((await member.get('/me')).body.account).toMatchObject({ name: 'Peak Homes', timezone: 'Europe/Paris' })
})

test('inviting an email that already has a login gives no link', async () => {
  const [{ owner, member, outsider }, other] = await Promise.all([server.team(), server.team()])
  const pending = newcomer()
  const { user_id } = (await other.owner.post('/members', pending)).body
  for (const { email } of [member, outsider, other.owner, pending]) {
    const { status, body } = await owner.post('/members', { email: email.toUpperCase(), name: 'Someone' })
    expect([status, body.invite_url]).toEqual([422, undefined])
  }
  expect((await owner.post(`/members/${member.id}/invite`)).status).toBe(403)
  expect((await owner.post(`/members/${user_id}/invite`)).status).toBe(404)
  expect(await owner.all('/members')).toHaveLength(3)
})

test('an invite works once and expires; until they join, the owner can replace or withdraw it', async () => {
  let { owner } = await server.team()
  const nina = newcomer()
  const withdrawn = (await owner.post('/members', nina)).body
  await owner.delete(`/members/${withdrawn.user_id}`)
  expect(await redeem(withdrawn)).toBe(422)

  const { status, body: expired } = await owner.post('/members', nina)
  expect(status).toBe(201)
  server.clock.advance(73 * HOUR)
  owner = await server.signIn(owner)
  expect(await redeem(expired)).toBe(422)
  expect((await owner.all('/members')).map(({ invited }) => invited)).toEqual([false, false, false, true])

  const renew = async () => (await owner.post(`/members/${expired.user_id}/invite`)).body
  const [replaced, latest] = [await renew(), await renew()]
  expect([await redeem(replaced), await redeem(latest), await redeem(latest)]).toEqual([422, 200, 422])
  const joined = await server.signIn({ ...nina, id: latest.user_id, password: PASSWORD })
  expect((await joined.get('/me')).body.membership.role).toBe('member')
})

test('a removed member loses API, socket and pushes at once; notes keep their name, and open tasks pass on', async () => {
  const { owner, member, chat } = await server.team()
  const { db } = server.backend().store.system
  const owedTo = (userId: string) =>
    db
      .selectFrom('relay_posts')
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select('push_seq')
      .where('user_id', '=', userId)
      .execute()
  await member.put('/push-token', { token: randomUUID(), platform: 'android' })
  const lead = `/leads/${(await chat()).id}`
  await member.post(`${lead}/notes`, { body: 'Wants slate' })
  const due_at = new Date(server.clock.now() + DAY).toISOString()
  await member.post(`${lead}/tasks`, { title: 'Send the quote', due_at, remind_offset_min: 15 })
  const { socket } = await member.listen()
  expect(await owedTo(member.id)).toHaveLength(1)

  expect((await (await server.team()).owner.delete(`/members/${member.id}`)).status).toBe(404)
  expect((await owner.delete(`/members/${member.id}`)).status).toBe(204)
  expect(await member.get('/leads')).toMatchObject({ status: 403, body: { code: 'no_membership' } })
  await expect.poll(() => socket.connected).toBe(false)
  await expect(member.listen()).rejects.toThrow('no_membership')
  await chat()
  expect(await owedTo(member.id)).toEqual([])
  expect(await db.selectFrom('pushes').select('id').where('user_id', '=', member.id).execute()).toEqual([])
  expect(await db.selectFrom('sessions').select('push_token').where('user_id', '=', member.id).execute()).toEqual([
    { push_token: null },
  ])
  expect(await owner.all(`${lead}/notes`)).toMatchObject([{ author_name: 'Maria Lopez' }])
  expect(await owner.all(`${lead}/tasks`)).toMatchObject([{ assignee_id: owner.id }])
})

test('the last owner cannot be removed, even by two owners removing each other at once', async () => {
  const { owner, member } = await server.team()
  const nina = newcomer('owner')
  const invite = (await owner.post('/members', nina)).body
  expect((await owner.delete(`/members/${owner.id}`)).status, 'the other has not joined yet').toBe(403)

  await redeem(invite)
  const second = await server.signIn({ ...nina, id: invite.user_id, password: PASSWORD })
  const replies = await Promise.all([owner.delete(`/members/${second.id}`), second.delete(`/members/${owner.id}`)])
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 403])
  expect((await member.all('/members')).filter(({ role }) => role === 'owner')).toHaveLength(1)
})
