import { z } from 'zod'
import { typedText } from './fields'

export const handleField = typedText(0, 100)

/** Where each payment app finds a child. An empty text means that none is saved. */
export const paymentHandles = z.object({
  venmo: handleField,
  zelle: handleField,
  googlepay: handleField,
})

export type PaymentHandles = z.output<typeof paymentHandles>
