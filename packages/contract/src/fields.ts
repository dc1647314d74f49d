import { z } from 'zod'
import { codePointLength, storable } from './text'

// Response fields are checked by type alone: their values were validated on the way in.
export const storedId = z.string().meta({ format: 'uuid' })
export const storedInstant = z.string().meta({ format: 'date-time' })

export const idField = z.guid('Not a valid id').toLowerCase()
export const idParams = z.object({ id: idField })

const INSTANT_MESSAGE = 'Use an ISO 8601 time with an offset, such as 2027-03-12T14:00:00Z'

/** ISO 8601 lets a time leave out its seconds, and an offset its minutes or its colon. Databases write a space for the T. */
const SHORT_FORMS = /[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/

/** The usual form, which needs no conversion. */
const AS_STORED = /T\d\d:\d\d:\d\d\.\d{3}Z$/

function inFull(_all: string, time: string, seconds = ':00', offsetHours?: string, offsetMinutes = '00'): string {
  return `T${time}${seconds}${offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'}`
}

/** Any offset in, UTC with milliseconds out. Stored instants therefore compare correctly as text. */
export const instantField = z
  .string(INSTANT_MESSAGE)
  .overwrite((text: string) => (AS_STORED.test(text) ? text : text.replace(SHORT_FORMS, inFull)))
  .meta({ format: 'date-time' })
  .pipe(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }))
  .transform((text: string) => (AS_STORED.test(text) ? text : new Date(text).toISOString()))
  .refine((instant: string) => instant >= '1970', 'Use a time between the years 1970 and 9999')

/** Text kept exactly as typed. */
export function literalText(label: string, max: number): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input == null ? `${label} is required` : `${label} must be text`) })
    .overwrite(storable)
    .check(withinLength(label, max))
}

/** Trimmed text, which may be empty. */
export function trimmedText(label: string, max: number): z.ZodString {
  return literalText(label, Infinity).trim().check(withinLength(label, max))
}

export function requiredText(label: string, max: number, missing: string = `${label} is required`): z.ZodString {
  return trimmedText(label, max).min(1, missing)
}

/** Trimmed text where blank means null. */
export function optionalText(label: string, max: number) {
  return trimmedText(label, max)
    .transform((text: string) => text || null)
    .nullish()
}

function withinLength(label: string, max: number) {
  return z.refine<string>(
    (text: string) => text.length <= max || codePointLength(text) <= max,
    `${label} can have at most ${max.toLocaleString('en-US')} characters`,
  )
}

function isTimeZone(zone: string): boolean {
  try {
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone)
  } catch {
    return false
  }
}

export const timeZoneField = z.string().max(64).refine(isTimeZone, 'Use a time zone name such as America/Chicago')

/** A query string's `true` or `false`. */
export const flagField = z.enum(['true', 'false']).transform((flag: string) => flag === 'true')

export type FieldErrors = Record<string, string>

/** The first message for each field, keyed by its dotted path. */
export function fieldErrors(issues: readonly { path: readonly PropertyKey[]; message: string }[]): FieldErrors {
  const errors: FieldErrors = {}
  for (const { path, message } of issues) errors[path.join('.')] ??= message
  return errors
}
