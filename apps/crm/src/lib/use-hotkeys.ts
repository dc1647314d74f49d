/** Keyed by `KeyboardEvent.key`. */
export type Hotkeys = Record<string, (() => void) | undefined>

/** Single-key shortcuts exist on the web alone. */
export function useHotkeys(_hotkeys: Hotkeys, _enabled: boolean = true): void {}
