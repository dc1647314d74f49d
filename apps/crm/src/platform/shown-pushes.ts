import { createQueue } from './turns'
import { userStorage } from './user-storage'

const NAME = 'shown-pushes'
const inTurn = createQueue()

/** Changes the stored list of push ids in one step. */
export function updateShownPushes(change: (ids: string[]) => string[]): Promise<void> {
  return inTurn(async () => userStorage.write(NAME, change((await userStorage.read<string[]>(NAME)) ?? [])))
}
