import { z } from 'zod'
import { nameField } from './accounts'
import { CONTACT_MESSAGES, isEmail, readPhone } from './contact'
import { MESSAGES } from './errors'
import {
  type FieldErrors,
  fieldErrors,
  idField,
  instantField,
  optionalText,
  storedId,
  storedInstant,
  trimmedText,
} from './fields'
import { LIMITS } from './limits'
import { contactOutcome } from './notes'
import { pageQuery } from './paging'
import { task } from './tasks'

export const LEAD_STATUSES = ['new', 'prospecting', 'qualified', 'closed', 'lost'] as const
export const leadStatus = z.enum(LEAD_STATUSES, 'Choose a status')
export type LeadStatus = z.infer<typeof leadStatus>

export const STATUS_LABELS: Record<LeadStatus, string> = {
  new: 'New',
  prospecting: 'Prospecting',
  qualified: 'Qualified',
  closed: 'Closed',
  lost: 'Lost',
}

export const lead = z.object({
  id: storedId,
  account_id: storedId,
  website_id: storedId,
  source: z.enum(['chat', 'manual']),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  company: z.string().nullable(),
  details: z.string().nullable(),
  status: leadStatus,
  value_cents: z.number().nullable(),
  page_url: z.string().nullable(),
  created_by: z.enum(['operator', 'client']),
  creator_id: storedId.nullable(),
  created_at: storedInstant,
  updated_at: storedInstant,
  status_changed_at: storedInstant,
  version: z.number(),
  unread: z.boolean(),
  last_contact: z.object({ outcome: contactOutcome, author_name: z.string(), at: storedInstant }).nullable(),
  next_task: task.nullable(),
})
export type Lead = z.infer<typeof lead>

const VALUE_MESSAGE = 'Value must be 0 or more'

const editableFields = z.object({
  name: nameField,
  email: optionalText('Email', LIMITS.emailLength).refine((email) => !email || isEmail(email), CONTACT_MESSAGES.email),
  phone: optionalText('Phone', LIMITS.nameLength).refine(
    (phone) => !phone || readPhone(phone) !== null,
    CONTACT_MESSAGES.phone,
  ),
  company: optionalText('Company', LIMITS.nameLength),
  website_id: z.guid('Website is required').toLowerCase(),
  status: leadStatus.optional(),
  value_cents: z
    .number('Value must be a number')
    .min(0, VALUE_MESSAGE)
    .max(LIMITS.valueCents, 'Value is too large')
    .int('Value must be a whole number of cents')
    .nullish(),
  details: optionalText('Details', LIMITS.detailsLength),
})

export type EditableField = keyof typeof editableFields.shape
export type LeadChanges = Partial<Pick<Lead, EditableField>>

export const FIELD_LABELS: Record<EditableField, string> = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  company: 'Company',
  website_id: 'Website',
  status: 'Status',
  value_cents: 'Value',
  details: 'Details',
}
export const EDITABLE_FIELDS = Object.keys(FIELD_LABELS) as EditableField[]

export const newLead = editableFields
  .extend({ id: idField.optional() })
  .refine((fields) => fields.email || fields.phone, {
    error: MESSAGES.needsContact,
    path: ['email'],
    // Reported beside other mistakes too, so that the form shows them all at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  })
export type NewLead = z.infer<typeof newLead>

/** Loose where a chat lead may hold what a form would refuse; `checkLeadEdit` has the rules. */
export const leadPatch = editableFields.partial().extend({
  version: z.int('Send the version that this edit is based on').min(0),
  name: trimmedText('Name', LIMITS.detailsLength).optional(),
  email: optionalText('Email', LIMITS.detailsLength),
  phone: optionalText('Phone', LIMITS.detailsLength),
  company: optionalText('Company', LIMITS.detailsLength),
})
export type LeadPatch = z.infer<typeof leadPatch>

/** The fields of `wanted` that differ from the lead. */
export function changedFields(current: Pick<Lead, EditableField>, wanted: LeadChanges): LeadChanges {
  const changed = EDITABLE_FIELDS.filter((field) => wanted[field] !== undefined && wanted[field] !== current[field])
  return Object.fromEntries(changed.map((field) => [field, wanted[field]]))
}

const someFields = editableFields.partial()

/** Validates only what changes, and refuses to remove the last way of reaching the lead. Null if all is well. */
export function checkLeadEdit(current: Pick<Lead, 'email' | 'phone'>, changes: LeadChanges): FieldErrors | null {
  const errors = fieldErrors(someFields.safeParse(changes).error?.issues ?? [])
  const { email, phone } = { ...current, ...changes }
  if ((current.email || current.phone) && !email && !phone) errors.email = MESSAGES.needsContact
  return Object.keys(errors).length > 0 ? errors : null
}

export const leadFilter = z.object({
  website_id: idField.optional(),
  status: leadStatus.optional(),
  q: trimmedText('Search', LIMITS.searchLength).optional(),
})
export type LeadFilter = z.infer<typeof leadFilter>

export const leadsQuery = pageQuery.extend(leadFilter.shape)

export const readRequest = z.object({ seen_updated_at: instantField.optional() })

/** Counts stop at `COUNT_CAP`, which a badge shows as "99+". */
export const COUNT_CAP = 100
export const unreadCounts = z.object({ leads: z.number(), events: z.number() })
export type UnreadCounts = z.infer<typeof unreadCounts>
