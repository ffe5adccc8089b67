import { catchUpDay } from './day-start'
import { postDuePayments } from './interest'
import type { Change } from './transaction'

/** Pays all that the sweep still owes the family. Call it before a change to the terms of pay. */
export async function catchUpPayments(change: Change): Promise<void> {
  await catchUpDay(change)
  await postDuePayments(change)
}
