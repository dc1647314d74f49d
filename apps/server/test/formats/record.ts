// Records a release's sample databases, for every later release to open: tsx apps/server/test/formats/record.ts FORMAT
import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { startServer } from '../../src/app'
import { readSettings, sqliteFile } from '../../src/core/settings'
import { findPostgres, startPostgres } from '../postgres'
import { furnish } from '../whole/operations'
import { teamAt } from '../whole/workload'
import { everythingSeenBy, SAMPLE_TIME } from './sample'

const bin = findPostgres()!
const postgres = await startPostgres(bin)

for (const database of ['sqlite', 'postgres']) {
  const target = fileURLToPath(new URL(`${process.argv[2]}-${database}`, import.meta.url))
  mkdirSync(target)
  const env = {
    PORT: '0',
    DATA_DIR: mkdtempSync(path.join(tmpdir(), 'leadcrm-format-')),
    DATABASE_URL: database === 'postgres' ? postgres.url : '',
  }
  const server = await startServer(readSettings(env), { clock: () => SAMPLE_TIME })
  const team = await teamAt(
    env,
    () => server.url,
    () => SAMPLE_TIME,
  )
  const { ids } = await furnish(team, 'José’s skylight')
  await team.member.patch(`/leads/${ids.chat}`, { version: 1, status: 'qualified', value_cents: 850_000 })
  await team.member.post(`/leads/${ids.chat}/notes`, { outcome: 'voicemail' })

  const seen = await everythingSeenBy(team.owner, server.url)
  const { email } = (await team.owner.get('/me')).body.user
  await server.stop()
  const dump = () =>
    execFileSync(path.join(bin, 'pg_dump'), ['--inserts', '--no-owner', postgres.url])
      .toString()
      .replace(/^\\.*$/gm, '')
  writeFileSync(
    path.join(target, 'database.gz'),
    gzipSync(env.DATABASE_URL ? dump() : readFileSync(sqliteFile(readSettings(env)))),
  )
  writeFileSync(path.join(target, 'expected.json'), `${JSON.stringify({ email, seen }, null, 2)}\n`)
  cpSync(path.join(env.DATA_DIR, 'files'), path.join(target, 'files'), { recursive: true })
  rmSync(env.DATA_DIR, { recursive: true })
}
await postgres.stop()
