import { Chrono, Meridiem, type ParsedResult, type Parser } from 'chrono-node/en'
import {
  MONTH,
  NOT_A_NOUN,
  phraseParser,
  SMALL_NUMBER,
  smallNumber,
  TOMORROW,
  WEEKDAY,
  type PhraseMatch,
  type Reading,
} from './phrases'
import { withoutOverlaps, words, type Span } from './spans'

export interface ClockTime {
  minutes: number
  /** Said without am or pm, so `minutes` may be twelve hours out. */
  loose: boolean
  /** Set when the speaker named one: "3pm Eastern". */
  zone?: string
}

/** How readily a bare number is an hour: the operator asked for one, times are being discussed, or neither. */
export type Expectation = 'asked' | 'likely' | 'none'

const ZONES: [RegExp, string][] = [
  [/^e/i, 'America/New_York'],
  [/^c/i, 'America/Chicago'],
  [/^m/i, 'America/Denver'],
  [/^p/i, 'America/Los_Angeles'],
  [/^utc/i, 'UTC'],
  [/^(?:gmt|bst|uk)/i, 'Europe/London'],
]
const ZONE = words`(?: \(?(?<zone>[ecmp][sd]?t|(?:eastern|central|mountain|pacific)(?: time|(?! (?:st|ave|road|park|heat|air|view)))|utc|gmt|bst|uk time)\b\)?)?`
const SPOKEN_MINUTES: Record<string, number> = {
  five: 5,
  ten: 10,
  quarter: 15,
  fifteen: 15,
  twenty: 20,
  twentyfive: 25,
  half: 30,
  thirty: 30,
  forty: 40,
  fortyfive: 45,
  fifty: 50,
}
const HALF = '[ap](?:\\.m\\b\\.?| ?m\\b)'

const CLOCK = words`
  (?:(?:a )?(?<offset>half|quarter|twenty[ -]five|twenty|ten|five|\d\d?(?= min| past))(?: min(?:ute)?s?)?
    (?: (?<way>past|after|(?<=(?:quarter|twenty|min|mins|minutes) )(?:to|till?|before))|(?<=half)) )?
  (?<hour>${SMALL_NUMBER})
  (?:(?<mark>[:.h]?)(?<minute>[0-5]\d)(?::00)?| (?<spaced>[0-5]\d)(?= ?${HALF})|[ -](?<spoken>fifteen|thirty|forty[ -]five|twenty|forty|fifty))?
  (?<oclock> ?o\W{0,2}clock)?(?<ish>[ -]?ish)?(?: ?(?<half>${HALF})|(?<=:\d\d|(?:at|${WEEKDAY}) \d\d?)(?<letter>p|(?<=:\d\d|${WEEKDAY} \d\d?)a))?
  (?:(?<joint> ?[-–] ?| (?:to|till?|until|and|or) )(?<endHour>${SMALL_NUMBER})(?<endMinute>[:.][0-5]\d)?(?: ?(?<endHalf>${HALF})|(?<endOclock> ?o\W{0,2}clock))?)??
  ${ZONE.source}`

// The same phrase, with the far end of a range ("2-4pm") required instead of avoided.
const RANGE = new RegExp(CLOCK.source.replace(')??', ')'), 'i')

