import { dataOf } from '@tidyjar/api'
import type { Household } from './household'
import type { Member } from './members'

async function setWeeklyAllowance(
  parent: Member,
  child: Member,
  amountCents: number,
): Promise<void> {
  await dataOf(
    parent.api.PUT('/children/{id}/allowance', {
      params: { path: { id: child.id } },
      body: { amountCents, frequency: 'weekly', weekday: 1, enabled: true },
    }),
  )
}

/** Only Maya has jars and a goal, so the demo shows My money both with and without them. */
export async function createMoneyRules({ sam, maya, theo }: Household): Promise<void> {
  await setWeeklyAllowance(sam, maya, 500)
  await setWeeklyAllowance(sam, theo, 300)
  await dataOf(
    sam.api.POST('/streak-rules', { body: { days: 7, bonusCents: 100, repeatable: true } }),
  )

  const params = { path: { id: maya.id } }
  await dataOf(
    sam.api.PUT('/children/{id}/jars', { params, body: { savePercent: 40, givePercent: 10 } }),
  )
  await dataOf(
    maya.api.POST('/children/{id}/goals', {
      params,
      body: { name: 'New bike helmet', icon: 'bicycle', priceCents: 4000 },
    }),
  )
}

export async function recordCashPayout(
  parent: Member,
  child: Member,
  amountCents: number,
  note: string,
): Promise<void> {
  await dataOf(
    parent.api.POST('/payouts', {
      params: { header: { 'idempotency-key': crypto.randomUUID() } },
      body: { childId: child.id, amountCents, method: 'cash', note },
    }),
  )
}
