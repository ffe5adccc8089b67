import { z } from 'zod'
import { saying } from './issues'
import { jarField, positiveCents } from './ledger'

const percentField = z.int().min(0).max(100)

export const jarsInput = z
  .object({ savePercent: percentField, givePercent: percentField })
  .refine(({ savePercent, givePercent }) => savePercent + givePercent <= 100, {
    path: ['givePercent'],
    ...saying('jars.overHundred'),
  })

export const jarTransferInput = z.object({
  from: jarField,
  to: jarField,
  amountCents: positiveCents,
})

export type JarsInput = z.output<typeof jarsInput>
export type JarTransferInput = z.output<typeof jarTransferInput>
