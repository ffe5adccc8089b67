import type { AllowanceInput } from '@tidyjar/api/inputs/allowance'
import { DAY_MS, isPausedOn, type Day } from '@tidyjar/dates'
import { checkAmount } from '../domain/limits'
import type { Pause } from '../domain/pause'
import { listDueRuns, NO_PAYDAY, paydayAfter, paydayInZone } from '../domain/payday'
import {
  listAllowances,
  listFamiliesOwingAllowance,
  saveAllowance,
  type Allowance,
} from '../repository/allowances'
import { listPauses } from '../repository/pauses'
import type { ParentContext } from './access'
import type { Context, FamilyContext } from './context'
import { postEntry } from './ledger'
import { changeEachFamily } from './sweep-batches'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

/** How far past a paused payday to search for one that is not paused. */
const LOOKAHEAD_MS = 400 * DAY_MS

export type AllowanceRule = Required<AllowanceInput> &
  Pick<Allowance, 'id' | 'childId' | 'nextDay' | 'nextRunAt'>

function toAllowanceRule({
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

async function listAllowancePauses(context: FamilyContext, firstDay: Day): Promise<Pause[]> {
  return (await listPauses(context, firstDay)).filter((pause) => pause.pausesAllowance)
}

/** Advances `nextDay` and `nextRunAt` to the first payday that `pauses` do not skip. */
function skipPausedPaydays(allowance: Allowance, pauses: Pause[], timeZone: string): Allowance {
  const { childId, nextDay, nextRunAt } = allowance
  if (!nextDay || !nextRunAt || !isPausedOn(pauses, childId, nextDay)) return allowance
  const runs = listDueRuns(allowance, new Date(nextRunAt.getTime() + LOOKAHEAD_MS), timeZone)
  const run = runs.find(({ day }) => !isPausedOn(pauses, childId, day))
  return { ...allowance, nextDay: run?.day ?? null, nextRunAt: run?.runAt ?? null }
}

/** The rule with the next payday that will be paid. A pause never changes the stored schedule. */
export async function viewAllowance(
  context: FamilyContext,
  allowance: Allowance,
): Promise<AllowanceRule> {
  if (!allowance.nextDay) return toAllowanceRule(allowance)
  const pauses = await listAllowancePauses(context, allowance.nextDay)
  const upcoming = skipPausedPaydays(allowance, pauses, context.family.timeZone)
  return { ...toAllowanceRule(upcoming), enabled: true }
}

/** Pays every run that has come due, each dated at its scheduled time. */
export async function payDueAllowances(change: Change): Promise<void> {
  for (const allowance of await listAllowances(change)) {
    const { id, childId, amountCents } = allowance
    const runs = listDueRuns(allowance, change.now, change.family.timeZone)
    if (!runs[0]) continue
    const pauses = await listAllowancePauses(change, runs[0].day)
    const { active } = await touchChild(change, childId)
    for (const { day, runAt, nextSchedule } of runs) {
      const run = { ...change, actor: null, now: runAt }
      // The payday of an inactive or paused child is skipped, and is not paid later.
      if (active && !isPausedOn(pauses, childId, day)) {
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
    checkAmount(amountCents, currency, change.locale, 'amountCents')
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
    return viewAllowance(
      change,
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
  const allowances = await listAllowances(context)
  return Promise.all(allowances.map((allowance) => viewAllowance(context, allowance)))
}
