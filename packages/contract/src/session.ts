import { z } from 'zod'
import { requiredText, storedInstant } from './fields'
import { LIMITS } from './limits'

export const signInRequest = z.object({
  email: requiredText('Email', LIMITS.emailLength, 'Enter your email').toLowerCase(),
  password: z.string('Enter your password').min(1, 'Enter your password').max(LIMITS.passwordMax),
  /** The device's zone. One that the server does not know is ignored. */
  timezone: z.string().optional(),
  cookie: z.boolean().optional(),
})
export type SignInRequest = z.infer<typeof signInRequest>

/** A browser sends no token: its cookie holds it. */
export const refreshRequest = z.object({ refresh_token: z.string().max(200).optional() })

export const sessionTokens = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_at: storedInstant,
})
export type SessionTokens = z.infer<typeof sessionTokens>

export const passwordField = z
  .string('Choose a password')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`)

export const setPasswordRequest = z.object({ token: z.string().max(200), password: passwordField })

/** The login that the link belonged to, so that the app can sign in at once. */
export const passwordSet = z.object({ email: z.string() })
