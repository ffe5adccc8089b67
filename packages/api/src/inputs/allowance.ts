import { z } from 'zod'
import { weekdayField } from './fields'
import { saying } from './issues'
import { positiveCents } from './ledger'

export const FREQUENCIES = ['weekly', 'monthly'] as const

/** Only the days that every month has. */
export const monthDayField = z.int().min(1).max(28)

export const allowanceInput = z
  .object({
    amountCents: positiveCents,
    frequency: z.enum(FREQUENCIES),
    weekday: weekdayField.nullish(),
    monthDay: monthDayField.nullish(),
    enabled: z.boolean(),
  })
  .refine((rule) => rule.frequency !== 'weekly' || rule.weekday, {
    path: ['weekday'],
    ...saying('allowance.chooseWeekday'),
  })
  .refine((rule) => rule.frequency !== 'monthly' || rule.monthDay, {
    path: ['monthDay'],
    ...saying('allowance.chooseMonthDay'),
  })

export type AllowanceInput = z.output<typeof allowanceInput>
