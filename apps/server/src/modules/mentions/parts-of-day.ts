import type { PartOfDay } from '@leadcrm/contract/mentions'
import type { ClockTime } from './clock-times'
import { textAfter, textBefore, words, type Span } from './spans'

/** Minutes since midnight: where each part starts and ends, and the time suggested for it. */
export const PARTS: Record<PartOfDay, { from: number; usual: number; until: number }> = {
  morning: { from: 0, usual: 9 * 60, until: 12 * 60 },
  afternoon: { from: 12 * 60, usual: 14 * 60, until: 18 * 60 },
  evening: { from: 16 * 60, usual: 18 * 60, until: 24 * 60 },
}

const PART = new RegExp(
  words`\b(?:(?<today>this )|in the |at )?(?:early |late |mid-?)?
    (?:(?<morning>mornings?|first thing(?: in the morning)?|(?<=the |day |row |^)a\.?m(?=\W*$|[.,!?]))
    |(?<afternoon>afternoons?|after lunch|(?<=the |day |row |^)p\.?m(?=\W*$|[.,!?]))
    |evenings?|(?<=at |day |row )night|after work|(?<tonight>toni(?:ght|te)))\b`.source,
  'gi',
)
const NOT_A_TIME = words`\b(?:good|great|nice|lovely|wonderful|your|all|every|each|one|other|the(?= $)) $`

export function findPartsOfDay(text: string, asked: boolean): (Span & { part: PartOfDay; today: boolean })[] {
  return Array.from(text.matchAll(PART)).flatMap(({ index: start, 0: phrase, groups = {} }) => {
    const end = start + phrase.length
    const before = textBefore(text, start)
    const greeting =
      !asked && !/\w/.test(before) && /^\w{3,}$/.test(phrase) && /^\s*(?:[,.!]|$)/.test(textAfter(text, end))
    const today = Boolean(groups.today ?? groups.tonight)
    if ((greeting && !today) || (NOT_A_TIME.test(before) && /^first|^\w+$/i.test(phrase) && !asked)) return []
    if (/\b(?:good|(?:help|assist) you|how are you) $/i.test(before)) return []
    return [
      { start, end, today, part: groups.morning ? 'morning' : groups.afternoon ? 'afternoon' : 'evening' } as const,
    ]
  })
}

/** Settles am or pm: by the part of the day if one was named, or else by business hours, 8 am to 7 pm. */
export function inPartOfDay(time: ClockTime, part: PartOfDay | undefined): ClockTime {
  if (!time.loose) return time
  const early = time.minutes % 720
  if (!part) return { ...time, minutes: early < 8 * 60 ? early + 720 : early }
  const am = part === 'morning' ? early >= 60 : part === 'afternoon' ? early >= 9 * 60 : early < 2 * 60
  return { ...time, loose: false, minutes: am ? early : early + 720 }
}
