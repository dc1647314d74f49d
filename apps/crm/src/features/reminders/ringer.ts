import { getAgenda, putArmedReminders } from '@/api/generated'
import { hasCode } from '@/api/problem'
import { onSignOut } from '@/features/session/sign-out-hooks'
import { defineBackgroundWork } from '@/platform/background-work'
import { onForegroundChange } from '@/platform/foreground'
import { cancelEverything, scheduler, scheduleTest, setReminderButtons } from '@/platform/reminder-scheduler'
import { createQueue } from '@/platform/turns'
import { storageOwner, userStorage } from '@/platform/user-storage'
import { type Kept, type Phone, ringPushed, type Synced, syncPhone } from './arming'
import type { Ringer } from './ringer.types'

const STORED = 'reminders'

const phone: Phone = {
  scheduler,
  now: () => Date.now(),
  recall: () => userStorage.read<Kept>(STORED),
  keep: (kept) => userStorage.write(STORED, kept),
  fetchAgenda: () => getAgenda(),
  reportArmed: async (items) => void (await putArmedReminders({ body: { items } })),
}

const inTurn = createQueue()
/** A force stop, or a change to the exact-alarm permission, happens while the app is away. */
let wasAway = true

function sync(): Promise<Synced> {
  return inTurn(() => {
    const renew = wasAway
    wasAway = false
    return syncPhone(phone, renew)
  })
}

const background = defineBackgroundWork('sync-reminders', async () => {
  if ((await storageOwner()) === null) return
  await sync().catch(async (error: unknown) => {
    if (!hasCode(error, 'no_membership')) throw error
    await userStorage.remove(STORED)
    await stopRinging()
  })
})

async function stopRinging(): Promise<void> {
  // Once more after any sync that is under way, which may be waiting for the network.
  inTurn(cancelEverything).catch(() => undefined)
  await Promise.all([cancelEverything(), background.stop()])
}

onSignOut(stopRinging)

export const ringer: Ringer = {
  start() {
    // Reminders ring without either: the system may refuse background work, and a tap still opens the task.
    void Promise.allSettled([setReminderButtons({ done: 'Done', snooze: 'Snooze', call: 'Call' }), background.start()])
    return onForegroundChange((foreground) => (wasAway ||= foreground))
  },
  sync,
  ringPushed: (notice) => inTurn(() => ringPushed(phone, notice)),
  ringTest: (words, delayMs) => scheduleTest(words, new Date(Date.now() + delayMs)),
}
