const emitters: Set<unknown>[] = []

/** A native module's event. Its listeners belong to one run of the app. */
export function nativeEvent<Value>() {
  const listeners = new Set<(value: Value) => void>()
  emitters.push(listeners)
  return {
    listen(listener: (value: Value) => void) {
      listeners.add(listener)
      return { remove: () => void listeners.delete(listener) }
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  }
}

export function dropNativeListeners() {
  emitters.forEach((listeners) => listeners.clear())
}
