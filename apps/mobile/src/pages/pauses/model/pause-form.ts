import { pauseInput } from '@tidyjar/api/inputs/pause'
import { shiftDay, type Day } from '@tidyjar/dates'
import { z } from 'zod'

const pauseValues = z.object({
  from: z.string(),
  to: z.string(),
  /** 0 does not repeat. */
  repeatWeeks: z.number(),
  repeatUntil: z.string(),
  pausesAllowance: z.boolean(),
})

export type PauseValues = z.output<typeof pauseValues>

export const pauseSchema = pauseValues
  .transform(({ repeatWeeks, repeatUntil, ...fields }): z.input<typeof pauseInput> =>
    repeatWeeks > 0 ? { ...fields, repeatWeeks, repeatUntil: repeatUntil || null } : fields,
  )
  .pipe(pauseInput)

export const PRESET_NAMES = ['today', 'yesterday', 'week', 'twoHomes'] as const

type Preset = Pick<PauseValues, 'from' | 'to' | 'repeatWeeks'>

export function getPresets(today: Day): Record<(typeof PRESET_NAMES)[number], Preset> {
  const yesterday = shiftDay(today, -1)
  const weekEnd = shiftDay(today, 6)
  return {
    today: { from: today, to: today, repeatWeeks: 0 },
    yesterday: { from: yesterday, to: yesterday, repeatWeeks: 0 },
    week: { from: today, to: weekEnd, repeatWeeks: 0 },
    twoHomes: { from: today, to: weekEnd, repeatWeeks: 2 },
  }
}
