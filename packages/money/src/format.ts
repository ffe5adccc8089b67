import { dinero, toDecimal } from 'dinero.js'
import { decimalsOf } from './currencies'

const formats = new Map<string, Intl.NumberFormat>()

function currencyFormat(currency: string, locale: string): Intl.NumberFormat {
  const key = `${locale} ${currency}`
  let format = formats.get(key)
  if (!format) {
    // Intl's own digit counts differ from ISO's for some currencies, and would round.
    const digits = decimalsOf(currency)
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    })
    formats.set(key, format)
  }
  return format
}

/** An amount for machines, such as `-1.50`: links, spreadsheets and a field's first text. */
export function decimalText(cents: number, currency: string): string {
  const exponent = decimalsOf(currency)
  if (exponent === 0) return String(cents)
  return toDecimal(dinero({ amount: cents, currency: { code: currency, base: 10, exponent } }))
}

/** An amount for people, such as `$1,234.50`. */
export function amountText(cents: number, currency: string, locale: string): string {
  return currencyFormat(currency, locale).format(Number(decimalText(cents, currency)))
}

/** A change to a balance, such as `+$2.00`. Hermes on iOS has no `signDisplay`. */
export function changeText(cents: number, currency: string, locale: string): string {
  return (cents > 0 ? '+' : '') + amountText(cents, currency, locale)
}
