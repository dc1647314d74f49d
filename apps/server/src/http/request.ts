import type { IncomingMessage } from 'node:http'
import getRawBody from 'raw-body'
import { Problem } from '../core/problem'
import type { Settings } from '../core/settings'

const utf8 = new TextDecoder('utf-8', { fatal: true })

export function bearerToken(request: IncomingMessage): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
}

/** Behind a proxy, the last forwarded address is the one that the proxy itself saw; a caller can forge the others. */
export function callerAddress(request: IncomingMessage, { trustProxy }: Settings): string {
  const forwarded = trustProxy
    ? String(request.headers['x-forwarded-for'] ?? '')
        .split(',')
        .at(-1)
        ?.trim()
    : ''
  return forwarded || (request.socket.remoteAddress ?? '')
}

/** No body reads as an empty object. */
export async function readJsonObject(request: IncomingMessage, limit: number): Promise<object> {
  const bytes = await getRawBody(request, { limit, length: request.headers['content-length'] }).catch(
    (error: getRawBody.RawBodyError) => {
      throw error.type === 'entity.too.large'
        ? new Problem('too_large', `The request is larger than ${limit / 1024 / 1024} MiB`)
        : new Problem('malformed', 'The request ended early')
    },
  )
  return bytes.length === 0 ? {} : parseJsonObject(bytes)
}

export function parseJsonObject(bytes: Uint8Array): object {
  let value: unknown
  try {
    value = JSON.parse(utf8.decode(bytes))
  } catch (error) {
    // The parser's own message quotes the text, which may hold a password.
    const place = /position \d+/.exec((error as Error).message)
    const fault = error instanceof SyntaxError ? `valid JSON${place ? ` (at ${place[0]})` : ''}` : 'UTF-8 text'
    throw new Problem('malformed', `The content is not ${fault}`)
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Problem('invalid', 'The content must be one JSON object')
  }
  return value
}
