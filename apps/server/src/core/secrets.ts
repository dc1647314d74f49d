import { hash, randomBytes } from 'node:crypto'

/** The prefix tells a reader which kind of secret they hold. */
export function newSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`
}

/** Secrets are random and long, so a fast hash is enough to make a stolen database useless. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url')
}
