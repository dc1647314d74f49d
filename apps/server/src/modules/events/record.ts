import { randomUUID } from 'node:crypto'
import type { Website } from '@leadcrm/contract/accounts'
import type { LeadEvent, LeadEventType } from '@leadcrm/contract/events'
import { insertRows, prepare } from '@leadcrm/db'
import { sql } from 'kysely'
import type { Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { rooms } from '../../core/emissions'
import { MINUTE, shifted } from '../../core/time'
import { advanceMark, hasRead } from '../leads/read-marks'
import type { LeadRow } from '../leads/rows'
import { queuePushes } from '../pushes/queue'

export type Actor = Caller | 'operator'

const QUIET_AFTER_SOUND = 5 * MINUTE

const touchLead = prepare((db, { id, ...times }: Pick<LeadRow, 'id' | 'updated_at' | 'update_sounded_at'>) =>
  db.updateTable('leads').set(times).where('id', '=', id),
)

// Someone who is signed in nowhere has no device to alert, and a later session shows no earlier push.
const selectListeners = prepare((db, _none: object) =>
  db
    .selectFrom('memberships')
    .select(['user_id', 'push_new', 'push_updated'])
    .where(sql<boolean>`exists (select 1 from sessions where sessions.user_id = memberships.user_id)`),
)

/** `request` is what the lead wants, for the push. */
export async function recordCreation(
  change: Change,
  lead: LeadRow,
  actor: Actor,
  website: Website,
  request: string | null,
): Promise<void> {
  const byChat = actor === 'operator'
  if (!byChat) await advanceMark(change, actor.userId, lead.id, lead.updated_at)
  await publish(change, lead, actor, 'created', `${byChat ? 'Chat lead from' : 'Lead added for'} ${website.label}`, {
    title: `${byChat ? 'New lead' : `${actor.name} added a lead`}: ${lead.name}`,
    body: request ? `${website.label} · ${request}` : website.label,
    silent: false,
  })
}

/** Writes the event, makes the lead unread for everyone else and alerts them. Resolves to the lead as it now is. */
export async function recordEvent(
  change: Change,
  before: LeadRow,
  actor: Actor,
  type: Exclude<LeadEventType, 'created'>,
  summary: string,
): Promise<LeadRow> {
  // Strictly later, or a change within the same millisecond as a read mark would never show as unread.
  const updated_at = change.now > before.updated_at ? change.now : shifted(before.updated_at, 1)
  const silent = (before.update_sounded_at ?? '') > shifted(change.now, -QUIET_AFTER_SOUND)
  const update_sounded_at = silent ? before.update_sounded_at : change.now
  const lead = { ...before, updated_at, update_sounded_at }

  await touchLead(change, { id: lead.id, updated_at, update_sounded_at })
  if (actor !== 'operator' && (await hasRead(change, actor, before))) {
    await advanceMark(change, actor.userId, lead.id, updated_at)
  }
  await publish(change, lead, actor, type, summary, { title: lead.name, body: `${nameOf(actor)} · ${summary}`, silent })
  return lead
}

async function publish(
  change: Change,
  lead: LeadRow,
  actor: Actor,
  type: LeadEventType,
  summary: string,
  alert: { title: string; body: string; silent: boolean },
): Promise<void> {
  const event: Omit<LeadEvent, 'account_id'> = {
    id: randomUUID(),
    lead_id: lead.id,
    type,
    actor: actor === 'operator' ? 'operator' : 'client',
    actor_id: actor === 'operator' ? 'operator' : actor.userId,
    actor_name: nameOf(actor),
    summary,
    created_at: lead.updated_at,
  }
  await insertRows(change, 'lead_events', [{ lead_seq: lead.seq, ...event }])
  change.emit({
    room: rooms.account(change.accountId),
    event: 'lead:event',
    payload: { ...event, account_id: change.accountId },
  })

  const recipients = (await selectListeners(change, {}))
    .filter(
      (member) => member.user_id !== event.actor_id && (type === 'created' ? member.push_new : member.push_updated),
    )
    .map((member) => ({ userId: member.user_id }))
  await queuePushes(change, recipients, { lead_id: lead.id, type, ...alert })
}

function nameOf(actor: Actor): string {
  return actor === 'operator' ? 'Chat operator' : actor.name
}
