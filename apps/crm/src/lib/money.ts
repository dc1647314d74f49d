// Amounts are stored in hundredths of the account's currency. `locale` is the device's unless a test names one.

/** "$8,500", or "$8,500.50" when there are cents. */
export function formatMoney(cents: number, currency: string, locale?: string): string {
  const digits = cents % 100 === 0 ? 0 : 2
  const options = { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits } as const
  return (cents / 100).toLocaleString(locale, options)
}

export function currencySign(currency: string, locale?: string): string {
  return formatMoney(0, currency, locale).replace(/[\p{Nd}\s]/gu, '')
}

function decimalMark(locale?: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.'
}

/** The text that a form starts with. */
export function moneyAsTyped(cents: number | null, locale?: string): string {
  if (cents === null) return ''
  return cents % 100 === 0 ? String(cents / 100) : (cents / 100).toFixed(2).replace('.', decimalMark(locale))
}

// Sign, plain or grouped units (Indian pairs too), decimals, and "k" for thousands.
const AMOUNT = /^(-?)(\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\3)*\d{3})(?:([.,])(\d{0,2}))?(k?)$/

/** Reads "8500", "$8,500.50", "8.500,50 €" or "8.5k" as hundredths. Null if blank, NaN if it is no amount. */
export function readMoney(typed: string, currency: string, locale?: string): number | null {
  if (!typed.trim()) return null
  const bare = typed
    .toLowerCase()
    .replace(currency.toLowerCase(), '')
    .replace(currencySign(currency, locale).toLowerCase(), '')
    .replace(/[\s'’$€£¥₹]/g, '')
  const match = /\d/.test(bare) && AMOUNT.exec(bare)
  if (!match) return NaN

  const [, minus, units = '', group, point, decimals = '', thousands] = match
  // Where "." is the decimal mark, "8.500" may be a slip for 8.50 as well as 8,500: ask rather than guess.
  if (group && group === (point ?? decimalMark(locale))) return NaN
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0')) * (thousands ? 1000 : 1)
  return minus && cents > 0 ? -cents : cents
}
