import { createStore } from 'idb-keyval'
import type { Unsubscribe } from './listeners'

export const HAS_TABS: boolean = true

const lock = createStore('leadcrm-lock', 'lock')

/**
 * `navigator.locks` is missing on plain-http origins. A write transaction also excludes every other tab and ends
 * with its tab; it stays open for as long as it has a request outstanding.
 */
export function exclusively<Result>(job: () => Promise<Result>): Promise<Result> {
  return lock(
    'readwrite',
    (store) =>
      new Promise<Result>((resolve, reject) => {
        let running = true
        function hold(): void {
          if (running) store.count().onsuccess = hold
        }
        const turn = store.count()
        turn.onerror = () => reject(turn.error)
        turn.onsuccess = () => {
          hold()
          void job()
            .then(resolve, reject)
            .finally(() => (running = false))
        }
      }),
  )
}

export function reloadWhenChangedElsewhere(storageKey: string): Unsubscribe {
  function onStorage({ key }: StorageEvent): void {
    if (key === storageKey) window.location.reload()
  }
  window.addEventListener('storage', onStorage)
  return () => window.removeEventListener('storage', onStorage)
}

export function onChangedElsewhere(listener: (storageKey: string) => void): void {
  window.addEventListener('storage', ({ key }) => key !== null && listener(key))
}

export function showCountInTitle(count: string | null): Unsubscribe {
  function apply(prefix: string): void {
    const title = prefix + document.title.replace(/^\(\d+\+?\) /, '')
    if (document.title !== title) document.title = title
  }
  const prefix = count ? `(${count}) ` : ''
  // Screens set their own titles as the user moves about.
  const observer = new MutationObserver(() => apply(prefix))
  observer.observe(document.head, { childList: true, subtree: true, characterData: true })
  apply(prefix)
  return () => {
    observer.disconnect()
    apply('')
  }
}
