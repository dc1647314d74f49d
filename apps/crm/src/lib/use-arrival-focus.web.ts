import { type RefObject, useEffect } from 'react'
import type { View } from 'react-native'

function focusQuietly(element: HTMLElement): void {
  element.tabIndex = -1
  element.style.outline = 'none'
  element.focus({ preventScroll: true })
}

/** Moves the focus from the link that opened a pane to its start. Otherwise Tab would walk the rest of a long list first. */
export function useArrivalFocus(start: RefObject<View | null>): void {
  useEffect(() => {
    if (document.activeElement instanceof HTMLAnchorElement) focusQuietly(start.current as unknown as HTMLElement)
  }, [start])
}
