/** How far down the current row one of its matches is. A phone cannot measure part of a text, so the estimate stands. */
export function matchDepth(_scroller: unknown, _index: number, estimate: number): number {
  return estimate
}
