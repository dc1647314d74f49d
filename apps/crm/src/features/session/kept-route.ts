import type { Href } from 'expo-router'

export const HOME = '/leads'

/** `next` comes from the address bar, so only a path within the signed-in app is followed. */
export function keptRoute(next: unknown): Href {
  const inApp = typeof next === 'string' && /^\/(?!sign-in|set-password)[a-z]/.test(next)
  return (inApp ? next : HOME) as Href
}
