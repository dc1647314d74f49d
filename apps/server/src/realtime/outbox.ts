import type { Backend } from '../core/backend'
import type { Emission } from '../core/emissions'
import { type Job, repeat } from '../core/jobs'
import { SECOND, shifted } from '../core/time'
import type { Sockets } from './sockets'

/** A row this old was left by a server that died, or by a command. It is also the time that clients get to reconnect. */
const ABANDONED_AFTER = 5 * SECOND
const ROWS_PER_STATEMENT = 500

/** Sends each transaction's socket events right after its commit, and later any that no server has crossed off. */
export function startOutbox(backend: Backend, sockets: Sockets): Job {
  const sent = new Set<number>()
  const startedAt = backend.now()

  function send(seq: number, emissions: Emission[]): void {
    emissions.forEach(sockets.send)
    sent.add(seq)
  }

  async function sendAbandoned(): Promise<void> {
    const cutoff = shifted(backend.now(), -ABANDONED_AFTER)
    if (cutoff < startedAt) return
    const rows = await backend.store.system.db
      .selectFrom('outbox')
      .select(['seq', 'emissions'])
      .where('created_at', '<', cutoff)
      .orderBy('seq')
      .limit(ROWS_PER_STATEMENT)
      .execute()
    for (const { seq, emissions } of rows) if (!sent.has(seq)) send(seq, JSON.parse(emissions))
    if (rows.length === ROWS_PER_STATEMENT) job.wake()
  }

  async function crossOff(): Promise<void> {
    const done = [...sent]
    if (done.length === 0) return
    // Events queue for one connection to PostgreSQL. Once this is through it, so are they.
    await backend.store.messagePool?.query('select 1')
    await backend.writeSystem('outbox', async ({ db }) => {
      for (let start = 0; start < done.length; start += ROWS_PER_STATEMENT) {
        await db
          .deleteFrom('outbox')
          .where('seq', 'in', done.slice(start, start + ROWS_PER_STATEMENT))
          .execute()
      }
    })
    for (const seq of done) sent.delete(seq)
  }

  backend.signals.on('emissions', send)
  const job = repeat(backend.log, 'Outbox', SECOND, () => sendAbandoned().then(crossOff))
  return {
    wake: job.wake,
    async stop(): Promise<void> {
      backend.signals.off('emissions', send)
      await job.stop()
      await crossOff().catch((error: unknown) => backend.log.error({ error }, 'Outbox failed'))
    },
  }
}
