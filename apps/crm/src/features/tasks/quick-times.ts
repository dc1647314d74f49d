import { addDays } from 'date-fns/addDays'
import { nextMonday } from 'date-fns/nextMonday'

// Days are the device's own. Each time is an ISO 8601 instant.

const MINUTE_MS = 60_000
const MORNING_HOUR = 9
const AFTERNOON_HOUR = 15

export interface QuickTime {
  label: string
  at: string
}

function atHour(day: Date | number, hour: number): string {
  return new Date(new Date(day).setHours(hour, 0, 0, 0)).toISOString()
}

/** On the whole minute, so that the time shown is the time meant. */
export function inMinutes(now: number, minutes: number): string {
  return new Date((Math.round(now / MINUTE_MS) + minutes) * MINUTE_MS).toISOString()
}

export function tomorrowMorning(now: number): string {
  return atHour(addDays(now, 1), MORNING_HOUR)
}

/** A choice is left out when it is no later than the one before it, as "This afternoon" is in the evening. */
export function quickTimes(now: number): QuickTime[] {
  const choices = [
    { label: 'In 1 hour', at: inMinutes(now, 60) },
    { label: 'This afternoon', at: atHour(now, AFTERNOON_HOUR) },
    { label: 'Tomorrow morning', at: tomorrowMorning(now) },
    { label: 'Next Monday', at: atHour(nextMonday(now), MORNING_HOUR) },
  ]
  return choices.filter(({ at }, index) => index === 0 || at > choices[index - 1]!.at)
}
