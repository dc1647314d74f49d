import type { Backend } from '../../core/backend'
import { type Job, repeat } from '../../core/jobs'
import { MINUTE, SECOND, shifted } from '../../core/time'
import { type Delivery, type Failure, MOST_PER_POST, postToRelay, RELAY_TIMEOUT } from './gorush'
import { toPush } from './queue'

/** Longer than a post can take, so no other server repeats it; short enough to recover soon from a crash. */
const CLAIM_LASTS = RELAY_TIMEOUT + 3 * SECOND
const FIRST_RETRY = 2 * SECOND
const LONGEST_RETRY = 5 * MINUTE
const LOCK = 'relay'

interface Claim extends Delivery {
  pushSeq: number
  sessionId: string
  attempts: number
}

/** Posts owed pushes to the deployer's relay until it takes them, or until they are too old to keep. */
export function startRelay(backend: Backend): Job {
  let posting: AbortController | undefined
  let starting = true

  const job = repeat(backend.log, 'Push relay', SECOND, async () => {
    if (starting) await endLongWaits(backend)
    starting = false
    const claims = await claimDue(backend)
    if (claims.length === 0) return

    posting = new AbortController()
    const timeout = setTimeout(() => posting?.abort(), RELAY_TIMEOUT)
    const failures = await postToRelay(backend.settings, claims, posting.signal).catch((error: unknown) => {
      backend.log.warn({ error }, 'The push relay failed; its pushes will be sent again')
      return new Map<string, Failure>(claims.map(({ id }) => [id, 'try_again']))
    })
    clearTimeout(timeout)
    await settle(backend, claims, failures)
    if (claims.length === MOST_PER_POST) job.wake()
  })

  backend.signals.on('relay_owed', job.wake)
  return {
    wake: job.wake,
    stop(): Promise<void> {
      const stopped = job.stop()
      posting?.abort()
      return stopped
    },
  }
}

/** A restart often follows mending the relay, so nothing waits out its backoff. */
function endLongWaits(backend: Backend): Promise<unknown> {
  return backend.writeSystem(LOCK, ({ db, now }) =>
    db.updateTable('relay_posts').set({ due_at: now }).where('due_at', '>', shifted(now, CLAIM_LASTS)).execute(),
  )
}

async function claimDue(backend: Backend): Promise<Claim[]> {
  const { db: reader } = backend.store.system
  if (
    !(await reader
      .selectFrom('relay_posts')
      .select('due_at')
      .where('due_at', '<=', backend.now())
      .limit(1)
      .executeTakeFirst())
  )
    return []

  return backend.writeSystem(LOCK, async ({ db, now }) => {
    const due = await db
      .selectFrom('relay_posts')
      .innerJoin('pushes', 'pushes.seq', 'push_seq')
      .innerJoin('sessions', 'sessions.id', 'relay_posts.session_id')
      .leftJoin('tasks', (join) =>
        join.onRef('tasks.id', '=', 'pushes.task_id').onRef('tasks.remind_at', '=', 'pushes.remind_at'),
      )
      .selectAll('pushes')
      .select(['sessions.id as device', 'push_token', 'push_platform', 'attempts', 'tasks.unanswered'])
      .where('relay_posts.due_at', '<=', now)
      .orderBy('relay_posts.due_at')
      .orderBy('push_seq')
      .limit(MOST_PER_POST)
      .execute()
    const claims: Claim[] = []
    for (const row of due) {
      const { seq: pushSeq, device: sessionId, push_token: token, push_platform: platform, attempts } = row
      // A reminder that was dealt with while the relay was down must not ring afterwards.
      const moot = row.type === 'reminder' && !row.unanswered
      const reachable = !moot && token && (platform === 'ios' || platform === 'android')
      if (reachable)
        claims.push({ id: `${row.id}.${sessionId}`, token, platform, push: toPush(row), pushSeq, sessionId, attempts })
      await reschedule(db, { pushSeq, sessionId, attempts }, reachable ? shifted(now, CLAIM_LASTS) : null)
    }
    return claims
  })
}

function settle(backend: Backend, claims: Claim[], failures: Map<string, Failure>): Promise<void> {
  return backend.writeSystem(LOCK, async ({ db, now }) => {
    for (const claim of claims) {
      const failure = failures.get(claim.id)
      const pause = Math.min(FIRST_RETRY * 2 ** claim.attempts, LONGEST_RETRY)
      await reschedule(
        db,
        { ...claim, attempts: claim.attempts + 1 },
        failure === 'try_again' ? shifted(now, pause) : null,
      )
      if (failure === 'token_gone') {
        await db
          .updateTable('sessions')
          .set({ push_token: null, push_platform: null, push_token_at: null })
          .where('push_token', '=', claim.token)
          .execute()
      }
    }
  })
}

/** With no time, the post is no longer owed. */
async function reschedule(
  db: Backend['store']['system']['db'],
  { pushSeq, sessionId, attempts }: Pick<Claim, 'pushSeq' | 'sessionId' | 'attempts'>,
  dueAt: string | null,
): Promise<void> {
  if (dueAt) {
    await db
      .updateTable('relay_posts')
      .set({ due_at: dueAt, attempts })
      .where('push_seq', '=', pushSeq)
      .where('session_id', '=', sessionId)
      .execute()
  } else {
    await db.deleteFrom('relay_posts').where('push_seq', '=', pushSeq).where('session_id', '=', sessionId).execute()
  }
}
