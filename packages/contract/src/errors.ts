import { z } from 'zod'

export const ERROR_STATUS = {
  malformed: 400,
  unauthorized: 401,
  no_membership: 403,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  id_taken: 409,
  too_large: 413,
  file_type: 415,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})

/** Wording fixed by the specification, shown by both the server and the app. */
export const MESSAGES = {
  noMembership: 'No client account linked to this login',
  needsContact: 'Add an email or phone',
  changedElsewhere: 'This lead was changed elsewhere',
  reminderPassed: 'Reminder time has passed',
} as const
