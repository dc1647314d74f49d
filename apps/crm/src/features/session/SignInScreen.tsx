import { MESSAGES } from '@leadcrm/contract/errors'
import { useMutation } from '@tanstack/react-query'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EntryFrame, Restoring } from './EntryFrame'
import { HOME, keptRoute } from './kept-route'
import { signIn, signOut, useSession } from './session'
import { SignInBody } from './SignInBody'

export function SignInScreen(): ReactNode {
  const session = useSession()
  const { next } = useLocalSearchParams()
  // Its variables hold the password, so it is not left in the cache.
  const attempt = useMutation({ mutationFn: signIn, gcTime: 0 })

  switch (session.status) {
    case 'restoring':
      return <Restoring />
    case 'signed_in':
      return <Redirect href={session.tookOver ? HOME : keptRoute(next)} />
    case 'no_membership':
      return (
        <EntryFrame
          title={MESSAGES.noMembership}
          explanation="Ask your account’s owner or your chat service to add you, or sign in with another email."
        >
          <Button label="Sign out" variant="primary" onPress={() => void signOut()} />
        </EntryFrame>
      )
    case 'signed_out':
      return (
        <SignInBody
          expired={session.cause === 'expired'}
          busy={attempt.isPending}
          problem={attempt.error}
          onSubmit={attempt.mutate}
        />
      )
  }
}
