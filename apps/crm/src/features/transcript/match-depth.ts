/** How far down the current row its first match is. A phone cannot measure part of a text, so the estimate stands. */
export function matchDepth(_scroller: unknown, estimate: number): number {
  return estimate
}
