import { randomUUID } from 'node:crypto'
import { MESSAGES } from '@leadcrm/contract/errors'
import { changedFields, checkLeadEdit, type Lead, type LeadPatch, type NewLead } from '@leadcrm/contract/leads'
import type { Caller } from '../../core/callers'
import { rooms, syncNotice } from '../../core/emissions'
import { idTaken, invalid, Problem } from '../../core/problem'
import type { Saved } from '../../http/route'
import { requireWebsite } from '../accounts/websites'
import { recordCreation, recordEvent } from '../events/record'
import { describeChanges } from './change-summary'
import { applyChanges, eraseLead, findLead, insertLead, requireLead } from './rows'
import { getLead } from './view'

export function createLead(caller: Caller, fields: NewLead): Promise<Saved<Lead>> {
  const id = fields.id ?? randomUUID()
  return caller.write(async (change) => {
    const existing = await findLead(change, id)
    if (existing?.source === 'chat') throw idTaken()
    if (!existing) {
      const website = await requireWebsite(change, fields.website_id)
      const lead = await insertLead(change, {
        id,
        website_id: website.id,
        source: 'manual',
        name: fields.name,
        email: fields.email ?? null,
        phone: fields.phone ?? null,
        company: fields.company ?? null,
        details: fields.details ?? null,
        status: fields.status ?? 'new',
        value_cents: fields.value_cents ?? null,
        page_url: null,
        created_by: 'client',
        creator_id: caller.userId,
        created_at: change.now,
      })
      await recordCreation(change, lead, caller, website, lead.details)
    }
    return { record: await getLead(change, caller, id), created: !existing }
  })
}

export function updateLead(caller: Caller, id: string, { version, ...wanted }: LeadPatch): Promise<Lead> {
  return caller.write(async (change) => {
    const before = await requireLead(change, id)
    if (version !== before.version) {
      throw new Problem('version_conflict', MESSAGES.changedElsewhere, { lead: await getLead(change, caller, id) })
    }
    const changes = changedFields(before, wanted)
    const errors = checkLeadEdit(before, changes)
    if (errors) throw invalid(errors)

    if (Object.keys(changes).length > 0) {
      if (changes.website_id) await requireWebsite(change, changes.website_id)
      let lead = await applyChanges(change, before, changes)
      const { status, ...fields } = changes
      for (const [type, part] of [
        ['updated', fields],
        ['status_changed', { status }],
      ] as const) {
        const lines = await describeChanges(change, before, part)
        if (lines.length > 0) lead = await recordEvent(change, lead, caller, type, lines.join('\n'))
      }
    }
    return getLead(change, caller, id)
  })
}

export function deleteLead(caller: Caller, id: string): Promise<void> {
  return caller.write(async (change) => {
    const lead = await requireLead(change, id)
    if (lead.source === 'chat') throw new Problem('forbidden', 'A chat lead cannot be deleted. Set it to Lost instead.')
    if (lead.creator_id !== caller.userId && caller.role !== 'owner') {
      throw new Problem('forbidden', 'Only the person who added this lead, or an owner, can delete it')
    }
    await eraseLead(change, lead)
    await change.db.deleteFrom('pushes').where('lead_id', '=', id).execute()
    change.emit(syncNotice(rooms.account(change.accountId), 'lead_deleted', id))
  })
}
