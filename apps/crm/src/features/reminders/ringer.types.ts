import type { Unsubscribe } from '@/platform/listeners'
import type { ReminderNotice } from '@/platform/reminder-scheduler.types'
import type { Synced } from './arming'

/** How this device rings: a phone by itself, and a browser when the server says so. */
export interface Ringer {
  /** For as long as someone is signed in. */
  start: () => Unsubscribe
  /** Fetches the agenda, and brings the system's notifications in line with it. */
  sync: () => Promise<Synced>
  ringPushed: (notice: ReminderNotice) => Promise<unknown>
  ringTest: (words: { title: string; body: string }, delayMs: number) => Promise<void>
}
