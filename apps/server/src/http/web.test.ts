import { mkdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { freshEnvironment } from '../../test/harness'
import { startServer } from '../app'
import { readSettings } from '../core/settings'

const PAGE = '<!doctype html><title>Lead CRM</title>'
const env = await freshEnvironment()
const webFolder = path.join(env.DATA_DIR!, 'web')
mkdirSync(path.join(webFolder, 'assets'), { recursive: true })
writeFileSync(path.join(webFolder, 'index.html'), PAGE)
writeFileSync(path.join(webFolder, 'assets/old.js'), 'old()')
const { url, stop } = await startServer(readSettings(env), { webFolder })
afterAll(stop)

test.each(['bytes=10-5', 'bytes=-5', 'bytes=900-', 'pages'])('the range %s gets the whole page', async (range) => {
  const reply = await fetch(`${url}/leads`, { headers: { range } })
  expect([reply.status, await reply.text()]).toEqual([200, PAGE])
})

test('a lead posted without /api is refused, and a missing asset is never the page', async () => {
  const reply = await fetch(`${url}/intake/leads`, { method: 'POST', body: '{}' })
  expect([reply.status, await reply.json()]).toEqual([
    404,
    { code: 'not_found', message: 'Route not found. The API is below /api.' },
  ])
  expect((await fetch(`${url}/assets/nothing`)).status).toBe(404)
})

test('a file that an upgrade removed fails its own request only', async () => {
  rmSync(path.join(webFolder, 'assets/old.js'))
  await expect(fetch(`${url}/assets/old.js`)).rejects.toThrow('fetch failed')
  expect(await (await fetch(url)).text()).toBe(PAGE)
})
