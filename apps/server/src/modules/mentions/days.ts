import { casual, Chrono, type ParsedResult, type Parser } from 'chrono-node/en'
import {
  MONTH,
  NOT_A_NOUN,
  ODD_WEEKDAYS,
  phraseParser,
  SMALL_NUMBER,
  smallNumber,
  TOMORROW,
  WEEKDAY,
  type Reading,
} from './phrases'
import { textAfter, textBefore, withoutOverlaps, words, type Span } from './spans'
import { calendarOf, dayOf } from './wall-clock'

export interface SaidDay {
  /** What the words mean in a request. */
  ahead: number
  /** What they mean in a story about the past. */
  behind: number
  /** A `weekday` has nothing to say which week; a `stretch` ("next week") is no single day, and starts at `ahead`. */
  form: 'date' | 'weekday' | 'stretch'
}

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  )

function daysOn(reference: Date, days: number): Reading {
  const date = new Date(reference.getFullYear(), reference.getMonth(), reference.getDate() + days, 12)
  return { known: { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() } }
}

/** "the 5th", "14th of this month". */
const DATE_OF_MONTH: Parser = phraseParser(
  words`(?<article>the )?(?:(?<digits>\d\d?)(?:st|nd|rd|th)|(?<tens>twenty[ -]|thirty[ -])?(?<word>${ORDINALS.join('|')}|thirtieth))
    (?:,? (?:of )?(?<month>this|next|the) month)?`,
  ({ groups: { article, digits, tens, word = '', month }, before, after }) => {
    const spelled = (ORDINALS.indexOf(word.toLowerCase()) + 1 || 30) + (tens ? (/^tw/i.test(tens) ? 20 : 30) : 0)
    const day = digits ? Number(digits) : spelled
    const afterWeekday = new RegExp(`\\b${WEEKDAY},? $`, 'i').test(before)
    const introduced = afterWeekday || /\bon $/i.test(before)
    if (day < 1 || day > 31) return null
    if (!month) {
      if (!NOT_A_NOUN.test(after) || new RegExp(`^ (?:${WEEKDAY} (?:of|in)|and (?!the \\d))`, 'i').test(after))
        return null
      if (/\b(?:live|lives|located|corner of|floor is|is) (?:on )?$/i.test(before) && !article) return null
      // "The second" is as often a choice between two offers.
      if (!(introduced || (article && (digits || day > 3))) || (!digits && !article)) return null
    }
    return { known: { day }, tags: [`month/${month?.toLowerCase() ?? 'the'}`] }
  },
)

const NEARBY_DAY: Parser = phraseParser(
  words`(?<further>(?:the )?day after )?${TOMORROW}|(?<earlier>(?:the )?day before yesterday)`,
  ({ groups, reference }) => daysOn(reference, groups.earlier ? -2 : groups.further ? 2 : 1),
)

const ODD_WEEKDAY: Parser = phraseParser(
  words`(?:(?<which>next|last) )?(?:${ODD_WEEKDAYS.map((forms, day) => `(?<day${day}>${forms})`).join('|')})`,
  ({ groups, reference }) => {
    const weekday = ODD_WEEKDAYS.findIndex((_, day: number) => groups[`day${day}`])
    if (!groups.which) return { known: { weekday } }
    const today = reference.getDay()
    const inNextWeek = 7 - ((today + 6) % 7) + ((weekday + 6) % 7)
    return daysOn(reference, /next/i.test(groups.which) ? inNextWeek : -((today - weekday + 7) % 7 || 7))
  },
)

const STRETCH: Parser = phraseParser(
  words`(?<which>next|this|the following) (?<unit>week(?:end)?|month)|(?<further>(?:the )?week after next)`,
  ({ groups: { which, unit, further }, reference }) => {
    const toMonday = 7 - ((reference.getDay() + 6) % 7)
    const toNextMonth =
      new Date(reference.getFullYear(), reference.getMonth() + 1, 0).getDate() - reference.getDate() + 1
    const days = /this/i.test(which ?? '') ? 0 : /month/i.test(unit ?? '') ? toNextMonth : toMonday + (further ? 7 : 0)
    return { ...daysOn(reference, days), tags: ['stretch'] }
  },
)

