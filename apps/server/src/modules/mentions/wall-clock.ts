import { tzOffset } from '@date-fns/tz'

const MINUTE = 60_000
const DAY = 86_400_000

/** What a calendar and a clock show in some zone. Plain numbers, so the server's own zone plays no part. */
export interface WallClock {
  /** Days since 1970-01-01. */
  day: number
  /** Minutes since midnight. */
  minutes: number
}

export function wallClockAt(instant: number, zone: string): WallClock {
  const shifted = instant + tzOffset(zone, new Date(instant)) * MINUTE
  const day = Math.floor(shifted / DAY)
  return { day, minutes: Math.floor((shifted - day * DAY) / MINUTE) }
}

/** A time that the clocks repeat is its first occurrence, and one that they skip moves on by the gap. */
export function instantOf({ day, minutes }: WallClock, zone: string): number {
  const wall = day * DAY + minutes * MINUTE
  const before = tzOffset(zone, new Date(wall - DAY))
  const after = tzOffset(zone, new Date(wall + DAY))
  const offset = [before, after].find((tried: number) => tzOffset(zone, new Date(wall - tried * MINUTE)) === tried)
  return wall - (offset ?? before) * MINUTE
}

/** Null for a date that the month lacks. A month outside 1 to 12 runs on into the neighbouring year. */
export function dayOf(year: number, month: number, date: number): number | null {
  const midnight = new Date(Date.UTC(year, month - 1, date))
  return midnight.getUTCDate() === date ? midnight.getTime() / DAY : null
}

export function calendarOf(day: number): { year: number; month: number; date: number; weekday: number } {
  const midnight = new Date(day * DAY)
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    date: midnight.getUTCDate(),
    weekday: midnight.getUTCDay(),
  }
}

export function dateText(day: number): string {
  return new Date(day * DAY).toISOString().slice(0, -'T00:00:00.000Z'.length)
}

export function timeText(minutes: number): string {
  return new Date(minutes * MINUTE).toISOString().slice(11, 16)
}
