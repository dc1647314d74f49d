import { idParams } from '@leadcrm/contract/fields'
import { intakeLead, intakePatch } from '@leadcrm/contract/intake'
import { lead } from '@leadcrm/contract/leads'
import { LIMITS } from '@leadcrm/contract/limits'
import { route, type Route } from '../../http/route'
import { receiveLead, receiveUpdate } from './service'

export const intakeRoutes: Route[] = [
  route({
    name: 'intakeLead',
    summary: 'Pass on a chat lead. Repeating its id changes no field, and appends messages that are new.',
    method: 'POST',
    path: '/intake/leads',
    access: 'intake',
    body: intakeLead,
    bodyBytes: LIMITS.intakeBytes,
    reply: lead,
    creates: true,
    handle: ({ caller, body }) => caller.write((change) => receiveLead(change, body)),
  }),
  route({
    name: 'intakeUpdate',
    summary: "Change a chat lead's fields, and append messages that are new",
    method: 'PATCH',
    path: '/intake/leads/:id',
    access: 'intake',
    params: idParams,
    body: intakePatch,
    bodyBytes: LIMITS.intakeBytes,
    reply: lead,
    handle: ({ caller, params, body }) => caller.write((change) => receiveUpdate(change, params.id, body)),
  }),
]
