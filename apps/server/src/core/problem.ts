import type { ErrorCode } from '@leadcrm/contract/errors'
import { type FieldErrors, fieldErrors } from '@leadcrm/contract/fields'
import type { z } from 'zod'

/** A refusal whose message is fit to show. `extra` joins `code` and `message` in the reply. */
export class Problem extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extra: Record<string, unknown> = {},
  ) {
    super(message)
  }
}

export function notFound(what: string): Problem {
  return new Problem('not_found', `${what} not found`)
}

export function idTaken(): Problem {
  return new Problem('id_taken', 'This id is already in use')
}

/** The message is the first field's, with its place if that is inside a list. */
export function invalid(fields: FieldErrors): Problem {
  const [path, message] = Object.entries(fields)[0]!
  return new Problem('invalid', path.includes('.') ? `${message} (at ${path})` : message, { fields })
}

const MOST_REPORTED_ISSUES = 20

export function validated<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input)
  if (!result.success) throw invalid(fieldErrors(result.error.issues.slice(0, MOST_REPORTED_ISSUES)))
  return result.data
}
