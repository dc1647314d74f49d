import type { Lead } from '@leadcrm/contract/leads'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash-2'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useMe } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { deleteLead } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { keys } from '@/api/query-keys'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { showToast } from '@/components/ui/Toast'
import { goBack } from '@/lib/navigation'
import { space } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'
import { dropFromLists } from '../lead-queries'

/** Offered for a manual lead, to its creator and to owners. */
export function DeleteLead({ lead }: { lead: Lead }): ReactNode {
  const client = useQueryClient()
  const me = useMe().data
  const wide = useWide()
  const online = useCanSave()
  const [asking, setAsking] = useState(false)
  const remove = useMutation({
    mutationFn: () => deleteLead({ path: { id: lead.id } }),
    onSuccess: () => {
      if (wide) router.replace('/leads')
      else goBack('/leads')
      dropFromLists(lead.id)
      void client.invalidateQueries({ queryKey: keys.lead(lead.id), refetchType: 'none' })
      showToast('Lead deleted')
    },
    onError: (problem) => showToast(`Lead not deleted. ${messageOf(problem)}`),
    onSettled: () => setAsking(false),
  })

  if (lead.source !== 'manual' || (me?.membership.role !== 'owner' && me?.user.id !== lead.creator_id)) return null
  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon={Trash}
        label="Delete lead"
        disabled={!online}
        onPress={() => setAsking(true)}
        frameStyle={styles.button}
      />
      <ConfirmDialog
        open={asking}
        destructive
        title="Delete this lead?"
        message={`This removes ${lead.name} for everyone, with the notes, tasks, files and history. It cannot be undone.`}
        confirmLabel="Delete"
        busy={remove.isPending}
        onConfirm={() => remove.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: space.md, marginLeft: -space.sm } })
