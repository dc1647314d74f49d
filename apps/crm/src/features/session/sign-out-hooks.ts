type Hook = () => void | Promise<void>

const hooks: Hook[] = []

/**
 * Registers a feature's clean-up, at module level. It runs at sign-out, when another user signs in and when the
 * membership is gone, but not when a session merely expires. Queries and `userStorage` are cleared without it.
 */
export function onSignOut(hook: Hook): void {
  hooks.push(hook)
}

/** One hook's failure stops no other. */
export async function runSignOutHooks(): Promise<void> {
  await Promise.allSettled(hooks.map(async (hook) => hook()))
}
