import { MAX_OPEN_GOALS, type GoalInput, type GoalPatch } from '@tidyjar/api/inputs/goal'
import { amountText, getGoalLimitCents } from '@tidyjar/money'
import { notFound, Refusal } from '../domain/refusal'
import {
  deleteGoal,
  findGoal,
  insertGoal,
  listGoalSortOrders,
  updateGoal,
  type Goal,
} from '../repository/goals'
import { isVisible, type MemberContext } from './access'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

function checkPrice({ family, locale }: Change, priceCents: number): void {
  const limitCents = getGoalLimitCents(family.currency)
  if (priceCents <= limitCents) return
  const values = { limit: amountText(limitCents, family.currency, locale) }
  throw new Refusal('invalid', 'common.errors.AMOUNT_TOO_LARGE', { field: 'priceCents', values })
}

async function checkChildActive(change: Change, childId: string): Promise<void> {
  const { active } = await touchChild(change, childId)
  if (!active) throw new Refusal('conflict', 'goals.errors.COLLECTING_STOPPED')
}

function recordGoalActivity(
  change: Change,
  kind: 'goalAdded' | 'goalChanged' | 'goalRemoved' | 'goalClosed',
  { childId, name, priceCents }: Goal,
): Promise<void> {
  return recordActivity(change, { kind, childId, subject: name, amountCents: priceCents })
}

/** Throws 404 unless the caller may see the goal, and 409 if it is closed. */
export async function getOpenGoal(change: MemberContext & Change, id: string): Promise<Goal> {
  const goal = await findGoal(change, id)
  if (!goal || !isVisible(change, goal)) notFound()
  if (goal.closedAt) throw new Refusal('conflict', 'goals.errors.GOAL_CLOSED')
  change.touched.add(goal.childId)
  return goal
}

export function addGoal(context: MemberContext, childId: string, input: GoalInput): Promise<Goal> {
  return changeFamily(context, async (change) => {
    if (!isVisible(change, { childId })) notFound()
    await checkChildActive(change, childId)
    checkPrice(change, input.priceCents)
    const sortOrders = await listGoalSortOrders(change, childId)
    if (sortOrders.length >= MAX_OPEN_GOALS) {
      const values = { limit: MAX_OPEN_GOALS }
      throw new Refusal('conflict', 'goals.errors.TOO_MANY_GOALS', { values })
    }
    const sortOrder = (sortOrders.at(-1) ?? 0) + 1
    const goal = await insertGoal(change, { ...input, childId, sortOrder, createdAt: change.now })
    await recordGoalActivity(change, 'goalAdded', goal)
    return goal
  })
}

export function editGoal(context: MemberContext, id: string, patch: GoalPatch): Promise<Goal> {
  return changeFamily(context, async (change) => {
    const goal = { ...(await getOpenGoal(change, id)), ...patch }
    await checkChildActive(change, goal.childId)
    checkPrice(change, goal.priceCents)
    await recordGoalActivity(change, 'goalChanged', goal)
    return updateGoal(change, goal)
  })
}

/** Moves the goal to the front of the fill order. */
export function prioritizeGoal(context: MemberContext, id: string): Promise<Goal> {
  return changeFamily(context, async (change) => {
    const goal = await getOpenGoal(change, id)
    const [firstSortOrder = 0] = await listGoalSortOrders(change, goal.childId)
    await recordGoalActivity(change, 'goalChanged', goal)
    return updateGoal(change, { ...goal, sortOrder: firstSortOrder - 1 })
  })
}

export function removeGoal(context: MemberContext, id: string): Promise<void> {
  return changeFamily(context, async (change) => {
    await recordGoalActivity(change, 'goalRemoved', await getOpenGoal(change, id))
    await deleteGoal(change, id)
  })
}

export async function closeGoal(change: Change, goal: Goal): Promise<void> {
  await updateGoal(change, { ...goal, closedAt: change.now })
  await recordGoalActivity(change, 'goalClosed', goal)
}
