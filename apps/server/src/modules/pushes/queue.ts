import { randomUUID } from 'node:crypto'
import type { Push } from '@leadcrm/contract/pushes'
import { shorten } from '@leadcrm/contract/text'
import { type AccountTables, insertRows, prepare } from '@leadcrm/db'
import type { Selectable } from 'kysely'
import type { Change } from '../../core/backend'
import { rooms } from '../../core/emissions'

/** All of a user's devices, or with `sessionId` just one. */
export interface Recipient {
  userId: string
  sessionId?: string
}

type PushRow = Omit<Selectable<AccountTables['pushes']>, 'seq' | 'account_id'>

// At up to four bytes each, these leave room within the 4,096 that Apple and Google allow.
const TITLE_LENGTH = 120
const BODY_LENGTH = 240

const insertPush = prepare((db, row: PushRow) => db.insertInto('pushes').values(row).returning('seq'))

const selectPhones = prepare((db, { userId }: { userId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('sessions', 'sessions.user_id', 'memberships.user_id')
    .select('sessions.id')
    .where('memberships.user_id', '=', userId)
    .where('push_platform', 'in', ['ios', 'android']),
)

export function toPush(row: PushRow): Push {
  const { id, lead_id, type, task_id, remind_at, title, body, silent } = row
  return {
    push_id: id,
    lead_id,
    type,
    task_id: task_id ?? undefined,
    remind_at: remind_at ?? undefined,
    title,
    body,
    silent,
  }
}

/** Stores a push for each recipient. After the commit it goes over their sockets, and to the relay if one is set. */
export async function queuePushes(
  change: Change,
  recipients: Recipient[],
  content: Omit<Push, 'push_id'>,
): Promise<void> {
  const title = oneLine(content.title, TITLE_LENGTH)
  const body = oneLine(content.body, BODY_LENGTH)
  for (const { userId, sessionId } of recipients) {
    const row: PushRow = {
      id: randomUUID(),
      user_id: userId,
      session_id: sessionId ?? null,
      lead_id: content.lead_id,
      type: content.type,
      task_id: content.task_id ?? null,
      remind_at: content.remind_at ?? null,
      title,
      body,
      silent: content.silent,
      created_at: change.now,
    }
    const [stored] = await insertPush(change, row)
    change.emit({
      room: sessionId ? rooms.session(sessionId) : rooms.user(userId),
      event: 'push',
      payload: toPush(row),
    })
    if (change.backend.settings.pushRelayUrl) await oweToRelay(change, stored!.seq, { userId, sessionId })
  }
}

async function oweToRelay(change: Change, pushSeq: number, { userId, sessionId }: Recipient): Promise<void> {
  const phones = (await selectPhones(change, { userId })).filter(({ id }) => !sessionId || id === sessionId)
  const posts = phones.map(({ id }) => ({ push_seq: pushSeq, session_id: id, attempts: 0, due_at: change.now }))
  await insertRows(change, 'relay_posts', posts)
  if (posts.length > 0) change.afterCommit(() => change.backend.signals.emit('relay_owed'))
}

function oneLine(text: string, length: number): string {
  return shorten(text.replace(/\s+/g, ' '), length)
}
