import { JARS } from '@tidyjar/money'
import { z } from 'zod'
import { idField, typedText } from './fields'
import { saying } from './issues'

export const ENTRY_TYPES = [
  'task',
  'allowance',
  'bonus',
  'payout',
  'adjustment',
  'interest',
  'transfer',
] as const
export const PAYOUT_METHODS = ['cash', 'venmo', 'zelle', 'googlepay'] as const

const NOTE_LENGTH = 200

export const positiveCents = z
  .int()
  .refine((cents) => cents > 0, saying('fields.amount.zero'))
  .meta({ minimum: 1 })

export const jarField = z.enum(JARS)

export const payoutInput = z.object({
  childId: idField,
  amountCents: positiveCents,
  method: z.enum(PAYOUT_METHODS),
  advance: z.boolean().nullish().describe('Lets the payout take the balance below zero'),
  note: typedText(0, NOTE_LENGTH).nullish(),
  jar: jarField
    .nullish()
    .describe("Defaults to the request's jar, `save` for a goal, else `spend`"),
  goalId: idField.nullish().describe('The goal that the payout closes'),
  requestId: idField.nullish().describe('The pending request that the payout closes'),
})

export const adjustmentInput = z.object({
  childId: idField,
  amountCents: z.int().refine((cents) => cents !== 0, saying('ledger.adjust.notZero')),
  note: typedText(1, NOTE_LENGTH),
  jar: jarField.nullish().describe('Defaults to `spend`'),
})

export type PayoutMethod = (typeof PAYOUT_METHODS)[number]
export type PayoutInput = z.output<typeof payoutInput>
export type AdjustmentInput = z.output<typeof adjustmentInput>
