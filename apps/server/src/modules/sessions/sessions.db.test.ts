import { expect, test } from 'vitest'
import { clientOf, listenTo } from '../../../test/client'
import { serverForTests } from '../../../test/harness'
import { DAY, HOUR, MINUTE } from '../../core/time'
import { issuePasswordLink } from './passwords'

const server = await serverForTests({ TRUST_PROXY: 'on' })
const { anonymous } = server
const refresh = (refresh_token: string) => anonymous.post('/auth/refresh', { refresh_token })
const meWith = (token: string) => clientOf(server.url, token).get('/me')

test('a login with no membership signs in, and gets nothing else', async () => {
  const outsider = await server.signIn((await server.team()).outsider)
  expect(await outsider.get('/me')).toMatchObject({
    status: 403,
    body: { code: 'no_membership', message: 'No client account linked to this login' },
  })
  await expect(outsider.listen()).rejects.toThrow('no_membership')
  expect((await outsider.post('/auth/sign-out')).status).toBe(204)
})

test('emails ignore case, and the first device gives the account its zone', async () => {
  const { owner } = await server.team({ timezone: null })
  const signIn = (timezone: string) =>
    anonymous.post('/auth/sign-in', { email: ` ${owner.email.toUpperCase()} `, password: owner.password, timezone })
  for (const zone of ['Mars/Olympus', 'Europe/Paris', 'Asia/Tokyo']) expect((await signIn(zone)).status).toBe(200)
  expect((await owner.get('/me')).body.account.timezone).toBe('Europe/Paris')
})

test('a wrong email and a wrong password get the same answer; ten failures lock that email at that address', async () => {
  const { owner, member } = await server.team()
  const attempt = (email: string, password: string, from = '203.0.113.1') =>
    anonymous.send('POST', '/auth/sign-in', { email, password }, { 'x-forwarded-for': `${Math.random()}, ${from}` })

  const unknown = await attempt('nobody@example.test', 'wrong')
  const guesses = await Promise.all(Array.from({ length: 14 }, () => attempt(owner.email, 'wrong')))
  expect(guesses.filter(({ status }) => status === 401).map(({ body }) => body)).toEqual(Array(10).fill(unknown.body))
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4)

  const locked = await attempt(owner.email, owner.password)
  expect([locked.body.code, locked.headers.has('retry-after')]).toEqual(['rate_limited', true])
  expect((await attempt(member.email, member.password)).status).toBe(200)
  expect((await attempt(owner.email, owner.password, '203.0.113.2')).status).toBe(200)
  server.clock.advance(16 * MINUTE)
  expect((await attempt(owner.email, owner.password)).status).toBe(200)
})

test('a refresh token works until a successor has been used', async () => {
  const { owner } = await server.team()
  const lost = await refresh(owner.refreshToken)
  const kept = await refresh(owner.refreshToken)
  const next = await refresh(kept.body.refresh_token)

  expect([lost.status, kept.status, next.status]).toEqual([200, 200, 200])
  expect((await refresh(owner.refreshToken)).status).toBe(401)
  expect((await refresh(lost.body.refresh_token)).status).toBe(401)
  expect((await meWith(next.body.access_token)).status).toBe(200)
  expect((await meWith(next.body.refresh_token)).status).toBe(401)
})

test('access lasts 15 minutes, and the session 90 days from its last use', async () => {
  const { owner } = await server.team()
  server.clock.advance(14 * MINUTE)
  expect((await owner.get('/me')).status).toBe(200)
  server.clock.advance(MINUTE)
  expect((await owner.get('/me')).body.code).toBe('unauthorized')

  let token = owner.refreshToken
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.advance(days * DAY)
    const reply = await refresh(token)
    expect(reply.status).toBe(status)
    token = reply.body.refresh_token
  }
})

test('a socket is dropped when its token expires', async () => {
  const { owner } = await server.team()
  const { expires_at, access_token } = (await refresh(owner.refreshToken)).body
  server.clock.freeze(new Date(Date.parse(expires_at) - 50).toISOString())
  const { socket } = await listenTo(server.url(), access_token)
  await expect.poll(() => socket.connected).toBe(false)
  server.clock.set(expires_at)
  await expect(listenTo(server.url(), access_token)).rejects.toThrow('unauthorized')
})

