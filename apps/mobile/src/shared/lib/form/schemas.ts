import { amountText, decimalText, limitCentsOf, readAmount } from '@tidyjar/money'
import { z } from 'zod'
import { LOCALE, t } from '../../i18n'

/** The form holds the text; its output is minor units. */
export function amountField(
  currency: string,
  { allowZero = false, limitCents = limitCentsOf(currency) } = {},
): z.ZodType<number, string> {
  const hints = {
    example: decimalText(250, currency),
    limit: amountText(limitCents, currency, LOCALE),
  }

  function rangeProblem(cents: number): 'negative' | 'zero' | 'tooLarge' | undefined {
    if (cents < 0) return 'negative'
    if (cents === 0 && !allowZero) return 'zero'
    return cents > limitCents ? 'tooLarge' : undefined
  }

  return z.string().transform((typed, context) => {
    const { cents = 0, ...reading } = readAmount(typed, currency, LOCALE)
    const problem = reading.problem ?? rangeProblem(cents)
    if (problem) context.addIssue(t(`fields.amount.${problem}`, { ...hints, ...reading, problem }))
    return cents
  })
}

/** A text field that may stay blank, which then counts as not given. */
export function blankOr(field: z.ZodString): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional())
}
