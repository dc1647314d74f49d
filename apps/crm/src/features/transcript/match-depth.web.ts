/** How far down the current row its first match is. */
export function matchDepth(scroller: HTMLElement, estimate: number): number {
  const row = scroller.querySelector('[aria-current]')
  const match = row?.querySelector('[data-testid="match"]')
  return row && match ? match.getBoundingClientRect().top - row.getBoundingClientRect().top : estimate
}
