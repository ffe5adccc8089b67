import { amountText, decimalsOf, decimalText } from '@tidyjar/money'
import { LOCALE } from '../../i18n'

const MAX_WHOLE_DIGITS = 10

/** How a locale writes a currency. */
export interface Notation {
  signBefore: string
  signAfter: string
  mark: string
  decimals: number
}

export function notationOf(currency: string, locale = LOCALE): Notation {
  // Read off a formatted zero, since Hermes on iOS has no `formatToParts`.
  const [, before = '', mark = '', after = ''] =
    /^(\P{Nd}*)\p{Nd}(?:(\P{Nd})\p{Nd}+)?(.*)$/u.exec(amountText(0, currency, locale)) ?? []
  return { signBefore: before, signAfter: after.trim(), mark, decimals: decimalsOf(currency) }
}

/** An amount as the keypad would type it. */
export function typedAmount(cents: number, currency: string): string {
  return decimalText(cents, currency).replace('.', notationOf(currency).mark)
}

/** The text after a press on a digit, on `mark` or on `erase`. */
export function afterKey(text: string, key: string, { mark, decimals }: Notation): string {
  if (key === 'erase') return text.slice(0, -1)
  // A real keyboard may have typed another locale's mark.
  const fraction = /[.,\u066b](\d*)$/.exec(text)?.[1]
  if (fraction !== undefined)
    return key === 'mark' || fraction.length >= decimals ? text : text + key
  if (key === 'mark') return (text || '0') + mark
  if (text === '0') return key
  return text.length < MAX_WHOLE_DIGITS ? text + key : text
}
