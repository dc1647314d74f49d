import type { Reminder } from '@leadcrm/contract/reminders'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

export type Section = 'Overdue' | 'Today' | 'Tomorrow' | 'Later'

type Timed = Pick<Reminder, 'remind_at' | 'due_at'>

function listedAt({ remind_at, due_at }: Timed): number {
  return Date.parse(remind_at ?? due_at)
}

/** By when it rings, in the device's own days. */
export function sectionOf(reminder: Timed, now: number): Section {
  const at = listedAt(reminder)
  if (at <= now) return 'Overdue'
  return (['Today', 'Tomorrow'] as const)[differenceInCalendarDays(at, now)] ?? 'Later'
}

/** In order of time, each section's name before its first row. Sorted here, so that a snooze moves its row at once. */
export function withSections<Row extends Timed>(reminders: Row[], now: number): (Section | Row)[] {
  const sorted = [...reminders].sort((a, b) => listedAt(a) - listedAt(b))
  return sorted.flatMap((row, index) => {
    const section = sectionOf(row, now)
    return index > 0 && sectionOf(sorted[index - 1]!, now) === section ? [row] : [section, row]
  })
}