const NEVER_BEFORE = words`(?:[$£€#/]\s?|\d[.,:x-]|\b(?:apt|apartment|unit|suite|room|number|no|size|version|ratio|scale|age|aged) )$`
const NEVER_AFTER = words`^(?:[/%°]|[.,:-]\d| ?(?:pitch|ratio|scale|slope|mix)\b)`
const PART_BEFORE = words`(?<!good )\b(?:morning|afternoon|evening|tonight),? (?:at |around |about |by )?$`
const PART_AFTER = words`^ (?:(?:in the|this|${TOMORROW}|${WEEKDAY}) (?:morning|afternoon|evening|night|a\.?m|p\.?m)|at night|tonight)\b`
const AT = words`(?:\bat|@) ?(?:about |around |like |say |approx\w* )?$`
const AT_AN_AMOUNT = words`\b(?:live|lives|living|located|priced?|prices \w+|rated|valued|set|stuck|sits?|reads?|look|looking|capped|sold|sells?|them|(?:it|kids?|age)'?s?(?: is)?) at (?:\w+ )?$`
const BOUND = words`\b(?:after|before|until|till?) (?:about |around )?$`
const ROUGHLY = words`\b(?:around|about|by|from|between|say|maybe|try|prefer|not) $`
const PROPOSING = words`\b(?:(?:how|what) about|make (?:it|that)|(?:can|could|can't|cannot|let's) (?:\w+ )?(?:do|say|try)|go with|actually,?|i mean[t]?|instead of|(?:it|that|appointment) (?:to|for)) $`
const MEETING = words`\b(?:call|ring|phone|come|stop by|visit|meet|free|available|home|back|there|appointment|book|schedule|reach|any ?time|work)\b[^.!?\d]{0,25}$`
const DAY = `(?:today|${TOMORROW}|${WEEKDAY}|\\d(?:st|nd|rd|th)|${MONTH} \\d\\d?)`
const DAY_BEFORE = words`(?:\b|\d)${DAY},? (?:(?:any ?|some ?)time )?(?:[a-z]+ )?$`
const DAY_AFTER = words`^,? (?:on |this |next )?(?:the )?\d?${DAY}\b`
const NAMED_DAY_BEFORE = words`\b(?:today|${TOMORROW}|${WEEKDAY}),? (?:(?:at|@|around|about|after|say|like) ?)?$`
const OPENING = words`(?:^|[.!?,\n] ?)(?:(?:ok(?:ay)?|yes|yeah|sure|no|um+|hmm+|well|probably|i guess|i think|is|would|does|the) )?$`
const VERDICT = words`^ (?:works|would (?:work|be)|is (?:good|fine|ok|okay|great|better|best|perfect)|sounds|suits|it is|then|instead|please)\b`

/** "*3", "sorry, 3 not 2" and "so 3?" */
function isCorrection(before: string, after: string): boolean {
  if (/^\*$/.test(before)) return !/\w/.test(after)
  return /(?:^|\b(?:sorry|oops|so),? )$/i.test(before) && /^(?:,? not \d\d?\W*$| ?\?)/i.test(after)
}

function isHourHere({ before, after }: PhraseMatch, expectation: Expectation, inWords: boolean): boolean {
  if (!NOT_A_NOUN.test(after)) return false
  if (PART_AFTER.test(after) || PART_BEFORE.test(before)) return true
  if (AT.test(before)) return !AT_AN_AMOUNT.test(before)
  const dayBefore = DAY_BEFORE.test(before)
  if (BOUND.test(before)) return true
  if (expectation !== 'none' && !inWords && isCorrection(before, after)) return true
  const [proposing, roughly] = [PROPOSING.test(before), ROUGHLY.test(before)]
  if (proposing || roughly) {
    if (expectation === 'asked' || dayBefore || DAY_AFTER.test(after) || MEETING.test(before)) return true
    return expectation === 'likely' && (proposing || /^\W*(?:\w+,? ){1,2}$/.test(before))
  }
  if (!inWords && DAY_AFTER.test(after) && OPENING.test(before)) return true
  // "one" is more often a thing ("that one works") than an hour.
  if (expectation === 'asked') return OPENING.test(before) || dayBefore || (!inWords && /\bfor $/i.test(before))
  if (expectation === 'likely' && OPENING.test(before) && (VERDICT.test(after) || /^ ?\?/.test(after))) return true
  return new RegExp(`\\b(?:${WEEKDAY}|${TOMORROW}) $`, 'i').test(before) && !inWords && !/^ (?:for|with|of)/.test(after)
}

function minutesPast({ minute, spaced, spoken, offset, way }: PhraseMatch['groups']): number {
  const said = (spoken ?? offset)?.toLowerCase().replace(/\W/, '')
  const amount = said ? (SPOKEN_MINUTES[said] ?? Number(said)) : Number(minute ?? spaced ?? 0)
  return way && !/past|after/i.test(way) ? -amount : amount
}

