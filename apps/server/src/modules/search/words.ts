import type { SearchHit } from '@leadcrm/contract/search'
import { fold } from '@leadcrm/contract/text'

type Range = SearchHit['matches'][number]

// Scripts written without spaces are indexed character by character, as are signs and emoji.
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}'
const LETTER = `(?:[a-z0-9]|(?![\\0-\\x7f${UNSPACED}])[\\p{L}\\p{N}\\p{M}])`
const TOKEN = new RegExp(`(${LETTER}{1,40})${LETTER}*|\\S`, 'gu')
const STARTS_IN_A_LETTER = new RegExp(`^${LETTER}`, 'u')
const ENDS_IN_A_LETTER = new RegExp(`${LETTER}$`, 'u')

/** What the index knows a folded text by. A sign becomes its number, so no database reads it as syntax. */
function tokensOf(folded: string): string[] {
  return Array.from(folded.matchAll(TOKEN), ([sign, word]) => (word ? `w${word}` : `s${sign.codePointAt(0)}`))
}

export function indexedWords(text: string): string[] {
  return [...new Set(tokensOf(fold(text)))]
}

export interface Wanted {
  /** What was typed between spaces, folded. Each must be in the text as it stands. */
  terms: string[]
  words: string[]
  prefix: boolean
}

export function readQuery(typed: string): Wanted {
  const terms = fold(typed)
    .split(/\s+/)
    .map((term: string) => term.replace(/(?<=[^.,;:!?])[.,;:!?]+$/, ''))
    .filter(Boolean)
  const words = terms.flatMap(tokensOf)
  return { terms, words, prefix: words.at(-1)?.startsWith('w') ?? false }
}

function placeOf(folded: string, term: string, open: boolean): Range | null {
  const [boundStart, boundEnd] = [STARTS_IN_A_LETTER.test(term), !open && ENDS_IN_A_LETTER.test(term)]
  for (let start = folded.indexOf(term); start >= 0; start = folded.indexOf(term, start + 1)) {
    const end = start + term.length
    if (boundStart && ENDS_IN_A_LETTER.test(folded.slice(Math.max(0, start - 2), start))) continue
    if (!(boundEnd && STARTS_IN_A_LETTER.test(folded.slice(end, end + 2)))) return { start, end }
  }
  return null
}

/** Folding changes lengths ("ß" becomes "ss"), so places in the folded text are walked back to the original. */
function unfolded(text: string, ranges: Range[]): Range[] {
  if (!/[\u0080-\uffff]/.test(text)) return ranges
  const origins: number[] = []
  const lengths = new Map<string, number>()
  let offset = 0
  for (const character of text) {
    if (!lengths.has(character)) lengths.set(character, fold(character).length)
    for (let count = lengths.get(character) ?? 0; count > 0; count--) origins.push(offset)
    offset += character.length
  }
  return ranges.map(({ start, end }: Range) => {
    let next = end
    while (next < origins.length && origins[next] === origins[end - 1]) next++
    return { start: origins[start] ?? 0, end: origins[next] ?? text.length }
  })
}

const LEAD_IN = 40
const SNIPPET_LENGTH = 160

/** The text around the first match, or null unless it holds every term. */
export function snippetOf(text: string, { terms }: Wanted): Pick<SearchHit, 'snippet' | 'matches'> | null {
  const folded = fold(text)
  const places = terms.map((term: string, index: number) => placeOf(folded, term, index === terms.length - 1))
  if (!places.every((place) => place !== null)) return null
  const ranges = unfolded(text, places).sort((a: Range, b: Range) => a.start - b.start)
  const first = ranges[0] ?? { start: 0, end: 0 }

  const from = text.length <= SNIPPET_LENGTH ? 0 : cutPoint(text, first.start - LEAD_IN, first.start)
  const to = cutPoint(text, Math.max(from + SNIPPET_LENGTH, first.end), first.end)
  const [opening, closing] = [from > 0 ? '…' : '', to < text.length ? '…' : '']
  const shift = opening.length - from
  const matches: Range[] = []
  for (const { start, end } of ranges) {
    if (end <= to && start + shift >= (matches.at(-1)?.end ?? 0))
      matches.push({ start: start + shift, end: end + shift })
  }
  return { snippet: opening + text.slice(from, to).replace(/\s/g, ' ') + closing, matches }
}

/** The word break nearest `wanted` on the way to `limit`; failing that, a place that splits no character. */
function cutPoint(text: string, wanted: number, limit: number): number {
  if (wanted <= 0 || wanted >= text.length) return Math.max(0, Math.min(wanted, text.length))
  const space = wanted < limit ? text.indexOf(' ', wanted) + 1 : text.lastIndexOf(' ', wanted)
  if (space >= Math.min(wanted, limit) && space <= Math.max(wanted, limit)) return space
  return /[\udc00-\udfff]/.test(text.charAt(wanted)) ? wanted + 1 : wanted
}
