import { digitsOf, readPhone } from '@leadcrm/contract/contact'
import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js'
import { PHONE_WORDS, REFERENCE_WORDS, type Question } from './question'
import { blankOut, byStart, textAfter, textBefore, words, type Span } from './spans'

export interface Phone extends Span {
  kind: 'phone'
  value: string
  formatted: string
}

const SEVEN_DIGITS = /\d(?:[\s.()\-\u2010-\u2015/]{0,3}\d){6}/
const NORTH_AMERICAN = /(?<![\w+]|\d[.-])(?:\+?1[ .-]?)?(?:\(\d{3}\) ?|\d{3}[ .-]?)\d{3}[ .-]?\d{4}(?!\w|[.-]\d)/g
const LOCAL = /(?<![\w+]|\d[ .-])[2-9]\d\d[.-]\d{4}(?!\w|[.-]\d)/g
const ANY_DIGITS = /(?<![\w+]|\d[ .-])\+?\d(?:[ .-]?\d){6,14}(?!\w|[ .:-]\d)/g
const EXTENSION = /^,? ?(?:ext(?:ension)?\.?|x) ?(\d{1,6})\b/i
// The library reads "…0142, 3" and "…0142 #4" as extensions too, but in a chat those are an hour and a flat.
const LIBRARY_EXTENSION = /\s*[,;#~a-z].*$/is
const DATE = /^(?:\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-]\d{2,4})(?!\d|[./-]\d)|^\d{5}-\d{4}$/
const UNIT = words`^ ?(?:%|(?:sq|square|ft|feet|lbs?|kg|miles|btu|dollars|usd|euros?|pounds|gallons|units)\b)`
const LABEL = new RegExp(`(?<phone>${PHONE_WORDS.source})|${REFERENCE_WORDS.source}`, 'gi')
/** What may stand between a label and its number: "policy number is ABC 123456789". */
const LABEL_REACH = /^\W*(?:(?:number|no|num|is|was|it's|me|us|on|at|to|back|[a-z]{1,3})\b\W*){0,4}$/i

/** Phones in a short text. Any number of a possible length counts, since visitors' typos are still worth showing. */
export function findPhones(text: string, country: string, question: Question | null): Phone[] {
  if (!SEVEN_DIGITS.test(text)) return []
  const region = isSupportedCountry(country) ? country : undefined
  const candidates: Span[] = []
  let rest = text
  function take(spans: Span[]): void {
    candidates.push(...spans)
    rest = blankOut(rest, spans)
  }

  const northAmerican = region !== undefined && getCountryCallingCode(region) === '1'
  take(librarySpans(text, region, northAmerican))
  // The library misses a number with other figures right beside it, and one with no area code.
  if (northAmerican) take(spansOf(rest, NORTH_AMERICAN))
  if (northAmerican) take(spansOf(rest, LOCAL))
  const wellFormed = new Set(candidates)
  take(spansOf(rest, ANY_DIGITS))

  return candidates.sort(byStart).flatMap((span: Span): Phone[] => {
    const typed = text.slice(span.start, span.end)
    const [before, after] = [textBefore(text, span.start), textAfter(text, span.end)]
    if (DATE.test(typed) || /[$£€] ?$|[a-z]-$/i.test(before) || UNIT.test(after)) return []
    const label = labelOf(before) ?? (/[+(]|\d-\d{3}-\d/.test(typed) ? null : question)
    if (label === 'reference') return []
    if (label !== 'phone' && (!wellFormed.has(span) || /^\d{2,4}0-\d{2}00$/.test(typed))) return []

    const extension = EXTENSION.exec(after)
    const [number, suffix] = [diallable(typed, region, northAmerican), extension ? ` x${extension[1]}` : '']
    const end = span.end + (extension?.[0].length ?? 0)
    return [
      {
        kind: 'phone',
        start: span.start,
        end,
        value: number + suffix,
        formatted: readable(number, typed, region) + suffix,
      },
    ]
  })
}

function librarySpans(text: string, region: CountryCode | undefined, northAmerican: boolean): Span[] {
  return findPhoneNumbersInText(text, { defaultCountry: region, extended: true }).flatMap(
    ({ startsAt, endsAt, number }) => {
      const typed = text.slice(startsAt, endsAt).replace(LIBRARY_EXTENSION, '')
      const digits = digitsOf(typed).length
      // Some countries allow nearly any length, so there a short number needs a trunk prefix or a known range.
      const convincing = digits >= 10 || (!northAmerican && digits >= 8 && (/^\W*0/.test(typed) || number.isValid()))
      const international = typed.includes('+') && digits >= 7
      const insideWord = /[a-z\d]$/i.test(text.slice(Math.max(0, startsAt - 1), startsAt)) && /^\d/.test(typed)
      return (convincing || international) && !insideWord ? [{ start: startsAt, end: startsAt + typed.length }] : []
    },
  )
}

function spansOf(text: string, pattern: RegExp): Span[] {
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }))
}

function labelOf(before: string): 'phone' | 'reference' | null {
  const label = Array.from(before.matchAll(LABEL)).at(-1)
  if (!label || !LABEL_REACH.test(before.slice(label.index + label[0].length))) return null
  return label.groups?.phone ? 'phone' : 'reference'
}

/** E.164 where the country is certain. Otherwise the digits as typed: a guessed prefix would ring a stranger. */
function diallable(typed: string, region: CountryCode | undefined, northAmerican: boolean): string {
  const parsed = parsePhoneNumberFromString(typed, region)
  const national = northAmerican && parsed?.countryCallingCode === '1' && /^[2-9]\d{9}$/.test(parsed.nationalNumber)
  if (parsed && (national || (parsed.isValid() && digitsOf(typed).length > 7))) return parsed.number
  return readPhone(typed)?.number ?? digitsOf(typed)
}

/** As people write it: with its country code only if it is foreign, or was typed with one. */
function readable(number: string, typed: string, region: CountryCode | undefined): string {
  const parsed = parsePhoneNumberFromString(number)
  if (!parsed) return readPhone(typed) ? typed : number
  const local = region !== undefined && parsed.countryCallingCode === getCountryCallingCode(region)
  return local && !typed.includes('+') ? parsed.formatNational() : parsed.formatInternational()
}
