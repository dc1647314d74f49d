import { reminderWords } from '@leadcrm/contract/reminders'
import { prepare, prepareSystem } from '@leadcrm/db'
import type { Backend, Change } from '../../core/backend'
import { type Job, repeat } from '../../core/jobs'
import { queuePushes } from '../pushes/queue'
import { selectDevices, tellDevices } from './devices'

/** Looking costs one index probe. It needs no timer for each reminder, and sees what other servers have written. */
const LOOK_EVERY_MS = 250
/** Bounds how long an account's other writes wait behind a burst. */
const MOST_PER_ROUND = 200

const selectOwed = prepareSystem((db, { now }: { now: string }) =>
  db
    .selectFrom('tasks')
    .select(['id', 'account_id'])
    .where('ring_owed_at', '<=', now)
    .orderBy('ring_owed_at')
    .limit(MOST_PER_ROUND),
)

/** Returns nothing if another server, or an edit, got there first. */
const takeOwed = prepare((db, { id, now }: { id: string; now: string }) =>
  db
    .updateTable('tasks')
    .set({ ring_owed_at: null, unanswered: true })
    .where('id', '=', id)
    .where('ring_owed_at', '<=', now)
    .returning((task) => [
      'lead_id',
      'title',
      'assignee_id',
      'remind_at',
      task.selectFrom('leads').select('name').whereRef('leads.id', '=', 'tasks.lead_id').as('lead_name'),
    ])
    .$narrowType<{ lead_name: string; remind_at: string }>(),
)

const takeArmed = prepare((db, { id, at }: { id: string; at: string }) =>
  db.deleteFrom('armed_reminders').where('task_id', '=', id).where('remind_at', '=', at).returning('session_id'),
)

/** Crossing a ring off and queueing its pushes commit together, so it is sent once whatever stops the server. */
async function ringTasks(change: Change, ids: string[]): Promise<void> {
  const { now } = change
  const devicesOf = new Map<string, { id: string }[]>()
  for (const id of ids) {
    const [task] = await takeOwed(change, { id, now })
    if (!task) continue
    const { assignee_id: userId, lead_id, remind_at } = task
    const devices = devicesOf.get(userId) ?? (await selectDevices(change, { userId, now }))
    devicesOf.set(userId, devices)
    const armed = new Set((await takeArmed(change, { id, at: remind_at })).map((row) => row.session_id))
    await queuePushes(
      change,
      devices.filter((device) => !armed.has(device.id)).map((device) => ({ userId, sessionId: device.id })),
      { type: 'reminder', lead_id, task_id: id, remind_at, silent: false, ...reminderWords(task) },
    )
  }
  for (const userId of devicesOf.keys()) tellDevices(change, userId)
}

/** Pushes reminders that are due to the devices that have not armed them. Resolves to whether more are waiting. */
export async function ringDue(backend: Backend): Promise<boolean> {
  const owed = await selectOwed(backend.store.system, { now: backend.now() })
  const byAccount = new Map<string, string[]>()
  for (const { id, account_id } of owed) byAccount.set(account_id, [...(byAccount.get(account_id) ?? []), id])
  const outcomes = await Promise.allSettled(
    [...byAccount].map(([accountId, ids]) => backend.write(accountId, (change) => ringTasks(change, ids))),
  )
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason
  return owed.length === MOST_PER_ROUND
}

export function startRinging(backend: Backend): Job {
  const job = repeat(backend.log, 'Ringing reminders', LOOK_EVERY_MS, async () => {
    if (await ringDue(backend)) job.wake()
  })
  return job
}
