import type { Unsubscribe } from './listeners'

/** A window behind another one still reports itself visible, so focus counts too. */
export function hasAttention(): boolean {
  return document.visibilityState === 'visible' && document.hasFocus()
}

export function onAttentionChange(listener: (attended: boolean) => void): Unsubscribe {
  const listening = new AbortController()
  for (const name of ['focus', 'blur', 'visibilitychange']) {
    window.addEventListener(name, () => listener(hasAttention()), { signal: listening.signal })
  }
  return () => listening.abort()
}
