import { idParams } from '@leadcrm/contract/fields'
import { lead, leadPatch, leadsQuery, newLead, readRequest } from '@leadcrm/contract/leads'
import { pageOf, pageQuery } from '@leadcrm/contract/paging'
import { route, type Route } from '../../http/route'
import { createLead, deleteLead, updateLead } from './edit'
import { listLeads } from './list'
import { markLeadRead } from './read-marks'
import { listRelatedLeads } from './related'
import { getLead } from './view'

export const leadRoutes: Route[] = [
  route({
    name: 'listLeads',
    summary: 'Leads, last updated first',
    method: 'GET',
    path: '/leads',
    access: 'member',
    query: leadsQuery,
    reply: pageOf(lead),
    handle: ({ caller, query }) => listLeads(caller, query),
  }),
  route({
    name: 'createLead',
    summary: 'Add a manual lead',
    method: 'POST',
    path: '/leads',
    access: 'member',
    body: newLead,
    reply: lead,
    creates: true,
    handle: ({ caller, body }) => createLead(caller, body),
  }),
  route({
    name: 'getLead',
    summary: 'One lead',
    method: 'GET',
    path: '/leads/:id',
    access: 'member',
    params: idParams,
    reply: lead,
    handle: ({ caller, params }) => getLead(caller.scope, caller, params.id),
  }),
  route({
    name: 'listRelatedLeads',
    summary: 'Other leads with the same email or phone, newest first',
    method: 'GET',
    path: '/leads/:id/related',
    access: 'member',
    params: idParams,
    query: pageQuery,
    reply: pageOf(lead),
    handle: ({ caller, params, query }) => listRelatedLeads(caller, params.id, query),
  }),
  route({
    name: 'updateLead',
    summary: 'Change fields or status. A stale version is a 409 that carries the present lead.',
    method: 'PATCH',
    path: '/leads/:id',
    access: 'member',
    params: idParams,
    body: leadPatch,
    reply: lead,
    handle: ({ caller, params, body }) => updateLead(caller, params.id, body),
  }),
  route({
    name: 'deleteLead',
    summary: 'Delete a manual lead and all that belongs to it',
    method: 'DELETE',
    path: '/leads/:id',
    access: 'member',
    params: idParams,
    handle: ({ caller, params }) => deleteLead(caller, params.id),
  }),
  route({
    name: 'markLeadRead',
    summary: 'Mark a lead read, up to the state that was shown',
    method: 'PUT',
    path: '/leads/:id/read',
    access: 'member',
    params: idParams,
    body: readRequest,
    handle: ({ caller, params, body }) => markLeadRead(caller, params.id, body.seen_updated_at),
  }),
]
