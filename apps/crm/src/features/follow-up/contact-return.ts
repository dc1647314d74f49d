import type { Task } from '@leadcrm/contract/tasks'
import { AppState, Platform } from 'react-native'
import type { Channel } from '@/features/leads/contact-links'
import type { Unsubscribe } from '@/platform/listeners'
import { userStorage } from '@/platform/user-storage'
import { openSheet } from './sheets'

const STORED_AS = 'contact-under-way'
/** Later than this, the question would come out of nowhere. */
const ASKED_WITHIN_MS = 4 * 3_600_000

interface Attempt {
  leadId: string
  channel: Channel
  /** The reminder that it was started from. */
  task?: Task
}

type UnderWay = Attempt & { startedAt: number }

/** Runs `handOver`, which opens the dialler or the like, and asks how it went when the user is back. */
export async function askOnReturn(attempt: Attempt, handOver: () => Promise<unknown>): Promise<void> {
  if (Platform.OS === 'web') {
    // Someone who dials on a desk phone never leaves the page, so the question waits there from the start.
    await handOver()
    return openSheet({ kind: 'contact', ...attempt })
  }
  // Stored, since the system may close the app during a long call.
  void userStorage.write(STORED_AS, { ...attempt, startedAt: Date.now() } satisfies UnderWay)
  await handOver().catch(async (error: unknown) => {
    await userStorage.remove(STORED_AS)
    throw error
  })
}

async function askIfOwed(): Promise<void> {
  const underWay = await userStorage.read<UnderWay>(STORED_AS)
  if (!underWay) return
  await userStorage.remove(STORED_AS)
  const { startedAt, ...attempt } = underWay
  if (Date.now() - startedAt < ASKED_WITHIN_MS) openSheet({ kind: 'contact', ...attempt })
}

/** During a call an iPhone may leave the app merely inactive, so any return to `active` counts. */
export function watchForReturn(): Unsubscribe {
  void askIfOwed()
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && void askIfOwed())
  return () => subscription.remove()
}