function readClock(match: PhraseMatch, expectation: Expectation): Reading | null {
  const { groups, before, after } = match
  const { hour: hourText = '', mark, minute, joint, endHour, endHalf, endMinute } = groups
  let hour = smallNumber(hourText)
  const half = (groups.half ?? groups.letter ?? endHalf)?.[0]?.toLowerCase()
  if (hour > 23 || NEVER_BEFORE.test(before) || NEVER_AFTER.test(after)) return null
  if (endHour) {
    // "2 and 4" is a range only after "between", and "from 2 to 4" may move an appointment instead.
    if (smallNumber(endHour) > 23 || (/and/i.test(joint ?? '') && !/between $/i.test(before))) return null
    if (/\b(?:mov|chang|push|switch|reschedul)\w+ [^.!?]{0,30}$/i.test(before) && /to/i.test(joint ?? '')) return null
    if (/or/i.test(joint ?? '') && (groups.half || mark === ':')) return null
  }

  const certain = half || mark === ':' || groups.oclock || groups.endOclock || endMinute?.startsWith(':')
  const spokenForm =
    /past/i.test(groups.way ?? '') ||
    (groups.way && /quarter/i.test(groups.offset ?? '')) ||
    (/half/i.test(groups.offset ?? '') && hour <= 12 && NOT_A_NOUN.test(after))
  if (!certain && !spokenForm) {
    if (new RegExp(`\\b${MONTH}\\.? $`, 'i').test(before) || hour === 0) return null
    // Without a colon, 1530 is a year or a house number, and 15 a count.
    const expected =
      expectation === 'asked' ||
      (minute && (NAMED_DAY_BEFORE.test(before) || (expectation === 'likely' && PROPOSING.test(before))))
    if ((minute ? mark === '' : hour > 12) && !(expected && /00|15|30|45/.test(minute ?? '00'))) return null
    const eager = groups.ish && (expectation === 'likely' || DAY_BEFORE.test(before)) ? 'asked' : expectation
    if (!isHourHere(match, eager, !/\d/.test(hourText))) return null
  }

  const twentyFourHour = hour > 12 || hourText.startsWith('0')
  if (half && hour <= 12) {
    // "11-1pm" starts in the other half of the day.
    const borrowed = !groups.half && endHour && hour % 12 > smallNumber(endHour) % 12
    hour = (hour % 12) + ((half === 'p') !== Boolean(borrowed) ? 12 : 0)
  }
  const total = (hour * 60 + minutesPast(groups) + 1440) % 1440
  return timeReading(total, Boolean(half) || twentyFourHour, groups.zone)
}

function timeReading(minutes: number, certain: boolean, zoneName?: string): Reading {
  const zone = zoneName && ZONES.find(([pattern]) => pattern.test(zoneName))?.[1]
  const meridiem = certain ? { meridiem: minutes < 720 ? Meridiem.AM : Meridiem.PM } : {}
  return { known: { hour: Math.floor(minutes / 60), minute: minutes % 60, ...meridiem }, tags: zone ? [zone] : [] }
}

const NAMED_TIME: Parser = phraseParser(
  words`(?:12(?::00)? ?)?(?:(?<noon>noon(?:ish)?|mid-?day|lunch ?time)|midnight)${ZONE.source}`,
  // "Friday at midnight" is the end of Friday.
  ({ groups }) => timeReading(groups.noon ? 720 : 1439, true, groups.zone),
)

function clockReader(expectation: Expectation): Chrono {
  const read = (match: PhraseMatch): Reading | null => readClock(match, expectation)
  return new Chrono({ parsers: [phraseParser(RANGE, read), phraseParser(CLOCK, read), NAMED_TIME], refiners: [] })
}

const READERS = { asked: clockReader('asked'), likely: clockReader('likely'), none: clockReader('none') }

const MAY_HOLD_ONE = words`\b(?:\d{1,4}(?!\d)|(?:${SMALL_NUMBER}|noon\w*|mid-?day|midnight|lunch ?time)\b)`

/** Times of day in a short text. A range counts as its start. */
export function findClockTimes(text: string, expectation: Expectation): (Span & { time: ClockTime })[] {
  if (!MAY_HOLD_ONE.test(text)) return []
  return withoutOverlaps(
    READERS[expectation].parse(text, new Date(0)).map(({ index, text: phrase, start }: ParsedResult) => ({
      start: index,
      end: index + phrase.length,
      time: {
        minutes: (start.get('hour') ?? 0) * 60 + (start.get('minute') ?? 0),
        loose: !start.isCertain('meridiem'),
        zone: [...start.tags()][0],
      },
    })),
  )
}
