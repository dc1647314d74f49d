/** How far down the current row one of its matches is. */
export function matchDepth(scroller: HTMLElement, index: number, estimate: number): number {
  const row = scroller.querySelector('[aria-current]')
  const match = row?.querySelectorAll('[data-testid="match"]')[index]
  return row && match ? match.getBoundingClientRect().top - row.getBoundingClientRect().top : estimate
}
