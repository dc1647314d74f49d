import { once } from 'node:events'
import { request } from 'node:http'
import { connect } from 'node:net'
import { pino } from 'pino'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../../src/app'
import { readSettings } from '../../src/core/settings'
import { listenTo } from '../client'
import { freshEnvironment } from '../harness'
import { launch } from '../processes'
import { chatFor, teamAt } from './workload'

const env = await freshEnvironment()

test('a full database refuses writes with a 503, still reads, and recovers unaided', async () => {
  const { url, backend, stop } = await startServer(readSettings(env), { log: pino({ enabled: false }) })
  onTestFinished(stop)
  const team = await teamAt(env, () => url)
  // SQLite reports this limit exactly as it does a full disk.
  const limitPages = (pages: number) =>
    backend.store.transact('', (sql) => sql.run(`pragma max_page_count = ${pages}`, []))
  const chat = { ...chatFor(team), details: 'x'.repeat(20_000) }

  await limitPages(1)
  expect(await team.intake.post('/intake/leads', chat)).toMatchObject({ status: 503, body: { code: 'unavailable' } })
  expect(await team.owner.all('/leads')).toEqual([])
  await limitPages(1e9)
  expect((await team.intake.post('/intake/leads', chat)).status).toBe(201)
})

test('SIGTERM finishes a request in flight, and waits for no one else', async () => {
  const server = await launch(env)
  const team = await teamAt(env, () => server.url)
  const { socket } = await listenTo(server.url, team.owner.token)
  const headers = { authorization: `Bearer ${team.intake_key}`, expect: '100-continue' }
  const slow = request(`${server.url}/api/intake/leads`, { method: 'POST', headers })
  await once(slow, 'continue')
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1')
  const upgrade = request(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    },
  })
  const [, asleep] = await once(upgrade.end(), 'upgrade')
  const cut = [spare, asleep].map((silent) => once(silent.resume(), 'close'))

  const dropped = new Promise((resolve) => socket.on('disconnect', resolve))
  const exit = server.stop('SIGTERM')
  expect(await dropped).toBe('transport close')
  // Were these left to the final deadline, it would cut the slow request as well.
  await Promise.all(cut)
  const [response] = await once(slow.end(JSON.stringify(chatFor(team))), 'response')
  response.resume()
  expect([response.statusCode, await exit]).toEqual([201, 0])
  expect(server.output()).toBe(`Lead CRM is listening on ${server.url}\n`)
})
