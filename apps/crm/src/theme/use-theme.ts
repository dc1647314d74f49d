import { useSyncExternalStore } from 'react'
import { Dimensions, StyleSheet, useColorScheme } from 'react-native'
import { breakpoints, type Colors, palettes } from './tokens'
import { typeScales } from './typography'

const PHONE_SHORT_SIDE = 500

function onResize(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify)
  return () => subscription.remove()
}

/** A large phone on its side is over 900 points wide, and still has no room for three panes. */
function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen')
  return Math.min(width, height) < PHONE_SHORT_SIDE
}

function useWidthFrom(width: number): boolean {
  return useSyncExternalStore(onResize, () => Dimensions.get('window').width >= width && !isPhone())
}

/** From 900 px: the sidebar, with list and detail side by side. */
export function useWide(): boolean {
  return useWidthFrom(breakpoints.wide)
}

/** From 1400 px: room for a column beside the detail. */
export function useRoomy(): boolean {
  return useWidthFrom(breakpoints.roomy)
}

export function useColors(): Colors {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light']
}

export function useTypeScale(): typeof typeScales.phone {
  return typeScales[useWide() ? 'wide' : 'phone']
}

/** `const useStyles = themedStyles((colors, wide) => ({ ... }))`. Each sheet is built once for a palette and layout. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors, wide: boolean) => Sheet,
): () => Sheet {
  const sheetsFor = (colors: Colors): Record<'phone' | 'wide', Sheet> => ({
    phone: StyleSheet.create(build(colors, false)),
    wide: StyleSheet.create(build(colors, true)),
  })
  const light = sheetsFor(palettes.light)
  const dark = sheetsFor(palettes.dark)

  return function useStyles(): Sheet {
    const sheets = useColors() === palettes.dark ? dark : light
    return sheets[useWide() ? 'wide' : 'phone']
  }
}
