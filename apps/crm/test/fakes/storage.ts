/** What survives a restart. */
export const disk = { asyncStorage: new Map<string, string>(), keychain: new Map<string, string>() }

const MB = 1024 * 1024

/** With Android's limits: 6 MB in all, and no entry of over 2 MB can be read back. */
export const AsyncStorage = {
  async getItem(key: string) {
    const value = disk.asyncStorage.get(key) ?? null
    if (value && Buffer.byteLength(value) > 2 * MB) throw new Error('Row too big to fit into CursorWindow')
    return value
  },
  async setItem(key: string, value: string) {
    const after = [...new Map(disk.asyncStorage).set(key, value).values()]
    if (after.reduce((sum, stored) => sum + Buffer.byteLength(stored), 0) > 6 * MB) {
      throw new Error('database or disk is full')
    }
    disk.asyncStorage.set(key, value)
  },
  removeItem: async (key: string) => void disk.asyncStorage.delete(key),
  multiRemove: async (keys: string[]) => keys.forEach((key) => disk.asyncStorage.delete(key)),
  getAllKeys: async () => [...disk.asyncStorage.keys()],
}

export const SecureStore = {
  getItemAsync: async (key: string) => disk.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void disk.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void disk.keychain.delete(key),
}
