import { randomUUID } from 'expo-crypto'

/** The app names its own records, so that a retried save cannot make a second one. */
export function newId(): string {
  return randomUUID()
}
