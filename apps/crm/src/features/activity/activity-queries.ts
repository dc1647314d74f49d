import type { ActivityEntry, ActivityKind } from '@leadcrm/contract/activity'
import type { Note } from '@leadcrm/contract/notes'
import type { Page } from '@leadcrm/contract/paging'
import type { QuoteLink } from '@leadcrm/contract/quotes'
import type { Task } from '@leadcrm/contract/tasks'
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { getNote, getTask, listActivity, listNotes, listQuoteLinks, listTasks } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { byCursor } from '@/lib/paging'
import type { Change } from './merge'

const LARGEST_PAGE = 200

async function everyPage<Row>(load: (query: { limit: number; cursor?: string }) => Promise<Page<Row>>): Promise<Row[]> {
  const rows: Row[] = []
  let cursor: string | undefined
  do {
    const page = await load({ limit: LARGEST_PAGE, cursor })
    rows.push(...page.items)
    cursor = page.next_cursor ?? undefined
  } while (cursor)
  return rows
}

export function useOpenTasks(id: string): UseQueryResult<Task[]> {
  return useQuery({
    queryKey: keys.tasks(id),
    queryFn: () => everyPage<Task>((page) => listTasks({ path: { id }, query: { ...page, done: 'false' } })),
  })
}

export function usePinnedNotes(id: string): UseQueryResult<Note[]> {
  return useQuery({
    queryKey: keys.notes(id),
    queryFn: () => everyPage<Note>((page) => listNotes({ path: { id }, query: { ...page, pinned: 'true' } })),
  })
}

export function useHistory(id: string, kind?: ActivityKind): UseInfiniteQueryResult<InfiniteData<Page<ActivityEntry>>> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: kind ? [...keys.activity(id), kind] : keys.activity(id),
    queryFn: ({ pageParam }): Promise<Page<ActivityEntry>> =>
      listActivity({ path: { id }, query: { kind, cursor: pageParam } }),
  })
}

export type LinkTarget = Pick<QuoteLink, 'kind' | 'id'>

/** The note or task that a link names, for when it lies deeper in the history than has been loaded. */
export function useLinkedRecord(id: string, target: LinkTarget | null): UseQueryResult<Change> {
  return useQuery({
    queryKey: [...keys.linkedEntry(id), target],
    enabled: target !== null,
    queryFn: async (): Promise<Change> =>
      target?.kind === 'task'
        ? { kind: 'task', record: await getTask({ path: { id, task_id: target.id } }) }
        : { kind: 'note', record: await getNote({ path: { id, note_id: target!.id } }) },
  })
}

export function useQuoteLinks(id: string): UseQueryResult<QuoteLink[]> {
  return useQuery({ queryKey: keys.quotes(id), queryFn: async () => (await listQuoteLinks({ path: { id } })).items })
}
