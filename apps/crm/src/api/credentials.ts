import type { SessionTokens, SignInRequest } from '@leadcrm/contract/session'
import { BACKEND_URL } from '@/platform/backend'
import { createListeners } from '@/platform/listeners'
import { sessionVault } from '@/platform/session-vault'
import { exclusively } from '@/platform/tabs'
import { ApiProblem, hasCode } from './problem'
import { send } from './transport'

// Nothing here needs React, so a background task can call the server too.

export type AccessLoss = 'expired' | 'no_membership'

interface Grant {
  accessToken?: string
  renewal?: Promise<string>
  /** After a sign-out nothing may refresh, or it would store the session again. */
  abandoned?: boolean
}

/** Replaced at sign-in and sign-out, so that work begun for one user never continues as another. */
let grant: Grant = {}
const lost = createListeners<AccessLoss>()

export const onAccessLost = lost.add

function signedOut(): ApiProblem {
  return new ApiProblem(401, { code: 'unauthorized', message: 'Your session has ended. Sign in again.' })
}

/** The generated calls depend on this file, so it cannot use them. */
function postAuth(route: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' }
  return send(`${BACKEND_URL}/auth/${route}`, { method: 'POST', headers, body: JSON.stringify(body) })
}

async function refresh(own: Grant): Promise<string> {
  const stored = await sessionVault.read()
  if (own !== grant || !stored || stored.leaving) throw signedOut()
  const tokens: SessionTokens = await (await postAuth('refresh', { refresh_token: stored.refreshToken })).json()
  if (own !== grant) throw signedOut()
  if (tokens.refresh_token) await sessionVault.write({ refreshToken: tokens.refresh_token })
  return (own.accessToken = tokens.access_token)
}

/** A token other than the refused one. However many callers ask at once, there is one refresh. */
async function usableToken(own: Grant, refused?: string): Promise<string> {
  if (own !== grant) throw signedOut()
  if (own.renewal) return own.renewal
  if (own.accessToken && own.accessToken !== refused) return own.accessToken
  own.accessToken = undefined
  return (own.renewal = exclusively(() => refresh(own)).finally(() => (own.renewal = undefined)))
}

/** Runs a call with the access token, and once more with a new one if the server refuses it. */
export async function withAccessToken<Result>(call: (token: string) => Promise<Result>): Promise<Result> {
  const own = grant
  if (own.abandoned) throw signedOut()
  try {
    const token = await usableToken(own)
    const result = await call(token).catch(async (error: unknown) => {
      if (!hasCode(error, 'unauthorized')) throw error
      return call(await usableToken(own, token))
    })
    if (own !== grant) throw signedOut()
    return result
  } catch (error) {
    if (own === grant && hasCode(error, 'unauthorized')) lost.notify('expired')
    if (own === grant && hasCode(error, 'no_membership')) lost.notify('no_membership')
    throw error
  }
}

async function deliverSignOut(): Promise<void> {
  const stored = await sessionVault.read()
  if (!stored?.leaving) return
  await postAuth('sign-out', { refresh_token: stored.refreshToken }).catch((error: unknown) => {
    if (!hasCode(error, 'unauthorized')) throw error
  })
  await sessionVault.clear()
}

export function openSession(login: Pick<SignInRequest, 'email' | 'password'>): Promise<void> {
  return exclusively(async () => {
    // The last user's session ends first: after this, nothing on the device could end it.
    await deliverSignOut()
    const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions()
    const answer = await postAuth('sign-in', { ...login, timezone, cookie: sessionVault.usesCookie })
    const tokens: SessionTokens = await answer.json()
    await sessionVault.write({ refreshToken: tokens.refresh_token })
    grant = { accessToken: tokens.access_token }
  })
}

/** Stops using the session at once. `finishSignOut` then tells the server. */
export async function abandonSession(): Promise<void> {
  grant = { abandoned: true }
  const stored = await sessionVault.read()
  if (stored) await sessionVault.write({ ...stored, leaving: true })
}

/** Tells the server of a sign-out, if one is owed. Throws while the server cannot be reached. */
export function finishSignOut(): Promise<void> {
  return exclusively(deliverSignOut)
}

/** Whether a session may be stored here. A browser cannot know for sure. */
export async function mayHaveSession(): Promise<boolean> {
  const stored = await sessionVault.read()
  return stored !== null && !stored.leaving
}
