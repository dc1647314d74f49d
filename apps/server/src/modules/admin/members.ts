import type { Invite, NewMember } from '@leadcrm/contract/accounts'
import type { Change } from '../../core/backend'
import { rooms, syncNotice } from '../../core/emissions'
import { notFound, Problem } from '../../core/problem'
import { addLogin, addMembership, requireMembership, selectMembers } from '../accounts/members'
import { issuePasswordLink } from '../sessions/passwords'
import { handOverTasks } from '../tasks/assignees'

/** Refuses an email that has a login: the inviter sees the link, and could take that login over. */
export async function inviteMember(change: Change, { email, name, role }: NewMember): Promise<Invite> {
  const user_id = await addLogin(change, { email, name, password_hash: null })
  await addMembership(change, user_id, role)
  return { user_id, invite_url: await issuePasswordLink(change, user_id) }
}

/** Replaces a link that expired or was lost, for someone who has never set a password. */
export async function renewInvite(change: Change, user_id: string): Promise<Invite> {
  const member = selectMembers(change).where('user_id', '=', user_id)
  if (!(await member.executeTakeFirst())) throw notFound('Member')
  const invite_url = await issuePasswordLink(change, user_id)
  // Checked last: replacing the old link waits for anyone who is redeeming it at this moment.
  if (!(await member.executeTakeFirst())?.invited) throw new Problem('forbidden', 'This person has already joined')
  return { user_id, invite_url }
}

export async function removeMember(change: Change, removerId: string, userId: string): Promise<void> {
  const { db, shared } = change
  // Two owners may be removing each other.
  await requireMembership(change, removerId)
  const { numDeletedRows } = await db.deleteFrom('memberships').where('user_id', '=', userId).executeTakeFirst()
  if (!numDeletedRows) throw notFound('Member')
  await handOverTasks(change, userId, userId === removerId ? await remainingOwner(change) : removerId)

  // Their sessions stay, so that the app can tell them that they have no account. Owed relay posts go with the pushes.
  await db.deleteFrom('pushes').where('user_id', '=', userId).execute()
  await shared
    .updateTable('sessions')
    .set({ push_token: null, push_platform: null, push_token_at: null })
    .where('user_id', '=', userId)
    .execute()
  await shared.deleteFrom('password_links').where('user_id', '=', userId).execute()
  // A login that was never used goes too, so that its email can be invited again.
  await shared.deleteFrom('users').where('id', '=', userId).where('password_hash', 'is', null).execute()
  change.emit({ room: rooms.user(userId), event: 'disconnect' })
  change.emit(syncNotice(rooms.account(change.accountId), 'members'))
}

/** The longest-standing owner who can sign in. An invite that may never be used is not enough to run an account. */
async function remainingOwner(change: Change): Promise<string> {
  const owner = await selectMembers(change)
    .where('role', '=', 'owner')
    .where('users.password_hash', 'is not', null)
    .orderBy('seq')
    .executeTakeFirst()
  if (!owner) throw new Problem('forbidden', 'The last owner cannot be removed. Another owner must join first.')
  return owner.user_id
}
