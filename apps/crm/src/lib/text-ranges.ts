import { fold } from '@leadcrm/contract/text'

/** In UTF-16 units; `end` is the first one after it. */
export interface TextRange {
  start: number
  end: number
}

/** Cuts `whole` into consecutive parts at the edges of ordered ranges. Where two overlap, the earlier keeps the text. */
export function cutText<Range extends TextRange>(whole: TextRange, ranges: Range[]): (TextRange & { range?: Range })[] {
  const parts: (TextRange & { range?: Range })[] = []
  let at = whole.start
  for (const range of ranges) {
    const [start, end] = [Math.max(range.start, at), Math.min(range.end, whole.end)]
    if (start >= end) continue
    if (start > at) parts.push({ start: at, end: start })
    parts.push({ start, end, range })
    at = end
  }
  if (at < whole.end) parts.push({ start: at, end: whole.end })
  return parts
}

/**
 * Each place of `wanted` in `text`, ignoring case and accents. Folding changes lengths, so offsets are traced back,
 * and two places can share a letter: "s" is twice in "ß".
 */
export function findRanges(text: string, wanted: string): TextRange[] {
  const needle = fold(wanted)
  if (!needle || !fold(text).includes(needle)) return []

  let folded = ''
  const sources: TextRange[] = []
  for (const { 0: letter, index } of text.matchAll(/[^][\u0300-\u036f]*/gu)) {
    folded += fold(letter)
    while (sources.length < folded.length) sources.push({ start: index, end: index + letter.length })
  }
  const ranges: TextRange[] = []
  for (let at = folded.indexOf(needle); at >= 0; at = folded.indexOf(needle, at + needle.length)) {
    ranges.push({ start: sources[at]!.start, end: sources[at + needle.length - 1]!.end })
  }
  return ranges
}
