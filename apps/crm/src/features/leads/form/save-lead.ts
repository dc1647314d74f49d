import { changedFields, type Lead } from '@leadcrm/contract/leads'
import { createLead, updateLead } from '@/api/generated'
import type { LeadFields } from './form-values'

const FIRST_VERSION = 1

/** Sends only what differs from `base`, with the version that the edit began from. */
export async function saveEdit(base: Lead, fields: LeadFields, version: number = base.version): Promise<Lead> {
  const changes = changedFields(base, fields)
  if (Object.keys(changes).length === 0) return base
  return updateLead({ path: { id: base.id }, body: { ...changes, version } })
}

/**
 * If the reply to an earlier try was lost, the server answers with what that try stored, and the rest is patched.
 * The patch names the first version, so that it conflicts with a colleague's edit instead of overwriting it.
 */
export async function saveNew(id: string, fields: LeadFields): Promise<Lead> {
  return saveEdit(await createLead({ body: { ...fields, id } }), fields, FIRST_VERSION)
}
