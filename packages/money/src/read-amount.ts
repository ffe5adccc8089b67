import { decimalsOf } from './currencies'
import { amountText } from './format'

export type AmountReading =
  | { cents: number; problem?: undefined }
  | { cents?: undefined; problem: 'empty' | 'notAnAmount' | 'tooPrecise' | 'tooLarge' }
  | { cents?: undefined; problem: 'ambiguous'; asWhole: string; asDecimal: string }

// The zero of each script that a device's locale may print and type digits in.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040]
const GROUPED = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/

function toAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u1040-\u1049]/g, (digit) => {
      const code = digit.charCodeAt(0)
      return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)))
    })
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u2212\u2013]/g, '-')
    .toUpperCase()
}

/** Drops the currency's sign or code from either end. Any other letter stays, and is refused. */
function withoutCurrency(text: string, currency: string, locale: string): string {
  const localSign = toAscii(amountText(0, currency, locale))
    .replace(/0([.,]0+)?/, '')
    .trim()
  const signs = [currency, localSign].map((sign) => sign.replace(/[$.()/]/g, '\\$&')).join('|')
  const sign = `(?:${signs}|[A-Z]{0,2}[$£¥\u20a0-\u20bf])`
  return text.replace(new RegExp(`^([+-]?) *${sign} *| *${sign}$`, 'g'), '$1')
}

/** The last mark is the decimal one, unless it repeats and so separates thousands. */
function splitAtDecimalMark(digits: string): [whole: string, fraction: string] {
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? []
  return mark && !whole.includes(mark) ? [whole, fraction] : [digits, '']
}

/** Turns an amount as someone typed it into minor units. It never rounds and never guesses. */
export function readAmount(typed: string, currency: string, locale = 'en-US'): AmountReading {
  const text = toAscii(typed).trim()
  if (text === '') return { problem: 'empty' }
  const [, sign, digits = ''] =
    /^([+-]?) *([\d., ']+)$/.exec(withoutCurrency(text, currency, locale)) ?? []
  if (!/\d/.test(digits)) return { problem: 'notAnAmount' }

  const decimals = decimalsOf(currency)
  let [whole, fraction] = splitAtDecimalMark(digits)
  if (fraction && GROUPED.test(digits)) {
    // One mark before three digits may separate thousands or decimals.
    const mark = digits.charAt(whole.length)
    const isLocalDecimalMark = toAscii(amountText(0, currency, locale)).includes(`0${mark}0`)
    if (decimals === 0) [whole, fraction] = [digits, '']
    else if (decimals < 3 || !(mark === '.' || isLocalDecimalMark)) {
      const asDecimal = `${whole}.${fraction.slice(0, decimals)}`
      return { problem: 'ambiguous', asWhole: whole + fraction, asDecimal }
    }
  }
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return { problem: 'notAnAmount' }
  if (/[1-9]/.test(fraction.slice(decimals))) return { problem: 'tooPrecise' }

  const cents = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'))
  if (!Number.isSafeInteger(cents)) return { problem: 'tooLarge' }
  return { cents: sign === '-' && cents > 0 ? -cents : cents }
}
