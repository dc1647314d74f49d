import type { IncomingMessage } from 'node:http'
import {
  passwordSet,
  refreshRequest,
  type SessionTokens,
  sessionTokens,
  setPasswordRequest,
  signInRequest,
} from '@leadcrm/contract/session'
import type { Backend } from '../../core/backend'
import { bearerToken, callerAddress } from '../../http/request'
import { route, type Route } from '../../http/route'
import { foreignPage, isFromOwnPage, readRefreshCookie, refreshCookie } from './cookie'
import { redeemPasswordLink } from './passwords'
import { createSignIn } from './sign-in'
import { type IssuedTokens, refreshSession, signOut } from './tokens'

export function sessionRoutes(backend: Backend): Route[] {
  const { settings } = backend
  const signIn = createSignIn(backend)

  function intoCookie(tokens: IssuedTokens, request: IncomingMessage, headers: Record<string, string>): SessionTokens {
    headers['set-cookie'] = refreshCookie(request, settings, tokens.refresh_token)
    return { access_token: tokens.access_token, expires_at: tokens.expires_at }
  }

  return [
    route({
      name: 'signIn',
      summary: 'Open a session for this device',
      method: 'POST',
      path: '/auth/sign-in',
      access: 'public',
      body: signInRequest,
      reply: sessionTokens,
      async handle({ body, request, headers }) {
        // Another site must not sign a visitor's browser in to an account of its choosing.
        if (body.cookie && request.headers.origin && !isFromOwnPage(request, settings)) throw foreignPage()
        const tokens = await signIn(body, callerAddress(request, settings))
        return body.cookie ? intoCookie(tokens, request, headers) : tokens
      },
    }),
    route({
      name: 'refreshSession',
      summary: 'Exchange a refresh token, from the body or the cookie, for new tokens',
      method: 'POST',
      path: '/auth/refresh',
      access: 'public',
      body: refreshRequest,
      reply: sessionTokens,
      async handle({ body, request, headers }) {
        if (body.refresh_token) return refreshSession(backend, body.refresh_token)
        return intoCookie(await refreshSession(backend, readRefreshCookie(request, settings)), request, headers)
      },
    }),
    route({
      name: 'setPassword',
      summary: 'Redeem an invite or reset link',
      method: 'POST',
      path: '/auth/set-password',
      access: 'public',
      body: setPasswordRequest,
      reply: passwordSet,
      handle: ({ body }) => redeemPasswordLink(backend, body.token, body.password),
    }),
    route({
      name: 'signOut',
      summary: "End this device's session, named by its access token or its refresh token",
      method: 'POST',
      path: '/auth/sign-out',
      access: 'public',
      body: refreshRequest,
      async handle({ body, request, headers }) {
        await signOut(backend, bearerToken(request), () => body.refresh_token ?? readRefreshCookie(request, settings))
        headers['set-cookie'] = refreshCookie(request, settings, null)
      },
    }),
  ]
}
