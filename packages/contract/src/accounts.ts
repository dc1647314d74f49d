import { z } from 'zod'
import { CONTACT_MESSAGES, isEmail } from './contact'
import { idField, requiredText, storedId, storedInstant, timeZoneField, trimmedText } from './fields'
import { LIMITS } from './limits'

export const role = z.enum(['owner', 'member'])
export type Role = z.infer<typeof role>

export const account = z.object({
  id: storedId,
  name: z.string(),
  /** Null until the first device signs in; UTC is used meanwhile. */
  timezone: z.string().nullable(),
  country: z.string(),
  currency: z.string(),
  created_at: storedInstant,
})
export type Account = z.infer<typeof account>

export const membership = z.object({
  id: storedId,
  account_id: storedId,
  user_id: storedId,
  role,
  push_new: z.boolean(),
  push_updated: z.boolean(),
})

export const me = z.object({
  user: z.object({ id: storedId, email: z.string(), name: z.string() }),
  membership,
  account,
  /** Whether this server can reach a closed phone app. */
  push_relay: z.boolean(),
})
export type Me = z.infer<typeof me>

export const mePatch = z.object({ push_new: z.boolean().optional(), push_updated: z.boolean().optional() })
export type MePatch = z.infer<typeof mePatch>

export const member = z.object({
  user_id: storedId,
  name: z.string(),
  email: z.string(),
  role,
  /** Has not set a password yet. */
  invited: z.boolean(),
})
export type Member = z.infer<typeof member>

export const website = z.object({
  id: storedId,
  account_id: storedId,
  domain: z.string(),
  label: z.string(),
  active: z.boolean(),
})
export type Website = z.infer<typeof website>

export const nameField = requiredText('Name', LIMITS.nameLength)

export const loginEmailField = requiredText('Email', LIMITS.emailLength)
  .toLowerCase()
  .refine(isEmail, CONTACT_MESSAGES.email)

export const newAccount = z.object({
  name: nameField,
  timezone: timeZoneField.optional(),
  country: z
    .string()
    .regex(/^[a-z]{2}$/i, 'Use a two-letter country code such as US')
    .toUpperCase()
    .default('US'),
  currency: z
    .string()
    .regex(/^[a-z]{3}$/i, 'Use a three-letter currency code such as USD')
    .toUpperCase()
    .default('USD'),
})
export type NewAccount = z.infer<typeof newAccount>

export const newWebsite = z.object({
  id: idField.optional(),
  // People paste the address from their browser.
  domain: requiredText('Domain', 2000)
    .toLowerCase()
    .overwrite((address: string) => address.replace(/^https?:\/\//, '').replace(/[/?#].*$/, ''))
    .refine(
      (domain: string) => domain.length <= 253 && /^(?:[\p{L}\d-]+\.)+[\p{L}\d-]+$/u.test(domain),
      'Enter a domain such as example.test',
    ),
  label: trimmedText('Label', LIMITS.nameLength).optional(),
})
export type NewWebsite = z.infer<typeof newWebsite>

export const websitePatch = z.object({
  label: requiredText('Label', LIMITS.nameLength).optional(),
  active: z.boolean('Use true or false').optional(),
})
export type WebsitePatch = z.infer<typeof websitePatch>

export const accountPatch = z.object({ name: nameField.optional(), timezone: timeZoneField.optional() })
export type AccountPatch = z.infer<typeof accountPatch>

export const invite = z.object({ user_id: storedId, invite_url: z.string() })
export type Invite = z.infer<typeof invite>

export const newMember = z.object({ email: loginEmailField, name: nameField, role: role.default('member') })
export type NewMember = z.infer<typeof newMember>
