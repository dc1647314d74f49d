import type { SessionVault } from './session-vault.types'

const LEAVING = 'leaving'

/** The page cannot see its cookie, so only the server can tell whether there is a session. */
export const sessionVault: SessionVault = {
  usesCookie: true,
  read: async () => ({ leaving: localStorage.getItem(LEAVING) !== null }),
  write: async ({ leaving }) => (leaving ? localStorage.setItem(LEAVING, 'yes') : localStorage.removeItem(LEAVING)),
  clear: async () => localStorage.removeItem(LEAVING),
}
