import { and, asc, desc, eq, isNull, sql, type SQL } from 'drizzle-orm'
import { alias, type PgColumn } from 'drizzle-orm/pg-core'
import type { Account } from '../domain/jars'
import type { Allowance } from './allowances'
import { accountColumns } from './children'
import { decryptGoal, type Goal } from './goals'
import type { InterestRule } from './interest-rules'
import { selectAsJson, selectJoinedAsJson } from './json-row'
import { decryptPayoutRequest, type PayoutRequest } from './payout-requests'
import { allowances } from './schema/allowances'
import { children } from './schema/children'
import { goals } from './schema/goals'
import { interestRules } from './schema/interest-rules'
import { payoutRequests } from './schema/payout-requests'
import { prepared, type FamilyStore } from './store'

interface MoneyState {
  account: Account
  allowance: Allowance | null
  interestRule: InterestRule | null
  latestRequest: PayoutRequest | null
  openGoals: Goal[]
}

function matchChild(table: { familyId: PgColumn; childId: PgColumn }): SQL | undefined {
  return and(eq(table.familyId, children.familyId), eq(table.childId, children.id))
}

// Returns one row per open goal, or one row with a null `goal`. Every other join is at most 1:1.
const moneyState = prepared((db) => {
  const candidates = alias(payoutRequests, 'candidates')
  const latestRequestId = db
    .select({ id: candidates.id })
    .from(candidates)
    .where(eq(candidates.childId, sql.placeholder('childId')))
    .orderBy(desc(candidates.position))
    .limit(1)
  return db
    .select({
      account: selectAsJson(accountColumns),
      allowance: selectJoinedAsJson(allowances, allowances.childId),
      interestRule: selectJoinedAsJson(interestRules, interestRules.childId),
      request: selectJoinedAsJson(payoutRequests, payoutRequests.childId),
      goal: selectJoinedAsJson(goals, goals.childId),
    })
    .from(children)
    .leftJoin(allowances, matchChild(allowances))
    .leftJoin(interestRules, matchChild(interestRules))
    .leftJoin(payoutRequests, eq(payoutRequests.id, latestRequestId))
    .leftJoin(goals, and(matchChild(goals), isNull(goals.closedAt)))
    .where(
      and(
        eq(children.familyId, sql.placeholder('familyId')),
        eq(children.id, sql.placeholder('childId')),
      ),
    )
    .orderBy(asc(goals.sortOrder))
})

export async function findMoneyState(
  store: FamilyStore,
  childId: string,
): Promise<MoneyState | undefined> {
  const rows = await moneyState(store).execute({ familyId: store.familyId, childId })
  if (!rows[0]) return undefined
  const { account, allowance, interestRule, request } = rows[0]
  return {
    account,
    allowance,
    interestRule,
    latestRequest: request && decryptPayoutRequest(store, request),
    openGoals: rows.flatMap(({ goal }) => (goal ? [decryptGoal(store, goal)] : [])),
  }
}
