import type { Page } from '@leadcrm/contract/paging'
import type { Reminder, ReminderQuery } from '@leadcrm/contract/reminders'
import { infiniteQueryOptions } from '@tanstack/react-query'
import { listReminders } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { byCursor } from '@/lib/paging'

export function reminderList(scope: ReminderQuery['scope'], all: boolean) {
  return infiniteQueryOptions({
    ...byCursor,
    queryKey: [...keys.reminderLists, scope, all],
    queryFn: ({ pageParam }): Promise<Page<Reminder>> =>
      listReminders({ query: { scope, all: `${all}`, cursor: pageParam } }),
  })
}
