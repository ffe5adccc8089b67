import type { AllowanceInput } from '@tidyjar/api/inputs/allowance'
import { checkAmount } from '../domain/limits'
import { listDueRuns, NO_PAYDAY, paydayAfter, paydayInZone } from '../domain/payday'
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

export function toAllowanceRule({
  familyId,
  dayOfPeriod,
  lastPaidDay,
  ...allowance
}: Allowance): AllowanceRule {
  return {
    ...allowance,
    weekday: allowance.frequency === 'weekly' ? dayOfPeriod : null,
    monthDay: allowance.frequency === 'monthly' ? dayOfPeriod : null,
    enabled: allowance.nextRunAt !== null,
  }
}

/** Pays every run that has come due, each dated at its scheduled time. */
export async function payDueAllowances(change: Change): Promise<void> {
  for (const allowance of await listAllowances(change)) {
    const { id, childId, amountCents } = allowance
    const runs = listDueRuns(allowance, change.now, change.family.timeZone)
    for (const { runAt, nextSchedule } of runs) {
      const run = { ...change, actor: null, now: runAt }
      // While collecting is stopped for a child, their paydays pass and are not made up later.
      if ((await touchChild(change, childId)).active) {
        await postEntry(run, { type: 'allowance', childId, amountCents, refId: id, note: '' })
        await recordActivity(run, { kind: 'allowancePaid', childId, amountCents })
      }
      await saveAllowance(change, { ...allowance, ...nextSchedule })
    }
  }
}

export async function payAllowances(context: Context): Promise<void> {
  await changeEachFamily(
    context,
    await listFamiliesOwingAllowance(context, context.now),
    payDueAllowances,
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
    await payDueAllowances(change)

    const [earlier] = await listAllowances(change, childId)
    const schedule = {
      frequency,
      dayOfPeriod: Number(frequency === 'weekly' ? weekday : monthDay),
      lastPaidDay: earlier?.lastPaidDay ?? null,
    }
    const payday = enabled ? paydayAfter(schedule, change.now, timeZone) : NO_PAYDAY
    await recordActivity(change, {
      kind: 'allowanceChanged',
      childId,
      amountCents: enabled ? amountCents : undefined,
    })
    return toAllowanceRule(
      await saveAllowance(change, { childId, amountCents, ...schedule, ...payday }),
    )
  })
}

/** Keeps each next payday, at the new zone's pay time. */
export async function rescheduleAllowances(change: Change, timeZone: string): Promise<void> {
  await payDueAllowances(change)
  for (const allowance of await listAllowances(change)) {
    if (!allowance.nextDay) continue
    const payday = paydayInZone(allowance.nextDay, change.now, timeZone)
    await saveAllowance(change, { ...allowance, ...payday })
  }
}

export async function viewAllowances(context: FamilyContext): Promise<AllowanceRule[]> {
  return (await listAllowances(context)).map(toAllowanceRule)
}
