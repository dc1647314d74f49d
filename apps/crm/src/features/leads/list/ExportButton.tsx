import type { LeadFilter } from '@leadcrm/contract/leads'
import { useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useCanSave } from '@/api/connection'
import { exportLeads } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { Button } from '@/components/ui/Button'
import { showToast } from '@/components/ui/Toast'
import { download } from '@/platform/browser-download'

async function saveCsv(query: LeadFilter): Promise<void> {
  // Swedish dates are ISO dates, in the device's zone.
  download(await exportLeads({ query, parseAs: 'blob' }), `leads-${new Date().toLocaleDateString('sv')}.csv`)
}

/** For browsers: saves every lead that matches, not only the loaded ones. */
export function ExportButton({ filter }: { filter: LeadFilter }): ReactNode {
  const online = useCanSave()
  const saving = useMutation({
    mutationFn: saveCsv,
    onError: (problem) => showToast(`Not exported. ${messageOf(problem)}`),
  })
  return (
    <Button
      variant="plain"
      tone="secondary"
      icon={Download}
      label="Export"
      disabled={!online}
      busy={saving.isPending}
      onPress={() => saving.mutate(filter)}
    />
  )
}
