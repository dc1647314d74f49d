import {
  EDITABLE_FIELDS,
  type EditableField,
  FIELD_LABELS,
  type LeadChanges,
  type LeadStatus,
  STATUS_LABELS,
} from '@leadcrm/contract/leads'
import type { AccountScope } from '@leadcrm/db'
import { getAccount } from '../accounts/accounts'
import { requireWebsite } from '../accounts/websites'
import type { LeadRow } from './rows'

/** A line for each field, with its old and new value in full, so that an overwrite loses nothing. */
export async function describeChanges(scope: AccountScope, before: LeadRow, changes: LeadChanges): Promise<string[]> {
  const lines: string[] = []
  for (const field of EDITABLE_FIELDS) {
    const value = changes[field]
    if (value === undefined) continue
    lines.push(
      `${FIELD_LABELS[field]}: ${await shown(scope, field, before[field])} → ${await shown(scope, field, value)}`,
    )
  }
  return lines
}

async function shown(scope: AccountScope, field: EditableField, value: string | number | null): Promise<string> {
  if (value === null) return 'none'
  if (typeof value === 'number') {
    const { currency } = await getAccount(scope)
    return (value / 100).toLocaleString('en', { style: 'currency', currency, maximumFractionDigits: 2 })
  }
  if (field === 'website_id') return (await requireWebsite(scope, value)).label
  return field === 'status' ? STATUS_LABELS[value as LeadStatus] : value
}
