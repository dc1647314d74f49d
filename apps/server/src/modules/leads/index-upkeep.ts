import { mergeTrigrams } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import { type Job, repeat } from '../../core/jobs'
import { MINUTE } from '../../core/time'

/** A merge rewrites the whole index, so waiting for this much growth keeps its cost for each lead constant. */
const GROWTH_BETWEEN_MERGES = 1.1

/** SQLite's trigram index grows in pieces, and a search reads each. With one piece, it takes a fifth of the time. */
export function startIndexUpkeep(backend: Backend): Job {
  const { db, connection } = backend.store.system
  let mergedAtSeq = 0
  let merging = false

  const job = repeat(backend.log, 'Merging the lead index', 10 * MINUTE, async () => {
    if (connection.dialect !== 'sqlite') return
    if (!merging) {
      const newest = await db.selectFrom('leads').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst()
      if (!newest || newest.seq < mergedAtSeq * GROWTH_BETWEEN_MERGES) return
      mergedAtSeq = newest.seq
    }
    merging = await backend.writeSystem('lead index', (change) => mergeTrigrams(change.connection, !merging))
    if (merging) job.wake()
  })
  return job
}
