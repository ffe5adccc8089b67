import { dinero, toDecimal } from 'dinero.js'
import { decimalsOf } from './currencies'

const formats = new Map<string, Intl.NumberFormat>()

// `digits` is always explicit: Intl's defaults differ from ISO's for some currencies, and would round.
function currencyFormat(
  currency: string,
  locale: string,
  digits = decimalsOf(currency),
): Intl.NumberFormat {
  const key = `${locale} ${currency} ${digits}`
  let format = formats.get(key)
  if (!format) {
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

/** Like `amountText`, but a whole amount has no decimals: `$40`, `$24.50`. */
export function formatShortAmount(cents: number, currency: string, locale: string): string {
  const amount = Number(decimalText(cents, currency))
  const digits = Number.isInteger(amount) ? 0 : decimalsOf(currency)
  return currencyFormat(currency, locale, digits).format(amount)
}

/** A change to a balance, such as `+$2.00`. Hermes on iOS has no `signDisplay`. */
export function changeText(cents: number, currency: string, locale: string): string {
  return (cents > 0 ? '+' : '') + amountText(cents, currency, locale)
}
