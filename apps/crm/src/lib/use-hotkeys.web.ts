import { useEffect, useEffectEvent } from 'react'
import type { Hotkeys } from './use-hotkeys'

/** Single-key shortcuts. They rest while a dialog is open or someone is typing, where Esc leaves the field. */
export function useHotkeys(hotkeys: Hotkeys, enabled: boolean = true): void {
  const onKey = useEffectEvent((event: KeyboardEvent): void => {
    // Dialogs close as Esc comes up, so one that opened as it went down would close again at once.
    if ((event.key === 'Escape') !== (event.type === 'keyup')) return
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return
    if (document.querySelector('[aria-modal]')) return

    const { target } = event
    if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) {
      if (event.key === 'Escape') target.blur()
      return
    }
    const action = hotkeys[event.key]
    if (!action) return
    event.preventDefault()
    action()
  })

  useEffect(() => {
    if (!enabled) return
    const stop = new AbortController()
    for (const type of ['keydown', 'keyup'] as const) {
      window.addEventListener(type, (event: KeyboardEvent) => onKey(event), { capture: true, signal: stop.signal })
    }
    return () => stop.abort()
  }, [enabled])
}
