import { ERROR_STATUS } from '@leadcrm/contract/errors'
import { isOutage } from '@leadcrm/db'
import type { Logger } from 'pino'
import { NodeResponse } from 'srvx/node'
import { Problem } from '../core/problem'

export function jsonReply(status: number, value: unknown, headers: Record<string, string> = {}): Response {
  const body = Buffer.from(JSON.stringify(value))
  return new NodeResponse(body, {
    status,
    headers: {
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      ...headers,
    },
  })
}

/** The one place where an error becomes a reply. */
export function errorReply(error: unknown, log: Logger): Response {
  if (error instanceof Problem) {
    const { code, message, extra } = error
    const headers: Record<string, string> = extra.retry_after ? { 'retry-after': String(extra.retry_after) } : {}
    return jsonReply(ERROR_STATUS[code], { code, message, ...extra }, headers)
  }
  log.error({ error }, 'Request failed')
  const problem = isOutage(error)
    ? new Problem('unavailable', 'The server cannot use its storage right now. Try again shortly.', { retry_after: 5 })
    : new Problem('internal', 'Something went wrong on the server. Try again.')
  return errorReply(problem, log)
}
