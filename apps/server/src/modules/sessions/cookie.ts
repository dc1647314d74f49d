import type { IncomingMessage } from 'node:http'
import { parse, serialize } from 'cookie'
import { Problem } from '../../core/problem'
import type { Settings } from '../../core/settings'
import { SECOND } from '../../core/time'
import { SESSION_LIFETIME } from './tokens'

const NAME = 'leadcrm_refresh'

/** A null token clears the cookie. */
export function refreshCookie(request: IncomingMessage, settings: Settings, token: string | null): string {
  const forwarded = settings.trustProxy ? `${request.headers['x-forwarded-proto']}:` : undefined
  return serialize(NAME, token ?? '', {
    httpOnly: true,
    sameSite: 'strict',
    path: '/api/auth',
    secure: [request.headers.origin ?? settings.publicUrl, forwarded].some((origin) => origin?.startsWith('https:')),
    maxAge: token ? SESSION_LIFETIME / SECOND : 0,
  })
}

/** Empty when there is none. */
export function readRefreshCookie(request: IncomingMessage, settings: Settings): string {
  const token = parse(request.headers.cookie ?? '')[NAME]
  if (!token) return ''
  if (!isFromOwnPage(request, settings)) throw foreignPage()
  return token
}

export function isFromOwnPage({ headers }: IncomingMessage, { publicUrl }: Settings): boolean {
  const origin = URL.parse(headers.origin ?? '')
  return origin !== null && (origin.host === headers.host || origin.origin === URL.parse(publicUrl ?? '')?.origin)
}

export function foreignPage(): Problem {
  return new Problem('forbidden', "This request did not come from the CRM's own address. Check PUBLIC_URL.")
}
