import { v4 } from 'uuid'

/** `crypto.randomUUID` is missing on plain-http origins, where this library still works. */
export function newId(): string {
  return v4()
}
