import { daysBetween } from '@tidyjar/dates'
import { z } from 'zod'
import { dayField } from './fields'
import { saying } from './issues'

export const MAX_PAUSE_REPEAT_WEEKS = 4

export const pauseFields = z.object({
  from: dayField,
  to: dayField.describe('The last paused day'),
  repeatWeeks: z
    .int()
    .min(1)
    .max(MAX_PAUSE_REPEAT_WEEKS)
    .nullable()
    .describe('Repeats the range every N weeks'),
  repeatUntil: dayField.nullable().describe('The last day that a repeating pause can cover'),
  pausesAllowance: z.boolean().describe('Skips an allowance whose payday is paused'),
})

export const pauseInput = pauseFields
  .partial({ repeatWeeks: true, repeatUntil: true, pausesAllowance: true })
  .refine(({ from, to }) => to >= from, {
    ...saying('schedule.errors.END_BEFORE_START'),
    path: ['to'],
  })
  .refine(
    ({ from, to, repeatWeeks }) => !repeatWeeks || daysBetween(from, to) + 1 < 7 * repeatWeeks,
    {
      ...saying('pauses.errors.REPEAT_TOO_SOON'),
      path: ['repeatWeeks'],
    },
  )
  .refine(({ to, repeatWeeks, repeatUntil }) => !repeatWeeks || !repeatUntil || repeatUntil >= to, {
    ...saying('pauses.errors.REPEAT_ENDS_TOO_SOON'),
    path: ['repeatUntil'],
  })

export type PauseFields = z.output<typeof pauseFields>
export type PauseInput = z.output<typeof pauseInput>
