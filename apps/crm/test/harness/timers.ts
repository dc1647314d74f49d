const pending = new Set<NodeJS.Timeout>()

function tracked(start: (...args: any[]) => NodeJS.Timeout) {
  return (...args: any[]) => {
    // One that a late callback sets after the last test must not keep jest running.
    const handle = start(...args).unref()
    pending.add(handle)
    return handle
  }
}

export function trackTimers() {
  const { clearImmediate } = globalThis
  Object.assign(globalThis, {
    setTimeout: tracked(setTimeout),
    setInterval: tracked(setInterval),
    // React Native's mocks hand out numbers, and clearing one with Node's function hangs the process.
    clearImmediate: (handle: any) => handle?.constructor?.name === 'Immediate' && clearImmediate(handle),
  })
}

/** A killed app's timers die with it. */
export function stopTimers() {
  pending.forEach((handle) => clearTimeout(handle))
  pending.clear()
}
