import { zodResolver } from '@hookform/resolvers/zod'
import { signInRequest } from '@leadcrm/contract/session'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { isPassing } from '@/api/problem'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Txt } from '@/components/ui/Txt'
import { EntryField, EntryProblem } from './EntryField'
import { EntryFrame } from './EntryFrame'

const login = signInRequest.pick({ email: true, password: true })

interface SignInBodyProps {
  expired: boolean
  busy: boolean
  problem: Error | null
  onSubmit: (login: { email: string; password: string }) => void
}

export function SignInBody({ expired, busy, problem, onSubmit }: SignInBodyProps): ReactNode {
  const form = useForm({ resolver: zodResolver(login), defaultValues: { email: '', password: '' } })
  const submit = (): void => void form.handleSubmit((values) => busy || onSubmit(values))()
  return (
    <EntryFrame
      title="Sign in to Lead CRM"
      explanation="Your website’s chat leads, as they come in. Only existing client accounts can enter."
    >
      {expired && !problem && <Banner icon={Clock} title="Your session has ended" message="Sign in to carry on." />}
      <EntryField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <EntryField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <EntryProblem problem={problem} />
      <Button label={isPassing(problem) ? 'Retry' : 'Sign in'} variant="primary" busy={busy} onPress={submit} />
      <Txt variant="secondary" tone="secondary">
        Forgot your password? Your chat service can send you a link to set a new one.
      </Txt>
    </EntryFrame>
  )
}