test("signing out ends this device's session and socket, and no other's", async () => {
  const { owner: phone } = await server.team()
  const laptop = await server.signIn(phone)
  const [onPhone, onLaptop] = [await phone.listen(), await laptop.listen()]

  expect((await phone.post('/auth/sign-out')).status).toBe(204)
  await expect.poll(() => onPhone.socket.connected).toBe(false)
  expect([(await phone.get('/me')).status, (await refresh(phone.refreshToken)).status]).toEqual([401, 401])
  expect([(await laptop.get('/me')).status, onLaptop.socket.connected]).toEqual([200, true])

  server.clock.advance(DAY)
  expect((await anonymous.post('/auth/sign-out', { refresh_token: laptop.refreshToken })).status).toBe(204)
  expect((await refresh(laptop.refreshToken)).status).toBe(401)
})

test("a browser's refresh token lives in a cookie that only our own pages can use", async () => {
  const { email, password } = (await server.team()).owner
  const signIn = (headers: Record<string, string>) =>
    anonymous.send('POST', '/auth/sign-in', { email, password, cookie: true }, headers)
  const { body, headers } = await signIn({ origin: server.url() })
  expect(body).not.toHaveProperty('refresh_token')
  expect(headers.get('set-cookie')).toMatch(/; Path=\/api\/auth; HttpOnly; SameSite=Strict$/)
  expect((await signIn({ 'x-forwarded-proto': 'https' })).headers.get('set-cookie')).toContain('; Secure')
  expect((await signIn({ origin: 'https://elsewhere.example.test' })).status).toBe(403)

  const cookie = headers.get('set-cookie')!.split(';')[0]
  const refreshFrom = (origin?: string) =>
    anonymous.send('POST', '/auth/refresh', {}, { cookie, ...(origin && { origin }) })
  expect((await refreshFrom('https://elsewhere.example.test')).status).toBe(403)
  expect((await refreshFrom()).status).toBe(403)
  expect(Object.keys((await refreshFrom(server.url())).body)).toEqual(['access_token', 'expires_at'])

  // A script with a cookie jar sends no Origin, and its bearer token is enough.
  const signOut = (more: object) => anonymous.send('POST', '/auth/sign-out', {}, { cookie, ...more })
  expect((await signOut({})).status).toBe(403)
  expect((await signOut({ authorization: `Bearer ${body.access_token}` })).status).toBe(204)
})

test("a password link works once, for 72 hours, and ends the login's sessions", async () => {
  const { owner } = await server.team()
  const newToken = async () =>
    (await server.backend().writeSystem(owner.id, (change) => issuePasswordLink(change, owner.id))).split('#token=')[1]
  const redeem = (token: string, password = 'a new pässword') =>
    anonymous.post('/auth/set-password', { token, password })

  const token = await newToken()
  expect((await redeem(token, 'short')).body.fields).toEqual({ password: 'Use at least 8 characters' })
  expect((await Promise.all([redeem(token), redeem(token)])).map(({ status }) => status).sort()).toEqual([200, 422])
  expect((await owner.get('/me')).status).toBe(401)
  await server.signIn({ ...owner, password: 'a new pässword'.normalize('NFD') })

  const stale = await newToken()
  server.clock.advance(72 * HOUR)
  expect((await redeem(stale)).body.message).toMatch(/expired/)
})

test('no password, token or key is stored as it is', async () => {
  const { owner, intake_key } = await server.team()
  const { db } = server.backend().store.system
  const tables = ['users', 'accounts', 'sessions', 'access_tokens', 'refresh_tokens'] as const
  const stored = JSON.stringify(await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute())))
  expect(stored).toContain(owner.email)
  for (const secret of [owner.password, owner.token, owner.refreshToken, intake_key])
    expect(stored).not.toContain(secret)
})
