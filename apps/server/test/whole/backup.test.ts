import { existsSync, readdirSync, statSync } from 'node:fs'
import path from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { clientOf } from '../client'
import { freshEnvironment } from '../harness'
import { launch, leadcrm, leadcrmJson } from '../processes'
import { readWhole, teamAt, workload } from './workload'

const [env, spare] = [await freshEnvironment(), await freshEnvironment()]
const server = await launch(env)
afterAll(() => server.stop())
const backup = path.join(spare.DATA_DIR, 'backup')

test('a backup taken under load restores to the same leads and files', async ({ onTestFinished }) => {
  const team = await teamAt(env, () => server.url)
  const [kept, churned] = [workload(team), workload(team)]
  for (let lead = 0; lead < 10; lead++) await kept.writeOneOfEach()
  const before = await readWhole(team.owner, server.url)

  let loaded = true
  const load = Array.from({ length: 3 }, async () => {
    for (let lead = 0; loaded && lead < 60; lead++)
      await team.member.delete(`/attachments/${await churned.writeOneOfEach()}`)
  })
  const copied = await leadcrmJson(['backup', backup], env)
  loaded = false
  await Promise.all(load)

  const restoredEnv = { ...spare, DATA_DIR: path.join(spare.DATA_DIR, 'restored') }
  const written = statSync(backup).mtimeMs
  expect(await leadcrmJson(['restore', backup], restoredEnv)).toEqual({ ...copied, missing_files: 0 })
  // Nothing was written there, so a backup may lie on a read-only disk.
  expect(statSync(backup).mtimeMs).toBe(written)
  const restored = await launch(restoredEnv)
  onTestFinished(async () => void (await restored.stop()))
  const after = await readWhole(
    clientOf(() => restored.url, team.owner.token),
    restored.url,
  )
  expect([after.leads.length, after.files.length]).toEqual([copied.leads, copied.files])
  expect(after.leads.slice(-10)).toEqual(before.leads)
  expect(kept.acknowledged.filter((id) => !after.ids.has(id))).toEqual([])
})

test('neither command writes over anything, or makes data out of nothing', async () => {
  const present = readdirSync(env.DATA_DIR)
  expect((await leadcrm(['restore', backup], env)).stderr).toContain('is not empty')
  expect((await leadcrm(['backup', backup], env)).stderr).toContain('is not empty')
  expect(readdirSync(env.DATA_DIR)).toEqual(present)

  const nowhere = path.join(spare.DATA_DIR, 'nowhere')
  expect((await leadcrm(['backup', `${nowhere}-copy`], { DATA_DIR: nowhere })).stderr).toContain(
    'holds no Lead CRM database',
  )
  expect(existsSync(nowhere)).toBe(false)
})
