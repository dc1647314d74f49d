import { zodResolver } from '@hookform/resolvers/zod'
import { LIMITS } from '@leadcrm/contract/limits'
import { passwordField } from '@leadcrm/contract/session'
import { useMutation } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { setPassword } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/Toast'
import { EntryField, EntryProblem } from './EntryField'
import { EntryFrame } from './EntryFrame'
import { signIn } from './session'

const choice = z
  .object({ password: passwordField, repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, { error: 'The passwords differ', path: ['repeated'] })

/** Sign-in passes a signed-in user on to the app. Replacing the route takes the link out of the history. */
function leave(): void {
  router.replace('/sign-in')
}

async function redeem(body: { token: string; password: string }): Promise<void> {
  const { email } = await setPassword({ body })
  // The link is spent by now, so a failure from here on must not offer it again.
  await signIn({ email, password: body.password }).catch(() => showToast('Your password is set. Sign in with it.'))
  leave()
}

/** Opened from an invite or reset link, which ends in `#token=…`. */
export function SetPasswordScreen(): ReactNode {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>()
  const [token] = useState(() => new URLSearchParams(fragment).get('token'))
  const form = useForm({ resolver: zodResolver(choice), defaultValues: { password: '', repeated: '' } })
  const attempt = useMutation({ mutationFn: redeem, gcTime: 0 })

  if (!token) {
    return (
      <EntryFrame title="This link is incomplete" explanation="Open the whole link that you were sent.">
        <Button label="Go to sign-in" onPress={leave} />
      </EntryFrame>
    )
  }

  const submit = (): void =>
    void form.handleSubmit(({ password }) => attempt.isPending || attempt.mutate({ token, password }))()
  const secret = { control: form.control, secureTextEntry: true, autoComplete: 'new-password' } as const
  return (
    <EntryFrame title="Set your password" explanation="You will use it with your email, here and on your phone.">
      <EntryField
        {...secret}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.passwordMin} characters`}
        onSubmitEditing={() => form.setFocus('repeated')}
      />
      <EntryField {...secret} name="repeated" label="Repeat password" onSubmitEditing={submit} />
      <EntryProblem problem={attempt.error} />
      <Button label="Set password" variant="primary" busy={attempt.isPending} onPress={submit} />
      {attempt.isError && <Button label="Go to sign-in" variant="plain" onPress={leave} />}
    </EntryFrame>
  )
}
