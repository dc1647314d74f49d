import * as SecureStore from 'expo-secure-store'
import type { SessionVault } from './session-vault.types'

const KEY = 'session'
// Readable while the phone is locked, for background tasks; never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const sessionVault: SessionVault = {
  usesCookie: false,
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null'),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
