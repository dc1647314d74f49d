import type { Unsubscribe } from './listeners'

const CONTROL = 'a, button, input, textarea, [role]'

/** Screens and sheets appear at once here, so a double click's second half would hit whatever the first one brought. */
export function ignoreStrayDoubleClicks(): Unsubscribe {
  let first: Element | null = null
  function onMouse(event: MouseEvent): void {
    const control = event.target instanceof Element ? event.target.closest(CONTROL) : null
    if (event.type === 'mousedown' && event.detail === 1) first = control
    if (event.detail !== 2 || control === first) return
    event.preventDefault()
    event.stopPropagation()
  }
  const listening = new AbortController()
  for (const type of ['mousedown', 'mouseup', 'click'] as const) {
    window.addEventListener(type, onMouse, { capture: true, signal: listening.signal })
  }
  return () => listening.abort()
}
