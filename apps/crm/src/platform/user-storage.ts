import AsyncStorage from '@react-native-async-storage/async-storage'
import { createListeners } from './listeners'

/** Holds the id of the user whose data is on this device. It outlasts an expired session, but not a sign-out. */
export const OWNER_KEY = 'owner'
const PREFIX = 'user/'

let owner: Promise<string | null> | undefined
const erased = createListeners()

export const onUserStorageErased = erased.add

export function storageOwner(): Promise<string | null> {
  return (owner ??= AsyncStorage.getItem(OWNER_KEY))
}

export async function setStorageOwner(userId: string): Promise<void> {
  owner = Promise.resolve(userId)
  await AsyncStorage.setItem(OWNER_KEY, userId)
}

export async function eraseUserStorage(): Promise<void> {
  owner = Promise.resolve(null)
  erased.notify()
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove([...keys.filter((key) => key.startsWith(PREFIX)), OWNER_KEY])
}

/** With no owner nothing is read or written, so a late write cannot bring back what a sign-out erased. */
async function inOwnerFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result | null> {
  const userId = await storageOwner()
  return userId === null ? null : work(`${PREFIX}${userId}/`)
}

/** JSON values of the present user. All of it is erased at sign-out, or when someone else signs in. */
export const userStorage = {
  async read<Value>(name: string): Promise<Value | null> {
    return JSON.parse((await inOwnerFolder((folder) => AsyncStorage.getItem(folder + name))) ?? 'null')
  },
  async write(name: string, value: unknown): Promise<void> {
    await inOwnerFolder((folder) => AsyncStorage.setItem(folder + name, JSON.stringify(value)))
  },
  async remove(name: string): Promise<void> {
    await inOwnerFolder((folder) => AsyncStorage.removeItem(folder + name))
  },
  async namesStarting(start: string): Promise<string[]> {
    const names = await inOwnerFolder(async (folder) => {
      const keys = await AsyncStorage.getAllKeys()
      return keys.filter((key) => key.startsWith(folder + start)).map((key) => key.slice(folder.length))
    })
    return names ?? []
  },
}
