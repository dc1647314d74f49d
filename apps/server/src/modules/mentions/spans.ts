import type { Pause } from '../../core/pause'

export interface Span {
  start: number
  end: number
}

const PIECE_LENGTH = 300
/** Longer than any phrase, and than the context that any rule reads beside one. */
const MARGIN = 100

/** Runs a finder on short overlapping pieces, because the libraries take quadratic time on some long texts. */
export async function findInPieces<Found extends Span>(
  text: string,
  pause: Pause,
  find: (piece: string) => Found[],
): Promise<Found[]> {
  const all: Found[] = []
  for (let from = 0; from < text.length; from += PIECE_LENGTH) {
    const offset = Math.max(0, from - MARGIN)
    for (const found of find(text.slice(offset, from + PIECE_LENGTH + MARGIN))) {
      const start = found.start + offset
      const belongsHere = start >= Math.max(from, all.at(-1)?.end ?? 0) && start < from + PIECE_LENGTH
      if (belongsHere) all.push({ ...found, start, end: found.end + offset })
    }
    await pause()
  }
  return all
}

export function byStart(a: Span, b: Span): number {
  return a.start - b.start
}

/** In text order. Of two that overlap, the longer stays. */
export function withoutOverlaps<Found extends Span>(spans: Found[]): Found[] {
  const kept: Found[] = []
  for (const span of spans.toSorted(byStart)) {
    const last = kept.at(-1)
    if (!last || span.start >= last.end) kept.push(span)
    else if (span.end - span.start > last.end - last.start) kept[kept.length - 1] = span
  }
  return kept
}

/** Hides what one finder took from the next, keeping every offset. The spans are in order and apart. */
export function blankOut(text: string, spans: Span[]): string {
  let result = ''
  for (const { start, end } of spans) result += text.slice(result.length, start) + '\uFFFC'.repeat(end - start)
  return result + text.slice(result.length)
}

export function textBefore(text: string, start: number): string {
  return text.slice(Math.max(0, start - MARGIN), start)
}

export function textAfter(text: string, end: number): string {
  return text.slice(end, end + MARGIN)
}

/** A case-blind pattern written over several lines. Line breaks and their indentation are dropped; spaces count. */
export function words(source: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(source, ...parts).replace(/\n\s*/g, ''), 'i')
}
