import type { PartOfDay } from '@leadcrm/contract/mentions'
import type { Pause } from '../../core/pause'
import { findClockTimes, type ClockTime, type Expectation } from './clock-times'
import { findDays, type SaidDay } from './days'
import { findPartsOfDay, inPartOfDay } from './parts-of-day'
import { SMALL_NUMBER, smallNumber } from './phrases'
import type { Question } from './question'
import { blankOut, findInPieces, textBefore, withoutOverlaps, words, type Span } from './spans'
import { judge, type Stance } from './stance'
import { calendarOf, instantOf, wallClockAt, type WallClock } from './wall-clock'

export interface Locale {
  timezone: string
  /** ISO 3166 code. It decides the phone region, and whether 3/4 is in March or April. */
  country: string
}

export interface Setting extends Locale {
  /** When the text was written, in epoch milliseconds. */
  instant: number
  question: Question | null
  expectation: Expectation
  /** Set where the text's purpose is known, and need not be judged from its words. */
  stance?: Stance
}

/** One phrase that names a day, a time or both. */
export interface When extends Span {
  day?: number
  form?: SaidDay['form']
  time?: ClockTime
  part?: PartOfDay
  stance: Stance
  /** A second choice: the "Tuesday" of "Monday or Tuesday". */
  fallback: boolean
  /** "Before 5" names the one time that is too late. */
  deadline: boolean
}

interface Phrase extends Span {
  day?: SaidDay
  time?: ClockTime
  part?: PartOfDay
  /** The time follows "before" or "until". */
  bound?: boolean
}

const FROM_NOW = new RegExp(
  words`\bin (?:about |around |like )?(?:(?<halfHour>half an hour|a half hour)|(?<count>an?|\d{3}|${SMALL_NUMBER}|fifteen|twenty|thirty|a couple(?: of)?|\d\.5) ?
    (?:(?<hours>h(?:ou)?rs?|h)(?<andHalf> and a half)?|min(?:ute)?s?))\b`.source,
  'gi',
)
const COUNTS: Record<string, number> = { a: 1, an: 1, fifteen: 15, twenty: 20, thirty: 30 }

const JOINING =
  '(?:(?:at|@|on|of|for|from|by|the|around|about|between|after|before|say|maybe|any ?time|some ?time|in|-|–)\\s*){0,3}'
const TIGHT_GAP = new RegExp(`^\\s*${JOINING}$`, 'i')
const COMMA_GAP = new RegExp(`^\\s*[,(]\\s*${JOINING}$`, 'i')
const LIST_GAP = /^\s*(?:,? ?(?:or|and|nor)(?: maybe| even| else)?|\/|-|–|to|through|thru)\s*(?:on |at |the )?$/i
const SECOND_CHOICE =
  /\b(?:or(?! (?:actually|rather|wait|no))|otherwise|if not|failing that|alternatively|also)\b[^.!?]{0,25}$/i
const UP_TO = /\b(?<!\b(?:not|nothing) )(?:before|until|till?) (?:about |around )?$/i
const LONGEST_GAP = 40

function findDelays(text: string, { instant, timezone }: Setting): Phrase[] {
  return Array.from(text.matchAll(FROM_NOW), ({ index, 0: phrase, groups = {} }) => {
    const said = groups.count?.toLowerCase() ?? ''
    const count = said.includes('couple') ? 2 : (COUNTS[said] ?? smallNumber(said))
    const delay = groups.halfHour ? 30 : count * (groups.hours ? 60 : 1) + (groups.andHalf ? 30 : 0)
    const { day, minutes } = wallClockAt(instant + delay * 60_000, timezone)
    return { start: index, end: index + phrase.length, day: onDay(day), time: { minutes, loose: false } }
  })
}

function onDay(day: number): SaidDay {
  return { form: 'date', ahead: day, behind: day }
}

/** One day said in two ways ("Tuesday the 16th", "next week on Tuesday"), or null if they are two days. */
function sameDay(a: SaidDay, b: SaidDay): SaidDay | null {
  const [weekday, other] = a.form === 'weekday' ? [a, b] : [b, a]
  if (other.form === 'stretch' && weekday.form === 'weekday') return onDay(weekdayFrom(weekday.ahead, other.ahead))
  if (other.form === 'weekday' || weekday.form === 'stretch' || other.form === 'stretch') return null
  if (calendarOf(a.ahead).weekday !== calendarOf(b.ahead).weekday) return null
  return weekday.form === 'weekday' ? other : b
}

/** The same weekday, in the first week that does not start before `earliest`. */
export function weekdayFrom(day: number, earliest: number): number {
  return day + 7 * Math.max(0, Math.ceil((earliest - day) / 7))
}

function join(text: string, phrases: Phrase[], gap: RegExp): Phrase[] {
  const joined: Phrase[] = []
  for (const next of phrases) {
    const last = joined.at(-1)
    const day = last?.day && next.day ? sameDay(last.day, next.day) : (last?.day ?? next.day)
    const fits = last && day !== null && !(last.time && next.time) && !(last.part && next.part)
    if (fits && gap.test(between(text, last, next))) {
      joined[joined.length - 1] = { ...last, ...next, start: last.start, day }
    } else joined.push(next)
  }
  return joined
}

function between(text: string, first: Span, second: Span): string {
  return text.slice(Math.max(first.end, second.start - LONGEST_GAP), second.start)
}

