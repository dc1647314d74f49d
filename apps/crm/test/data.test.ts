// The data layer with no React tree, as a background task would use it.
import { network } from './fakes/network'
import { disk } from './fakes/storage'
import { appModule, kill } from './harness/phone'
import { control, newTeam, sendChat } from './harness/stage'

function load() {
  kill()
  return {
    ...appModule<typeof import('@/api/generated')>('@/api/generated'),
    ...appModule<typeof import('@/api/credentials')>('@/api/credentials'),
    ...appModule<typeof import('@/api/query-client')>('@/api/query-client'),
    ...appModule<typeof import('@/api/query-keys')>('@/api/query-keys'),
    ...appModule<typeof import('@/api/saved-queries')>('@/api/saved-queries'),
    ...appModule<typeof import('@/api/staleness')>('@/api/staleness'),
    ...appModule<typeof import('@/platform/user-storage')>('@/platform/user-storage'),
    ...appModule<typeof import('@tanstack/react-query')>('@tanstack/react-query'),
  }
}

const turn = () => new Promise((resolve) => setImmediate(resolve))
const count = (line: string) => network.log.filter((logged) => logged === line).length

test('five requests that meet an expired token cause one refresh and five successes', async () => {
  const { owner } = await newTeam()
  const app = load()
  await app.openSession(owner)
  await control('expire-tokens', { user_id: owner.id })

  const answers = await Promise.all(Array.from({ length: 5 }, () => app.getMe()))
  expect(answers.map(({ user }) => user.id)).toEqual(Array(5).fill(owner.id))
  expect([count('GET /me 401'), count('POST /auth/refresh 200'), count('GET /me 200')]).toEqual([5, 1, 5])
})

test('a network error signs nobody out, and an ended session does', async () => {
  const { owner } = await newTeam()
  await load().openSession(owner)
  const app = load()
  const lost = jest.fn()
  app.onAccessLost(lost)

  network.setConnected(false)
  await expect(app.getMe()).rejects.toMatchObject({ status: 0, code: 'network' })
  network.setConnected(true)
  expect((await app.getMe()).user.id).toBe(owner.id)
  expect(lost).not.toHaveBeenCalled()

  await control('end-sessions', { user_id: owner.id })
  await expect(app.getMe()).rejects.toMatchObject({ status: 401, code: 'unauthorized' })
  expect(lost).toHaveBeenCalledWith('expired')
})

test('requests around a sign-out neither hand on an answer nor revive the session', async () => {
  const { owner } = await newTeam()
  const app = load()
  await app.openSession(owner)
  const before = app.getMe()
  await turn()
  const during = app.abandonSession()
  const results = await Promise.allSettled([before, app.withAccessToken(async () => 'called'), during])
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled'])
  expect(await app.mayHaveSession()).toBe(false)
  expect(count('POST /auth/refresh 200')).toBe(0)
})

test('the socket outlives an expired token, and still reports events and sync notices', async () => {
  const team = await newTeam()
  const app = load()
  const { startRealtime, onConnect, onLeadEvent, onSync }: typeof import('@/api/realtime') = require('@/api/realtime')
  await app.openSession(team.owner)
  startRealtime()
  await new Promise(onConnect)
  await Promise.all([new Promise(onConnect), control('expire-tokens', { user_id: team.owner.id })])
  expect(count('POST /auth/refresh 200')).toBe(1)

  const [event, { id }] = await Promise.all([new Promise(onLeadEvent), sendChat(team)])
  expect(event).toMatchObject({ type: 'created', lead_id: id })
  const [notice] = await Promise.all([new Promise(onSync), app.markLeadRead({ path: { id }, body: {} })])
  expect(notice).toEqual({ kind: 'read', lead_id: id })
})

test('another user signing in after an expiry finds nothing of the first', async () => {
  const { owner, member } = await newTeam()
  const app = load()
  const session = appModule<typeof import('@/features/session/session')>('@/features/session/session')
  await session.restoreSession()
  await session.signIn(owner)
  await app.userStorage.write('draft/note', 'Side gate code')
  app.queryClient.setQueryData(app.keys.inbox, 'Alex’s inbox')

  session.loseAccess('expired')
  await session.signIn(owner)
  expect(await app.userStorage.read('draft/note')).toBe('Side gate code')

  session.loseAccess('expired')
  await session.signIn(member)
  expect(session.useSession.getState()).toMatchObject({ userId: member.id, tookOver: true })
  expect(app.queryClient.getQueryData(app.keys.inbox)).toBeUndefined()
  expect(JSON.stringify([...disk.asyncStorage])).not.toContain(owner.id)
})

test('the stored cache keeps the newest queries within Android’s limits, and the start of a long one', async () => {
  const first = load()
  await first.setStorageOwner('someone')
  first.keepSavingQueries()
  const page = '語'.repeat(100_000)
  const pages = (length: number) => ({ pages: Array(length).fill(page), pageParams: [...Array(length).keys()] })
  for (let lead = 0; lead < 25; lead++) first.queryClient.setQueryData(first.keys.transcript(`${lead}`), pages(1))
  first.queryClient.setQueryData(first.keys.transcript('long'), pages(8))
  first.queryClient.setQueryData(first.keys.leadList({ q: 'dana' }), pages(1))
  await turn()

  const second = load()
  await second.restoreQueries()
  const kept = (id: string) => second.queryClient.getQueryData(second.keys.transcript(id))
  expect(kept('long')).toEqual(pages(2))
  expect(kept('24')).toEqual(pages(1))
  expect(kept('0')).toBeUndefined()
  expect(second.queryClient.getQueriesData({ queryKey: second.keys.leadLists })).toEqual([])
})

test('a burst of changes during a first load causes one more load', async () => {
  const { queryClient, QueryObserver, keys, markStale, changedBySync } = load()
  const answers: ((text: string) => void)[] = []
  const queryFn = () => new Promise<string>((resolve) => answers.push(resolve))
  const observer = new QueryObserver(queryClient, { queryKey: keys.leadList({}), queryFn })
  const reloading = new Promise<void>((resolve) => observer.subscribe((list) => list.isRefetching && resolve()))

  for (let change = 0; change < 50; change++) markStale(changedBySync({ kind: 'tasks', lead_id: 'a' }))
  answers[0]!('before the changes')
  await reloading
  answers[1]!('after them')
  await turn()
  expect(observer.getCurrentResult()).toMatchObject({ data: 'after them', isFetching: false })
  expect(answers).toHaveLength(2)
})
