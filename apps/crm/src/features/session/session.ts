import type { Me } from '@leadcrm/contract/accounts'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { abandonSession, type AccessLoss, finishSignOut, mayHaveSession, openSession } from '@/api/credentials'
import { getMe } from '@/api/generated'
import { hasCode } from '@/api/problem'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { restoreQueries } from '@/api/saved-queries'
import { askNotificationPermission } from '@/platform/notification-permission'
import { notifications } from '@/platform/notifications'
import { eraseUserStorage, setStorageOwner, storageOwner, userStorage } from '@/platform/user-storage'
import { runSignOutHooks } from './sign-out-hooks'

type Session =
  | { status: 'restoring' | 'no_membership' }
  /** `cause` is null when nobody was signed in to begin with. */
  | { status: 'signed_out'; cause: 'expired' | 'left' | null }
  /** `tookOver`: the device held someone else's data, whose kept route does not apply. */
  | { status: 'signed_in'; userId: string; tookOver: boolean }

/** Stored while a session is believed good, so that the app opens without waiting for the server. */
const STORED_ME = 'me'

/** A browser may be shared, so it keeps leads in memory only. */
export const KEEPS_CACHE = Platform.OS !== 'web'

export const useSession = create<Session>(() => ({ status: 'restoring' }))

function become(session: Session): void {
  useSession.setState(session, true)
}

let forgetting: Promise<unknown> = Promise.resolve()

function forgetUser(): Promise<unknown> {
  queryClient.clear()
  return (forgetting = Promise.allSettled([eraseUserStorage(), notifications.clear(), runSignOutHooks()]))
}

async function enter(me: Me): Promise<void> {
  const userId = me.user.id
  await forgetting
  const owner = await storageOwner()
  const tookOver = owner !== null && owner !== userId
  if (tookOver) await forgetUser()
  await setStorageOwner(userId)
  await userStorage.write(STORED_ME, me)
  queryClient.setQueryData(keys.me, me)
  become({ status: 'signed_in', userId, tookOver })
}

/** Follows the server's latest word on who is signed in. */
export async function noteIdentity(me: Me): Promise<void> {
  const session = useSession.getState()
  if (session.status !== 'signed_in') return
  await (session.userId === me.user.id ? userStorage.write(STORED_ME, me) : enter(me))
}

async function resume(): Promise<void> {
  if (!(await mayHaveSession())) return
  const me = await userStorage.read<Me>(STORED_ME)
  if (!me) return enter(await getMe())
  queryClient.setQueryData(keys.me, me, { updatedAt: 0 })
  if (KEEPS_CACHE) await restoreQueries()
  become({ status: 'signed_in', userId: me.user.id, tookOver: false })
}

export async function restoreSession(): Promise<void> {
  // Whatever stopped it, the way forward is the sign-in screen; the stored token is left alone.
  await resume().catch(() => undefined)
  if (useSession.getState().status === 'restoring') become({ status: 'signed_out', cause: null })
}

export function loseAccess(loss: AccessLoss): void {
  if (loss === 'no_membership') {
    become({ status: 'no_membership' })
    void forgetUser()
  } else if (useSession.getState().status === 'signed_in') {
    become({ status: 'signed_out', cause: 'expired' })
    void userStorage.remove(STORED_ME)
  }
}

/** Throws `ApiProblem`. A login with no membership is no failure: the status says so. */
export async function signIn(login: { email: string; password: string }): Promise<void> {
  if (useSession.getState().status !== 'signed_out') {
    become({ status: 'signed_out', cause: 'left' })
    await userStorage.remove(STORED_ME)
    await abandonSession()
  }
  await openSession(login)
  try {
    await enter(await getMe())
  } catch (error) {
    if (hasCode(error, 'no_membership')) return
    throw error
  }
  // Not awaited: a browser's prompt can be left unanswered for ever.
  void askNotificationPermission()
}

/** Tells the server of a sign-out. If it cannot be reached, `SessionRoot` calls this again when it can. */
export function settleSignOut(): void {
  finishSignOut().catch(() => undefined)
}

export async function signOut(): Promise<void> {
  await abandonSession()
  become({ status: 'signed_out', cause: 'left' })
  settleSignOut()
  await forgetUser()
}
