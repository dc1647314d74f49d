import type { ActivityKind } from '@leadcrm/contract/activity'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { hasCode } from '@/api/problem'
import { hasArrived } from '@/features/follow-up/arrived'
import { dropDraft, useLeadDrafts } from '@/features/follow-up/drafts'
import { useSheet } from '@/features/follow-up/sheets'
import { type LinkTarget, useHistory, useLinkedRecord, useOpenTasks, usePinnedNotes } from './activity-queries'
import { usePendingChanges } from './changes'
import { entryId, historyWith, openTasksWith, pinnedNotesWith } from './merge'
import { type Row, rowsOfActivity } from './rows'

interface Activity {
  rows: Row[]
  /** A query that has nothing to show yet. */
  awaited: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> | undefined
  history: ReturnType<typeof useHistory>
  /** What the link named has been deleted. */
  targetGone: boolean
}

export function useActivity(leadId: string, only: ActivityKind | undefined, target: LinkTarget | null): Activity {
  const tasks = useOpenTasks(leadId)
  const pinned = usePinnedNotes(leadId)
  const everything = useHistory(leadId)
  const history = useHistory(leadId, only)
  const changes = usePendingChanges(leadId)
  const begunDraft = useSheet((sheet) => sheet.begunDraft)
  const drafts = useLeadDrafts(leadId)?.filter(({ id }) => id !== begunDraft) ?? []
  const awaited = [everything, tasks, pinned].find((query) => !query.data)
  // Until a filter's own list has loaded, and offline, it picks from the full one.
  const entries = (history.data ?? everything.data)?.pages.flatMap((page) => page.items) ?? []

  const listed = entries.flatMap((entry) =>
    entry.kind === 'event' ? [] : entry.kind === 'note' ? entry.note : entry.task,
  )
  const arrivedId = drafts.find((draft) => hasArrived(draft, [...listed, ...(tasks.data ?? [])]))?.id
  useEffect(() => {
    if (arrivedId) dropDraft(leadId, arrivedId)
  }, [leadId, arrivedId])

  // Decided once for each link, so that the entry does not move as more pages load.
  const [link, setLink] = useState<{ id: string; loaded: boolean } | null>(null)
  if (target && target.id !== link?.id && !awaited) {
    const ids = [...entries.map(entryId), ...[...tasks.data!, ...pinned.data!].map(({ id }) => id)]
    setLink({ id: target.id, loaded: ids.includes(target.id) })
  }
  const linked = useLinkedRecord(leadId, link?.id === target?.id && !link?.loaded ? target : null)
  const targetGone = hasCode(linked.error, 'not_found')
  const linkedChanges = changes.filter(({ record }) => record.id === target?.id)

  const contents = {
    drafts,
    pinned: pinnedNotesWith(pinned.data ?? [], changes),
    tasks: openTasksWith(tasks.data ?? [], changes),
    history: historyWith(entries, changes),
    linked: linked.data && !targetGone ? historyWith([], [linked.data, ...linkedChanges]) : [],
  }
  return { rows: rowsOfActivity(contents, only), awaited, history, targetGone }
}
