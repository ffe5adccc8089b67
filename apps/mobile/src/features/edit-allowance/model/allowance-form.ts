import { FREQUENCIES, monthDayField, type AllowanceInput } from '@tidyjar/api/inputs/allowance'
import { weekdayField } from '@tidyjar/api/inputs/fields'
import { saying } from '@tidyjar/api/inputs/issues'
import { z } from 'zod'
import type { AllowanceRule } from '@/entities/allowance'
import { amountField } from '@/shared/lib/form'
import { typedAmount } from '@/shared/ui/keypad'

const SATURDAY = 6

interface AllowanceValues extends Pick<AllowanceInput, 'frequency' | 'enabled'> {
  amountCents: string
  weekday: number
  monthDay: string
}

/** The form keeps both kinds of day, and only the one in use is checked and sent. */
export function allowanceSchema(currency: string): z.ZodType<AllowanceInput, AllowanceValues> {
  return z
    .object({
      amountCents: amountField(currency),
      frequency: z.enum(FREQUENCIES),
      weekday: weekdayField,
      monthDay: z.string().normalize('NFKC').transform(Number),
      enabled: z.boolean(),
    })
    .refine(
      (rule) => rule.frequency === 'weekly' || monthDayField.safeParse(rule.monthDay).success,
      {
        path: ['monthDay'],
        ...saying('allowance.chooseMonthDay'),
      },
    )
    .transform(({ weekday, monthDay, ...rule }) =>
      rule.frequency === 'weekly' ? { ...rule, weekday } : { ...rule, monthDay },
    )
}

export function allowanceValues(
  rule: AllowanceRule | undefined,
  currency: string,
): AllowanceValues {
  return {
    amountCents: rule ? typedAmount(rule.amountCents, currency) : '',
    frequency: rule?.frequency ?? 'weekly',
    weekday: rule?.weekday ?? SATURDAY,
    monthDay: String(rule?.monthDay ?? 1),
    enabled: rule?.enabled ?? true,
  }
}