/** Groups "Monday, Tuesday or Friday", whose members share a stance. A bare comma may be a correction instead. */
function inLists(text: string, phrases: Phrase[]): Phrase[][] {
  const lists: Phrase[][] = []
  for (const phrase of phrases.toReversed()) {
    const list = lists.at(-1)
    const next = list?.at(-1)
    const gap = next ? between(text, phrase, next) : ''
    const moved =
      /^ to /i.test(gap) &&
      /\b(?:mov|chang|push|switch|reschedul)/i.test(text.slice(Math.max(0, phrase.start - LONGEST_GAP), phrase.start))
    if (list && !moved && (LIST_GAP.test(gap) || (list.length > 1 && /^, ?$/.test(gap)))) list.push(phrase)
    else lists.push([phrase])
  }
  return lists.reverse().map((list: Phrase[]) => list.reverse())
}

/** "Mon-Fri" tells of a routine, and names no day. */
function isRunOfDays(text: string, [first, second]: Phrase[]): boolean {
  return (
    first?.day?.form === 'weekday' &&
    second?.day?.form === 'weekday' &&
    /-|–|to|thr/i.test(between(text, first, second))
  )
}

/** Where the words leave the stance open, the operator's question settles it. */
function inAnswer(stance: Stance | null, question: Question | null): Stance {
  if (stance !== null && stance !== 'incidental') return stance
  if (question === 'past') return 'past'
  if (question === 'ending') return 'aside'
  return stance === null || question === 'time' || question === 'day' ? 'wanted' : stance
}

function settle(
  phrase: Phrase,
  stance: Stance,
  now: WallClock,
  { timezone }: Setting,
): Omit<When, 'fallback' | 'deadline'> {
  const { start, end, part } = phrase
  let time = phrase.time && inPartOfDay(phrase.time, part)
  let day = stance === 'past' ? phrase.day?.behind : phrase.day?.ahead
  if (time?.zone) {
    const local = wallClockAt(instantOf({ day: day ?? now.day, minutes: time.minutes }, time.zone), timezone)
    time = { minutes: local.minutes, loose: false }
    day &&= local.day
  }
  if (day === now.day && stance !== 'past') {
    const stillAhead = time !== undefined && time.minutes > now.minutes
    // On a Friday, "Friday" is next week's, unless its time is still to come. "Today at 8", after 8, is the evening.
    if (phrase.day?.form === 'weekday' && !stillAhead) day += 7
    else if (time?.loose && !stillAhead && time.minutes < 720) time = { ...time, minutes: time.minutes + 720 }
  }
  const over = day !== undefined && day < now.day
  // "It's really cold today" asks for nothing.
  const remark = stance === 'incidental' && day === now.day && !time
  return { start, end, day, form: phrase.day?.form, time, part, stance: over ? 'past' : remark ? 'aside' : stance }
}

/** The days and times in one message, in order. */
export async function findWhens(text: string, setting: Setting, pause: Pause): Promise<When[]> {
  const now = wallClockAt(setting.instant, setting.timezone)
  const asked = setting.question === 'time' || setting.question === 'day'

  // Times go first and are blanked out, or "March 12, 10 in the morning" would be in the year 2010.
  const times = await findInPieces<Phrase>(text, pause, (piece: string) =>
    withoutOverlaps([
      ...findDelays(piece, setting),
      ...findClockTimes(piece, setting.expectation).map((found) => ({
        ...found,
        bound: UP_TO.test(textBefore(piece, found.start)),
      })),
    ]),
  )
  const others = await findInPieces<Phrase>(blankOut(text, times), pause, (piece: string) =>
    withoutOverlaps([
      ...findPartsOfDay(piece, setting.expectation !== 'none').map(({ today, ...found }) =>
        today ? { ...found, day: onDay(now.day) } : found,
      ),
      ...findDays(piece, now.day, setting.country, asked),
    ]),
  )
  const phrases = join(text, join(text, withoutOverlaps([...times, ...others]), TIGHT_GAP), COMMA_GAP)

  const whens: When[] = []
  const lists = inLists(text, phrases)
  let readUpTo = 0
  for (const [index, list] of lists.entries()) {
    const span = { start: list[0]?.start ?? 0, end: list.at(-1)?.end ?? 0 }
    const lead = text.slice(Math.max(readUpTo, span.start - LONGEST_GAP), span.start)
    const verdict = judge(text, span, { start: readUpTo, end: lists[index + 1]?.[0]?.start ?? text.length })
    const previous = whens.at(-1)?.stance
    // "We're open Monday to Friday, 9 to 5": with no cue of its own, a phrase goes on with the last one's story.
    const carried = (previous === 'past' || previous === 'aside') && lead.length < 15 && !/[.!?]/.test(lead)
    const stance =
      setting.stance ??
      (isRunOfDays(text, list)
        ? 'aside'
        : carried && !verdict.stance
          ? previous
          : inAnswer(verdict.stance, setting.question))
    const secondChoice = (previous === 'wanted' || previous === 'incidental') && SECOND_CHOICE.test(lead)
    const fromThen = setting.stance !== undefined || verdict.fromThen || previous === 'refused'
    for (const phrase of list) {
      const deadline = Boolean(phrase.bound) && !fromThen
      whens.push({ ...settle(phrase, stance, now, setting), fallback: secondChoice || phrase !== list[0], deadline })
    }
    readUpTo = verdict.readUpTo
    await pause()
  }
  return whens
}
