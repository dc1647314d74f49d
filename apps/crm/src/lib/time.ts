import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

// Times are shown in the device's zone and locale. `now` is always passed in; screens get it from `useNow`.

/** An ISO 8601 string, or milliseconds since 1970. */
export type Instant = string | number

const MINUTE_MS = 60_000
const HOUR_MINUTES = 60
const DAY_MINUTES = 24 * HOUR_MINUTES
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }

const formats = new Map<string, Intl.DateTimeFormat>()

function format(at: Instant, options: Intl.DateTimeFormatOptions): string {
  // Building a format is slow, and one keeps the zone it was built in, which a travelling phone leaves.
  const key = `${new Date(at).getTimezoneOffset()}${JSON.stringify(options)}`
  const formatter = formats.get(key) ?? new Intl.DateTimeFormat(undefined, options)
  formats.set(key, formatter)
  return formatter.format(new Date(at))
}

/** Whole minutes, and never negative, since a device's clock may be behind the server's. */
export function minutesSince(at: Instant, now: number): number {
  return Math.max(0, Math.floor((now - new Date(at).getTime()) / MINUTE_MS))
}

/** "9:02 AM" */
export function formatClock(at: Instant): string {
  return format(at, { hour: 'numeric', minute: '2-digit' })
}

/** "Oct 12", with the year if it is not this one. */
export function formatDate(at: Instant, now: number): string {
  const thisYear = new Date(at).getFullYear() === new Date(now).getFullYear()
  return format(at, { month: 'short', day: 'numeric', year: thisYear ? undefined : 'numeric' })
}

/** "Yesterday", "Today", "Tomorrow", "Thu" within the coming week, and otherwise the date. */
export function formatDay(at: Instant, now: number): string {
  const days = differenceInCalendarDays(at, now)
  return NEAR_DAYS[days] ?? (days > 0 && days < 7 ? format(at, { weekday: 'short' }) : formatDate(at, now))
}

/** "Tomorrow 2:00 PM", "Oct 12, 9:02 AM" */
export function formatMoment(at: Instant, now: number): string {
  const day = formatDay(at, now)
  return `${day}${/\d/.test(day) ? ',' : ''} ${formatClock(at)}`
}

/** For the corner of a row: "now", "41m", "5h", "3d", and after a week the date. */
export function formatAge(at: Instant, now: number): string {
  const minutes = minutesSince(at, now)
  if (minutes < 1) return 'now'
  if (minutes < HOUR_MINUTES) return `${minutes}m`
  if (minutes < DAY_MINUTES) return `${Math.floor(minutes / HOUR_MINUTES)}h`
  return minutes < 7 * DAY_MINUTES ? `${Math.floor(minutes / DAY_MINUTES)}d` : formatDate(at, now)
}

/** A length of time: "under 1 min", "41 min", "5 h", "3 days". */
export function formatMinutes(minutes: number): string {
  if (minutes < 1) return 'under 1 min'
  if (minutes < HOUR_MINUTES) return `${minutes} min`
  if (minutes < 2 * DAY_MINUTES) return `${Math.floor(minutes / HOUR_MINUTES)} h`
  return `${Math.floor(minutes / DAY_MINUTES)} days`
}
