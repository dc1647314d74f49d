import { Redirect, useUnstableGlobalHref } from 'expo-router'
import { Fragment, type ReactNode, useEffect, useState } from 'react'
import { useMe } from '@/api/account-queries'
import { Restoring } from './EntryFrame'
import { noteIdentity, useSession } from './session'

/** Wraps the signed-in layout. `Stack.Protected` would forget where the user was. */
export function SignedInOnly({ children }: { children: ReactNode }): ReactNode {
  const session = useSession()
  if (session.status === 'restoring') return <Restoring />
  if (session.status !== 'signed_in') {
    return <ToSignIn keepRoute={session.status === 'signed_out' && session.cause !== 'left'} />
  }
  return (
    <Fragment key={session.userId}>
      <IdentityWatch />
      {children}
    </Fragment>
  )
}

function ToSignIn({ keepRoute }: { keepRoute: boolean }): ReactNode {
  // Held from the first render: the redirect itself changes the address.
  const [next] = useState(useUnstableGlobalHref())
  return <Redirect href={{ pathname: '/sign-in', params: keepRoute && next !== '/' ? { next } : {} }} />
}

function IdentityWatch(): null {
  const { data: me } = useMe()
  useEffect(() => {
    if (me) void noteIdentity(me)
  }, [me])
  return null
}
