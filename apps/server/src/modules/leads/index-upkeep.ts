import { indexNewLeads, indexReach, mergeTrigrams } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import { type Job, repeat } from '../../core/jobs'
import { SECOND } from '../../core/time'

/** A merge rewrites the whole index, so waiting for this much growth keeps its cost for each lead constant. */
const GROWTH_BETWEEN_MERGES = 1.1
const LOCK = 'lead index'

/**
 * Adds new leads to SQLite's trigram index. That grows in pieces, and a search reads each, so once leads stop arriving
 * the pieces are merged: with one, a search takes a fifth of the time.
 */
export function startIndexUpkeep(backend: Backend): Job {
  const { connection } = backend.store.system
  let mergedAtSeq = 0
  let merging = false
  let goal = 0

  const job = repeat(backend.log, 'Indexing leads', SECOND, async () => {
    if (connection.dialect !== 'sqlite') return
    const { newest, reached } = await indexReach(connection)
    if (newest > reached) {
      // Leads that arrive while it catches up wait for the next round, or each would be a batch of its own.
      if (reached >= goal) goal = newest
      await backend.writeSystem(LOCK, (change) => indexNewLeads(change.connection))
      if ((await indexReach(connection)).reached < goal) job.wake()
    } else if (merging || newest > mergedAtSeq * GROWTH_BETWEEN_MERGES) {
      mergedAtSeq = newest
      merging = await backend.writeSystem(LOCK, (change) => mergeTrigrams(change.connection, !merging))
      if (merging) job.wake()
    }
  })
  return job
}
