import { del, update } from 'idb-keyval'
import { onUserStorageErased } from './user-storage'

const NAME = 'shown-pushes'

onUserStorageErased(() => void del(NAME))

/** In IndexedDB, since tabs can both read and then both write localStorage. */
export function updateShownPushes(change: (ids: string[]) => string[]): Promise<void> {
  return update<string[]>(NAME, (ids = []) => change(ids))
}
