import type { Me, MePatch } from '@leadcrm/contract/accounts'
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useCanAdminister, useMe } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { updateMe } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { keys } from '@/api/query-keys'
import { showToast } from '@/components/ui/Toast'
import { AlertStatus } from '@/features/alerts/AlertStatus'
import { ReminderSettings } from '@/features/reminders/ReminderSettings'
import { signOut } from '@/features/session/session'
import { SettingsBody } from './SettingsBody'

export function SettingsScreen(): ReactNode {
  const queryClient = useQueryClient()
  const { data: me } = useMe()
  const canSave = useCanSave()
  const canAdminister = useCanAdminister()
  const change = useMutation({
    mutationKey: keys.me,
    // One after another, so that the last flip wins.
    scope: { id: 'me' },
    mutationFn: (body: MePatch) => updateMe({ body }),
    onSuccess: async (saved: Me) => {
      await queryClient.cancelQueries({ queryKey: keys.me })
      queryClient.setQueryData(keys.me, saved)
    },
    onError: (error) => showToast(`Not saved. ${messageOf(error)}`),
  })
  // Shown at once; a refused change drops out of this list, which puts the switch back.
  const unsaved = useMutationState({
    filters: { mutationKey: keys.me, status: 'pending' },
    select: (mutation) => mutation.state.variables as MePatch,
  })
  if (!me) return null
  return (
    <SettingsBody
      me={{ ...me, membership: Object.assign({}, me.membership, ...unsaved) }}
      canSave={canSave}
      alertStatus={
        <>
          <AlertStatus />
          <ReminderSettings />
        </>
      }
      canAdminister={canAdminister}
      onChange={change.mutate}
      onSignOut={() => void signOut()}
    />
  )
}
