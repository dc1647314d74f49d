import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

/** The least that Android allows. Both systems take it as a minimum, and wait for a network. */
const INTERVAL_MINUTES = 15

interface BackgroundWork {
  start: () => Promise<void>
  stop: () => Promise<void>
}

/** Phones only. Call it as the bundle loads: the system may start the app for this alone, and draw no screen. */
export function defineBackgroundWork(name: string, work: () => Promise<unknown>): BackgroundWork {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
  return {
    start: () => registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES }),
    stop: () => unregisterTaskAsync(name),
  }
}
