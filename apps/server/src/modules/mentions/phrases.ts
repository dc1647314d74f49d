import type { Component, Parser } from 'chrono-node/en'
import { textAfter, textBefore } from './spans'

/** Short forms and misspellings that chrono lacks, from Sunday on. */
export const ODD_WEEKDAYS = [
  'sundy|sundya',
  'mondy|munday|mondya|monady',
  'tues|tuseday|teusday|tusday|tuesdy|tueday|tuesdya',
  'weds|wedn|we(?!dnesday)[dn]{1,3}e?[ns]{0,2}e?d?day|wednesdy|wednesay',
  'thrusday|thurday|thusday|thursdy|thursay|thurdsay|thirsday|thrs',
  'firday|fridy|friady|fridya',
  'saterday|satuday|saturdy|satruday|saturdya',
]
export const WEEKDAY = `(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|${ODD_WEEKDAYS.join('|')})`
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)'
export const TOMORROW = '(?:(?:to|2)mm?[oa]?rr?ow?|tomorr?w|tomorrw?o|tmrow|tmrr?w?|tmw|tmo|tomo|(?:to|2)moz|2mrw)'

const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
export const SMALL_NUMBER = `(?:\\d{1,2}|${NUMBERS.join('|')})`

export function smallNumber(text: string): number {
  return NUMBERS.indexOf(text.toLowerCase()) + 1 || Number(text)
}

/** Words that can follow an hour or an ordinal. Anything else is what it counts: "3 windows", "the 2nd floor". */
export const NOT_A_NOUN = new RegExp(
  `^(?:\\s*(?:$|[!?;)@\\n\\uFFFC]|[.,](?!\\d)|[-–—] (?!\\d)|\\p{Extended_Pictographic})|\\s+(?:on (?:the|that|this|next|a|my|either|\\d\\S*|${WEEKDAY}|${MONTH})|on(?= \\uFFFC)|at|in the|or|and|if|is|isn't|it is|it's|works?|suits?|would|will|won't|does|doesn't|` +
    `should|could|can|might|sounds?|seems?|please|pls|plz|onwards?|tho|lol|thx|ty|ish|then|instead|rather|not|sharp|so|but|though|too|ok(?:ay)?|fine|thanks?|when|because|as|for|to (?!\\d)|with|i|we|you|` +
    `around|after|before|between|from|works|today|tonight|this|next|that|the|morning|afternoon|evening|maybe|actually|${TOMORROW}|${WEEKDAY}|${MONTH} \\d+\\w*)\\b)`,
  'iu',
)

export interface PhraseMatch {
  groups: Record<string, string | undefined>
  before: string
  after: string
  /** The day from which the text is read, at noon on the server's clock. */
  reference: Date
}

export interface Reading {
  known: Partial<Record<Component, number>>
  tags?: string[]
}

/** A chrono parser for whole words, whose rule sees the text on both sides of the match. */
export function phraseParser(pattern: RegExp, read: (match: PhraseMatch) => Reading | null): Parser {
  const whole = new RegExp(`\\b(?:${pattern.source})(?!\\w)`, 'i')
  return {
    pattern: () => whole,
    extract(context, match) {
      const start = match.index ?? 0
      const before = textBefore(context.text, start)
      // After a refusal chrono resumes one character on, which may be inside a word.
      if (/\w$/.test(before.slice(-1))) return null
      const after = textAfter(context.text, start + match[0].length)
      const reading = read({ groups: match.groups ?? {}, before, after, reference: context.reference.instant })
      return reading && context.createParsingComponents(reading.known).addTags(reading.tags ?? [])
    },
  }
}

/** Undoes what phone keyboards and word processors substitute, keeping every offset. */
export function plainPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[\t\u00a0\u202f]/g, ' ')
    .replace(/[\u2010-\u2012]/g, '-')
}
