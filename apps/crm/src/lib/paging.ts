import type { Page } from '@leadcrm/contract/paging'
import type { InfiniteData } from '@tanstack/react-query'

/** Spread into `useInfiniteQuery` for any of the server's lists; `pageParam` is then the cursor. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.next_cursor ?? undefined,
}

/** The loaded rows in order, each once, though a row that moved between requests may be on two pages. */
export function rowsOf<Row extends { id: string }>(data: InfiniteData<Page<Row>> | undefined): Row[] {
  const rows = new Map<string, Row>()
  for (const row of data?.pages.flatMap((page) => page.items) ?? []) if (!rows.has(row.id)) rows.set(row.id, row)
  return [...rows.values()]
}
