import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import pg from 'pg'
import { expect, inject, onTestFinished, test } from 'vitest'
import { startServer } from '../../src/app'
import { openBackend } from '../../src/core/backend'
import { readSettings, sqliteFile } from '../../src/core/settings'
import { clientOf } from '../client'
import { freshEnvironment } from '../harness'
import { leadcrm } from '../processes'
import { PASSWORD } from '../team'
import { everythingSeenBy, SAMPLE_TIME } from './sample'

const here = fileURLToPath(new URL('.', import.meta.url))
const samples = readdirSync(here).filter((name) => name.endsWith(inject('postgresUrl') ? '-postgres' : '-sqlite'))
const stores = await Promise.all(
  samples.map(async (name) => ({ name, settings: readSettings(await freshEnvironment()) })),
)
const env = await freshEnvironment()

test.each(stores)('the sample $name opens whole', async ({ name, settings }) => {
  const database = gunzipSync(readFileSync(path.join(here, name, 'database.gz')))
  if (settings.databaseUrl) {
    const client = new pg.Client(settings.databaseUrl)
    await client.connect()
    await client.query(database.toString()).finally(() => client.end())
  } else {
    writeFileSync(sqliteFile(settings), database)
  }
  cpSync(path.join(here, name, 'files'), path.join(settings.dataDir, 'files'), { recursive: true })
  const { email, seen } = JSON.parse(readFileSync(path.join(here, name, 'expected.json'), 'utf8'))

  const { url, stop } = await startServer(settings, { clock: () => SAMPLE_TIME })
  onTestFinished(stop)
  const { body } = await clientOf(() => url).post('/auth/sign-in', { email, password: PASSWORD })
  const owner = clientOf(() => url, body.access_token)
  expect(await everythingSeenBy(owner, url)).toMatchObject(seen)
  expect((await owner.post(`/leads/${seen['/leads'][0].id}/notes`, { body: 'Still works' })).status).toBe(201)
})

test('the present format has a sample, and a newer one is refused untouched', async () => {
  const settings = readSettings(env)
  const { store } = await openBackend(settings)
  const { rows } = await store.transact('', (sql) =>
    sql.run<{ version: number }>(
      'insert into format_versions select max(version) + 1 from format_versions returning version',
      [],
    ),
  )
  await store.close()
  expect(samples.map((name) => parseInt(name))).toContain(rows[0].version - 1)

  const contents = () =>
    readdirSync(settings.dataDir).map((file) => readFileSync(path.join(settings.dataDir, file), 'base64'))
  const before = contents()
  expect(await leadcrm(['serve'], env)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^leadcrm: .* from a newer release.*\n$/),
  })
  expect(contents()).toEqual(before)
})
