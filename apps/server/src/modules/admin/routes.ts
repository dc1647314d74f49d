import { account, accountPatch, invite, newMember, newWebsite, website, websitePatch } from '@leadcrm/contract/accounts'
import { idField, idParams } from '@leadcrm/contract/fields'
import { z } from 'zod'
import { route, type Route } from '../../http/route'
import { addWebsite, findWebsite } from '../accounts/websites'
import { updateAccount, updateWebsite } from './account'
import { inviteMember, removeMember, renewInvite } from './members'

const memberParams = z.object({ user_id: idField })

export const adminRoutes: Route[] = [
  route({
    name: 'updateAccount',
    summary: "Change the account's name or time zone",
    method: 'PATCH',
    path: '/account',
    access: 'owner',
    body: accountPatch,
    reply: account,
    handle: ({ caller, body }) => caller.write((change) => updateAccount(change, body)),
  }),
  route({
    name: 'createWebsite',
    summary: 'Link a website',
    method: 'POST',
    path: '/websites',
    access: 'owner',
    body: newWebsite,
    reply: website,
    creates: true,
    handle: ({ caller, body }) =>
      caller.write(async (change) => {
        const [earlier] = body.id ? await findWebsite(change, { id: body.id }) : []
        return { record: earlier ?? (await addWebsite(change, body)), created: !earlier }
      }),
  }),
  route({
    name: 'updateWebsite',
    summary: 'Rename, deactivate or reactivate a website. Its leads are kept either way.',
    method: 'PATCH',
    path: '/websites/:id',
    access: 'owner',
    params: idParams,
    body: websitePatch,
    reply: website,
    handle: ({ caller, params, body }) => caller.write((change) => updateWebsite(change, params.id, body)),
  }),
  route({
    name: 'inviteMember',
    summary: 'Invite someone who has no login yet. The link works once, for 72 hours.',
    method: 'POST',
    path: '/members',
    access: 'owner',
    body: newMember,
    reply: invite,
    creates: true,
    handle: async ({ caller, body }) => ({
      record: await caller.write((change) => inviteMember(change, body)),
      created: true,
    }),
  }),
  route({
    name: 'renewInvite',
    summary: 'Replace the link of someone who has not joined yet',
    method: 'POST',
    path: '/members/:user_id/invite',
    access: 'owner',
    params: memberParams,
    reply: invite,
    handle: ({ caller, params }) => caller.write((change) => renewInvite(change, params.user_id)),
  }),
  route({
    name: 'removeMember',
    summary: 'Remove a member, and take over their open tasks',
    method: 'DELETE',
    path: '/members/:user_id',
    access: 'owner',
    params: memberParams,
    handle: ({ caller, params }) => caller.write((change) => removeMember(change, caller.userId, params.user_id)),
  }),
]
