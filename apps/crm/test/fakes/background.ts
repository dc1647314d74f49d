export const background = {
  /** In the running app's memory. */
  defined: new Map<string, () => Promise<number>>(),
  /** Kept by the system. */
  registered: new Set<string>(),
}

export const TaskManager = {
  defineTask: (name: string, work: () => Promise<number>) => void background.defined.set(name, work),
}

export const BackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string) {
    if (!background.defined.has(name)) throw new Error(`Task '${name}' is not defined`)
    background.registered.add(name)
  },
  unregisterTaskAsync: async (name: string) => void background.registered.delete(name),
}
