import { readdirSync } from 'node:fs'
import { expect, onTestFinished, test } from 'vitest'
import { clientOf, listenTo } from '../client'
import { freshEnvironment } from '../harness'
import { launch } from '../processes'

const env = await freshEnvironment()

async function openDemo(...options: string[]) {
  const demo = await launch(env, ['demo', ...options])
  onTestFinished(async () => void (await demo.stop()))
  await expect.poll(demo.output).toContain('Ctrl-C')
  const password = /Password +(\S+)/.exec(demo.output())![1]
  const signIn = async (email: string) =>
    clientOf(
      () => demo.url,
      (await clientOf(() => demo.url).post('/auth/sign-in', { email, password })).body.access_token,
    )
  return { ...demo, signIn, alex: await signIn('alex@example.test') }
}

test('--memory leaves nothing in DATA_DIR', async () => {
  const { alex } = await openDemo('--memory')
  expect(await alex.all('/leads')).toHaveLength(60)
  expect(readdirSync(env.DATA_DIR)).toEqual([])
})

test('the demo has a firm at work, sends a chat on Enter, and keeps its own data', async () => {
  const { alex, signIn, child, url, stop } = await openDemo()
  const leads = await alex.all('/leads')
  expect(leads.filter(({ unread }) => unread)).toHaveLength(2)
  expect(new Set(leads.map(({ name }) => name)).size).toBe(60)
  expect(new Set(leads.map(({ status }) => status)).size).toBe(5)
  expect([(await alex.all('/members')).length, (await alex.all('/websites')).length]).toEqual([3, 2])
  expect((await (await signIn('pat@example.test')).get('/me')).body.code).toBe('no_membership')

  const heard = await listenTo(url, alex.token)
  child.stdin.write('\n')
  await expect.poll(() => heard.pushes.map(({ type }) => type)).toContain('created')
  expect(await stop()).toBe(0)

  expect(readdirSync(env.DATA_DIR)).toEqual(['demo'])
  expect(await (await openDemo()).alex.all('/leads')).toHaveLength(61)
})
