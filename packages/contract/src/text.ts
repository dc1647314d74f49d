/** Length as people count it: an emoji is one, not two. */
export function codePointLength(text: string): number {
  let length = 0
  for (const _ of text) length++
  return length
}

/** Replaces U+0000 and lone surrogates, which a database cannot hold. */
export function storable(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD')
}

/** Cuts to `max` code points, ending in an ellipsis when anything was cut. */
export function shorten(text: string, max: number): string {
  if (text.length <= max) return text
  const points = Array.from(text.slice(0, 2 * max + 1))
  return points.length <= max ? text : `${points.slice(0, max - 1).join('')}…`
}

// Letters that Unicode does not decompose, and the quotes that phone keyboards substitute.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
}
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g')

/** The form in which every search compares text: no case and no accents. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter: string) => PLAIN_FORMS[letter] ?? letter)
}

/** How often a folded, non-empty `needle` is in the text, without overlaps. */
export function countFolded(text: string, needle: string): number {
  return fold(text).split(needle).length - 1
}