const COUNTED_DAYS: Parser = phraseParser(
  words`(?<ahead>in )?(?:about |around )?(?<count>a couple(?: of)?|a|${SMALL_NUMBER}) (?<unit>day|week|fortnight)s?
    (?: (?<way>ago|from now))?`,
  ({ groups: { ahead, count = '', unit = '', way }, after, reference }) => {
    if ((!ahead && !way) || /^ (?:from|on) /i.test(after)) return null
    const units = /couple/i.test(count) ? 2 : /^a$/i.test(count) ? 1 : smallNumber(count)
    const days = units * (/day/i.test(unit) ? 1 : /week/i.test(unit) ? 7 : 14)
    return daysOn(reference, /ago/i.test(way ?? '') ? -days : days)
  },
)

// Chrono reads dates and weekdays. Its parsers of times and durations are left out, being replaced by stricter ones
// (and quadratic on "1 day 1 day …"), as are its refiners, which join days to times by other rules than a chat's.
const CALENDAR_PARSERS = casual.parsers.filter((parser: Parser) => !/Time|Relative/.test(parser.constructor.name))
const READER = new Chrono({
  parsers: [STRETCH, NEARBY_DAY, ODD_WEEKDAY, COUNTED_DAYS, DATE_OF_MONTH, ...CALENDAR_PARSERS],
  refiners: [],
})
const MAY_HOLD_ONE = words`\d(?:[/.-]\d|st|nd|rd|th)|(?:\b|\d)(?:${WEEKDAY}|${MONTH}|${TOMORROW}|today|yesterday|days?|week(?:s|end)?|fortnight|month|${ORDINALS.join('|')}|thirtieth)\b`
const LAST_DAY = dayOf(9999, 12, 30) ?? 0
const MONTH_FIRST = new Set([
  'US',
  'CA',
  'PH',
  'PR',
  'GU',
  'VI',
  'AS',
  'MP',
  'FM',
  'MH',
  'PW',
  'BZ',
  'CN',
  'JP',
  'KR',
  'TW',
])

const PADDING = /^[\s,(]*(?:on\s*(?=\S))?(?<phrase>.*?)[\s,)]*$/dis
const WEEKS_FROM = words`\b(?<count>a|${SMALL_NUMBER}) weeks? (?:from|on|after) $|\bthe following $`
/** "Friday week" is the Friday after the coming one. */
const WEEK_ON = /^ week\b(?! (?:of|after|before|commencing))/i
const STREET = words`^ (?:(?!at |on |in |the )[a-z]+ )?(?:street|road|rd|avenue|ave|lane|ln|blvd|court|ct)\b`
const DATE_CUE = words`\b(?:on|for|by|until|till?|from|before|after|this|next|last|about|do|come|is|or|not|actually|${WEEKDAY}),? $`
const COURTESY = words`\b(?:help(?:ing|ed)?|assist(?:ance|ing)?|thanks?|thank you|(?:how are|do for|brings) you|all (?:i need(?:ed)? )?for|it for|else|^no,? not|doing|your time|(?:chatting|contacting|visiting)(?: with)?(?: us)?)\b(?: (?!come|call|need)[a-z]+){0,3},? $`

