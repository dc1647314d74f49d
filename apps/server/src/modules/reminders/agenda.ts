import { COUNT_CAP } from '@leadcrm/contract/leads'
import { type Agenda, MOST_ARMED, type Ring } from '@leadcrm/contract/reminders'
import { prepare } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { selectArmed, selectDevices, tellDevices } from './devices'
import { IS_OPEN, selectTasksWithLeads } from './list'

function prepareSide(side: '<=' | '>', order: 'asc' | 'desc', most: number) {
  return prepare((db, { userId, now }: { userId: string; now: string }) =>
    selectTasksWithLeads(db)
      .select(['tasks.id as task_id', 'tasks.remind_at', 'tasks.lead_id', 'tasks.title', 'tasks.unanswered'])
      .where(IS_OPEN)
      .where('tasks.assignee_id', '=', userId)
      .where('tasks.remind_at', side, now)
      .$narrowType<{ remind_at: string }>()
      .orderBy('tasks.remind_at', order)
      .orderBy('tasks.seq', order)
      .limit(most),
  )
}

const selectDue = prepareSide('<=', 'desc', COUNT_CAP)
const selectUpcoming = prepareSide('>', 'asc', 2 * MOST_ARMED)

export async function getAgenda(backend: Backend, { scope, userId, sessionId }: Caller): Promise<Agenda> {
  const args = { userId, now: backend.now() }
  const [due, upcoming, devices] = await Promise.all([
    selectDue(scope, args),
    selectUpcoming(scope, args),
    selectDevices(scope, args),
  ])

  const lists = new Map<string, Ring[]>()
  for (const { id } of devices.filter((device) => device.arms_reminders)) {
    const armed = await selectArmed(scope, { sessionId: id })
    lists.set(
      id,
      armed.filter((ring) => ring.remind_at > args.now),
    )
  }
  const hasNativeToken = devices.some(({ push_platform }) => push_platform === 'ios' || push_platform === 'android')
  const hasPhone = hasNativeToken || lists.size > 0
  return {
    now: args.now,
    due,
    upcoming,
    armed_here: lists.get(sessionId) ?? null,
    armed: [...lists.values()].flat(),
    phone: hasNativeToken && backend.settings.pushRelayUrl ? 'with_push' : hasPhone ? 'without_push' : 'none',
  }
}

const markAnswered = prepare((db, { userId, task_id, remind_at }: Ring & { userId: string }) =>
  db
    .updateTable('tasks')
    .set({ unanswered: false })
    .where('id', '=', task_id)
    .where('remind_at', '=', remind_at)
    .where('assignee_id', '=', userId),
)

/** Takes these rings' banners off all of the user's devices. Their tasks stay open. */
export function dismissRings({ write, userId }: Caller, rings: Ring[]): Promise<void> {
  return write(async (change) => {
    for (const ring of rings) await markAnswered(change, { ...ring, userId })
    tellDevices(change, userId)
  })
}
