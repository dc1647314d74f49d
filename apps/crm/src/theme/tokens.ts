const light = {
  content: '#ffffff',
  bar: '#f5f5f5',
  /** A quiet card or an idle chip, on the content. */
  panel: '#f5f5f5',
  fill: '#ebebeb',
  /** Sheets and dialogs. */
  raised: '#ffffff',
  hairline: 'rgba(0, 0, 0, 0.08)',
  /** The edge of an input. */
  edge: 'rgba(0, 0, 0, 0.16)',
  hover: 'rgba(0, 0, 0, 0.04)',
  scrim: 'rgba(0, 0, 0, 0.36)',
  text: '#262626',
  secondary: '#666666',
  /** Text on the main button. */
  inverse: '#ffffff',
  accent: '#1d4ed8',
  warning: '#92400e',
  violet: '#6d28d9',
  success: '#047857',
  danger: '#b91c1c',
  /** Behind a search match, and behind the match that the reader is at. */
  mark: '#fde68a',
  currentMark: '#fbbf24',
  onCurrentMark: '#262626',
}

export type Colors = typeof light

const dark: Colors = {
  content: '#141414',
  bar: '#0e0e0e',
  panel: '#1e1e1e',
  fill: '#262626',
  raised: '#1a1a1a',
  hairline: 'rgba(255, 255, 255, 0.08)',
  edge: 'rgba(255, 255, 255, 0.18)',
  hover: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.64)',
  text: '#f5f5f5',
  secondary: '#a3a3a3',
  inverse: '#141414',
  accent: '#60a5fa',
  warning: '#fbbf24',
  violet: '#a78bfa',
  success: '#34d399',
  danger: '#f87171',
  mark: '#5f4510',
  currentMark: '#fbbf24',
  onCurrentMark: '#141414',
}

export const palettes = { light, dark }

/** The colours that text and icons may take. */
export type Tone = 'text' | 'secondary' | 'inverse' | 'accent' | 'warning' | 'violet' | 'success' | 'danger'

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const
export const radius = { tag: 6, control: 8, card: 12, sheet: 16, full: 999 } as const
export const size = { target: 44, sidebar: 220, list: 360, info: 288, reading: 672 } as const
export const breakpoints = { wide: 900, roomy: 1400 } as const
export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.16)'
