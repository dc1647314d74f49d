import { setTimeout as pause } from 'node:timers/promises'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { freshEnvironment } from '../harness'
import { startMockRelay } from '../mock-relay'
import { launch } from '../processes'
import { readWhole, teamAt, workload } from './workload'

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 4)
const WRITERS = 6

const relay = await startMockRelay()
const env = { ...(await freshEnvironment()), PUSH_RELAY_URL: relay.url }
let server = await launch(env)
afterAll(() => server.stop().then(relay.close))

test(
  `after ${ROUNDS} rounds of kill -9, every acknowledged write is whole and every owed push is sent`,
  async () => {
    const team = await teamAt(env, () => server.url)
    await team.owner.put('/push-token', { token: 'phone', platform: 'android' })
    const { acknowledged, writeOneOfEach } = workload(team)

    const moments = fc.sample(fc.tuple(fc.integer({ min: 5, max: 60 }), fc.nat(8)), { seed: 9, numRuns: ROUNDS })
    for (const [writes, milliseconds] of moments) {
      const target = acknowledged.length + writes
      const writers = Promise.allSettled(
        Array.from({ length: WRITERS }, async () => {
          for (;;) await writeOneOfEach()
        }),
      )
      await expect.poll(() => acknowledged.length, { interval: 1 }).toBeGreaterThanOrEqual(target)
      await pause(milliseconds)
      await server.stop('SIGKILL')
      // fetch reports a lost connection as a TypeError. Anything else would be a refusal.
      for (const writer of await writers) expect(writer).toMatchObject({ reason: expect.any(TypeError) })
      server = await launch(env)
    }

    const stored = await readWhole(team.owner, server.url)
    expect(acknowledged.filter((id) => !stored.ids.has(id))).toEqual([])
    const owed = [
      ...stored.leads.map(({ id }) => `created ${id}`),
      ...stored.notes.map(({ lead_id }) => `note_added ${lead_id}`),
      ...stored.files.map(({ lead_id }) => `file_added ${lead_id}`),
      ...stored.tasks.flatMap(({ lead_id }) => [`task_assigned ${lead_id}`, `reminder ${lead_id}`]),
    ]
    // A push may be posted again after a crash, but only ever under the same id.
    const sent = () => [
      ...new Map(relay.received.map(({ data: { body } }) => [body.push_id, `${body.type} ${body.lead_id}`])).values(),
    ]
    await expect.poll(() => sent().sort(), { timeout: 60_000, interval: 250 }).toEqual(owed.sort())
    if (process.env.FAULT_ROUNDS) console.log(`${acknowledged.length} acknowledged writes, ${owed.length} pushes`)
  },
  120_000 + ROUNDS * 6000,
)
