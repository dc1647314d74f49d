import type { Lead } from '@leadcrm/contract/leads'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useCanSave } from '@/api/connection'
import { markLeadRead } from '@/api/generated'
import { isPassing } from '@/api/problem'
import { keys } from '@/api/query-keys'
import { useSeen } from '@/lib/use-seen'

/** Marks the lead read as far as it has been shown, and only while someone can be looking at it. */
export function useMarkRead({ id, unread, updated_at }: Lead): void {
  const client = useQueryClient()
  const seen = useSeen()
  const online = useCanSave()
  const { mutate } = useMutation({
    mutationFn: (seen_updated_at: string) => markLeadRead({ path: { id }, body: { seen_updated_at } }),
    retry: (failures, error) => failures < 3 && isPassing(error),
    onSuccess: () => {
      void client.invalidateQueries({ queryKey: keys.lead(id), exact: true })
      for (const queryKey of [keys.leadLists, keys.unreadCounts, keys.inbox])
        void client.invalidateQueries({ queryKey })
    },
  })

  useEffect(() => {
    if (unread && seen && online) mutate(updated_at)
  }, [unread, seen, online, updated_at, mutate])
}
