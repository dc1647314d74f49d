import type { ErrorCode } from '@leadcrm/contract/errors'
import type { FieldErrors } from '@leadcrm/contract/fields'
import type { Lead } from '@leadcrm/contract/leads'

export type ProblemCode = ErrorCode | 'network' | 'timeout'

interface ProblemBody {
  code: ProblemCode
  message: string
  fields?: FieldErrors
  lead?: Lead
}

/** What every call to the server throws. `message` is fit to show. */
export class ApiProblem extends Error {
  /** 0 when no answer came. */
  readonly status: number
  readonly code: ProblemCode
  readonly fields?: FieldErrors
  /** The present lead, with `version_conflict`. */
  readonly lead?: Lead

  constructor(status: number, { code, message, fields, lead }: ProblemBody) {
    super(message)
    this.name = 'ApiProblem'
    this.status = status
    this.code = code
    this.fields = fields
    this.lead = lead
  }
}

export function hasCode(error: unknown, code: ProblemCode): error is ApiProblem {
  return error instanceof ApiProblem && error.code === code
}

/** Whether the same call may well succeed a moment later. */
export function isPassing(error: unknown): boolean {
  return error instanceof ApiProblem && (error.status === 0 || error.status >= 500)
}

export function messageOf(error: unknown): string {
  return error instanceof ApiProblem ? error.message : 'Something went wrong. Try again.'
}

/** Reads a refusal. A proxy or a Wi-Fi login page may have answered in the server's place. */
export function problemFrom(status: number, text: string): ApiProblem {
  try {
    const body = JSON.parse(text)
    if (typeof body.code === 'string' && typeof body.message === 'string') return new ApiProblem(status, body)
  } catch {
    // Not our server's JSON.
  }
  return new ApiProblem(status, { code: 'unavailable', message: 'The server is not available. Try again in a moment.' })
}
