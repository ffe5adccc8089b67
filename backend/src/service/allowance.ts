import type { AllowanceInput } from '@tidyjar/api/inputs/allowance'
import { checkAmount } from '../domain/limits'
import { paydayAfter, paydayInZone } from '../domain/payday'
import {
  listAllowances,
  listFamiliesOwingAllowance,
  saveAllowance,
  type Allowance,
} from '../repository/allowances'
import type { ParentContext } from './access'
import type { Context, FamilyContext } from './context'
import { postEntry } from './ledger'
import {
  changeEachFamily,
  changeFamily,
  recordActivity,
  touchChild,
  type Change,
} from './transaction'

export type AllowanceRule = Required<AllowanceInput> &
  Pick<Allowance, 'id' | 'childId' | 'nextDay' | 'nextRunAt'>

function ruleOf({ familyId, dayOfPeriod, lastPaidDay, ...allowance }: Allowance): AllowanceRule {
  return {
    ...allowance,
    weekday: allowance.frequency === 'weekly' ? dayOfPeriod : null,
    monthDay: allowance.frequency === 'monthly' ? dayOfPeriod : null,
    enabled: allowance.nextRunAt !== null,
  }
}

/** Pays every run that has come due, each dated at its scheduled time. */
async function payDueRuns(change: Change): Promise<void> {
  for (let allowance of await listAllowances(change)) {
    const { id, childId, amountCents } = allowance
    while (allowance.nextRunAt && allowance.nextRunAt <= change.now) {
      const run = { ...change, actor: null, now: allowance.nextRunAt }
      // While collecting is stopped for a child, their paydays pass and are not made up later.
      if ((await touchChild(change, childId)).active) {
        await postEntry(run, { type: 'allowance', childId, amountCents, refId: id, note: '' })
        await recordActivity(run, { kind: 'allowancePaid', childId, amountCents })
      }
      const paid = { ...allowance, lastPaidDay: allowance.nextDay }
      const payday = paydayAfter(paid, run.now, change.family.timeZone)
      allowance = await saveAllowance(change, { ...paid, ...payday })
    }
  }
}

export async function payAllowances(context: Context): Promise<void> {
  await changeEachFamily(
    context,
    await listFamiliesOwingAllowance(context, context.now),
    payDueRuns,
  )
}

export function setAllowance(
  context: ParentContext,
  childId: string,
  { amountCents, frequency, weekday, monthDay, enabled }: AllowanceInput,
): Promise<AllowanceRule> {
  return changeFamily(context, async (change) => {
    const { currency, timeZone } = change.family
    await touchChild(change, childId)
    checkAmount(amountCents, currency, change.language, 'amountCents')
    // A run that the sweep has not reached yet is owed under the old rule.
    await payDueRuns(change)

    const [earlier] = await listAllowances(change, childId)
    const schedule = {
      frequency,
      dayOfPeriod: Number(frequency === 'weekly' ? weekday : monthDay),
      lastPaidDay: earlier?.lastPaidDay ?? null,
    }
    const payday = enabled
      ? paydayAfter(schedule, change.now, timeZone)
      : { nextDay: null, nextRunAt: null }
    await recordActivity(change, {
      kind: 'allowanceChanged',
      childId,
      amountCents: enabled ? amountCents : undefined,
    })
    return ruleOf(await saveAllowance(change, { childId, amountCents, ...schedule, ...payday }))
  })
}

/** Keeps each next payday, at the new zone's pay time. */
export async function rescheduleAllowances(change: Change, timeZone: string): Promise<void> {
  await payDueRuns(change)
  for (const allowance of await listAllowances(change)) {
    if (!allowance.nextDay) continue
    const payday = paydayInZone(allowance.nextDay, change.now, timeZone)
    await saveAllowance(change, { ...allowance, ...payday })
  }
}

export async function viewAllowances(
  context: FamilyContext,
  childId?: string,
): Promise<AllowanceRule[]> {
  return (await listAllowances(context, childId)).map(ruleOf)
}