/** Chrono takes "sat", "1/2 inch", "2 may be enough" and "for 3 days" for dates. */
function isMeantAsDay(phrase: string, before: string, after: string, asked: boolean): boolean {
  const introduced = asked || DATE_CUE.test(before)
  if (STREET.test(after)) return false
  if (/^(?:sat|sun|wed|mon)\.?$/i.test(phrase)) {
    if (/(?:\b(?:the|of|in|i|we|he|she|it|has|have|full|direct) |')$/i.test(before)) return false
    return (
      (introduced && NOT_A_NOUN.test(after)) ||
      /^\.?,? (?:at |the |@ ?)?(?:[\d\uFFFC]|morning|afternoon|evening|works|or )|^ ?(?:-|to) ?(?:fri|sat|sun)/i.test(
        after,
      ) ||
      !/\w/.test(before + after)
    )
  }
  if (/^\d+\/\d+$/.test(phrase)) {
    const fraction = /^(?:[1-7]\/[2348]|\d+\/(?:16|32)|24\/7|\d+\/12|\d+\/10)$/.test(phrase) || /\d $/.test(before)
    const timed = /^,? (?:at |@ ?)?\uFFFC/.test(after)
    if (phrase === '24/7' && !/\bon $/i.test(before)) return false
    return (
      NOT_A_NOUN.test(after) &&
      (!fraction || timed || asked || /\b(?:on|by|until|come|day,?|(?:book|schedule)\w* (?:\w+ )?for) $/i.test(before))
    )
  }
  if (/^\w+ may$/i.test(phrase))
    return /\d(?:st|nd|rd|th)/i.test(phrase) || introduced
      ? !/^ (?:be|have|not|need)\b/i.test(after)
      : /May/.test(phrase) && NOT_A_NOUN.test(after)
  if (/^may (?:first|second)$/i.test(phrase)) return !/\b(?:i|we|you|it|they) $/i.test(before)
  if (/^today$/i.test(phrase)) return !COURTESY.test(before) && !/^'s/.test(after)
  return !/^(?:now|last night)\b|week(?:day|end)/i.test(phrase) && !/\b(?:black|cyber|good|happy) $/i.test(before)
}

/** A request for a date this recent is a slip or a story, and not a booking eleven months away. */
const RECENT_DAYS = 45

function nearestDays(candidates: (number | null)[], today: number, recent: number): SaidDay | null {
  const days = candidates.filter((day) => day !== null)
  const ahead = days.find((day: number) => day >= today - recent)
  if (ahead === undefined) return null
  return { form: 'date', ahead, behind: days.findLast((day: number) => day <= today) ?? ahead }
}

function saidDay({ start, text }: ParsedResult, today: number, country: string): SaidDay | null {
  const [year, first, second] = [start.get('year') ?? 0, start.get('month') ?? 0, start.get('day') ?? 0]
  // Chrono's own day-first setting would also refuse "March 21".
  const dayFirst = !MONTH_FIRST.has(country) && second <= 12 && /^(?:0?\d|1[0-2])[/.-]\d/.test(text)
  const [month, date] = dayFirst ? [second, first] : [first, second]
  const now = calendarOf(today)
  const tags = start.tags()
  const fixed = (day: number | null, form: SaidDay['form'] = 'date'): SaidDay | null =>
    day === null ? null : { form, ahead: day, behind: day }

  if (tags.has('stretch')) return fixed(dayOf(year, month, date), 'stretch')
  if (tags.has('month/this')) return fixed(dayOf(now.year, now.month, date))
  if (tags.has('month/next')) return fixed(dayOf(now.year, now.month + 1, date))
  if (tags.has('month/the')) {
    return nearestDays(
      [-2, -1, 0, 1, 2].map((step: number) => dayOf(now.year, now.month + step, date)),
      today,
      0,
    )
  }
  if (start.isCertain('hour')) return null
  if (!start.isCertain('day')) {
    if (!start.isCertain('weekday')) return null
    if (/next|last|past/i.test(text)) return fixed(dayOf(year, month, date))
    const ahead = today + (((start.get('weekday') ?? 0) - now.weekday + 7) % 7)
    return { form: /this/i.test(text) ? 'date' : 'weekday', ahead, behind: ahead === today ? today : ahead - 7 }
  }
  // In "March 16, 1200 Oak Street" the figure is no year.
  const datedYear = start.isCertain('year') && year > 1900 && year < now.year + 10
  if (datedYear || (start.isCertain('year') && !new RegExp(MONTH, 'i').test(text))) {
    return datedYear ? fixed(dayOf(year, month, date)) : null
  }
  return nearestDays(
    [-1, 0, 1].map((step: number) => dayOf(now.year + step, month, date)),
    today,
    RECENT_DAYS,
  )
}

/** Days in a short text whose times of day were blanked out. */
export function findDays(text: string, today: number, country: string, asked: boolean): (Span & { day: SaidDay })[] {
  if (!MAY_HOLD_ONE.test(text)) return []
  const { year, month, date } = calendarOf(today)
  // Chrono counts days on the server's clock. From noon of the reader's date, no zone or clock change can shift them.
  const results = READER.parse(text, new Date(year, month - 1, date, 12))

  return withoutOverlaps(
    results.flatMap((result: ParsedResult) => {
      const day = saidDay(result, today, country)
      const [from, to] = PADDING.exec(result.text)?.indices?.groups?.phrase ?? [0, 0]
      const [start, end] = [result.index + from, result.index + to]
      const before = textBefore(text, start)
      if (!day || day.ahead > LAST_DAY) return []
      if (day.form !== 'stretch' && !isMeantAsDay(text.slice(start, end), before, textAfter(text, end), asked))
        return []

      const weeks = WEEKS_FROM.exec(before)
      const weekOn = day.form === 'weekday' ? WEEK_ON.exec(textAfter(text, end)) : null
      if (!weeks && !weekOn) return [{ start, end, day }]
      const later = day.ahead + 7 * (smallNumber(weeks?.groups?.count ?? '') || 1)
      return [
        {
          start: start - (weeks?.[0].length ?? 0),
          end: end + (weekOn?.[0].length ?? 0),
          day: { form: 'date' as const, ahead: later, behind: later },
        },
      ]
    }),
  )
}
