export interface StoredSession {
  /** Absent in a browser, where an HttpOnly cookie holds it. */
  refreshToken?: string
  /** The user has signed out, and the server has yet to hear of it. */
  leaving?: boolean
}

export interface SessionVault {
  usesCookie: boolean
  /** Null when there is certainly no session. */
  read: () => Promise<StoredSession | null>
  write: (session: StoredSession) => Promise<void>
  clear: () => Promise<void>
}
