import type { Day } from '@tidyjar/dates'
import type { JarBalances } from '@tidyjar/money'
import { and, asc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm'
import { getJars } from '../domain/jars'
import { selectAsJson, selectJoinedAsJson } from './json-row'
import { decryptPayoutRequest, type PayoutRequest } from './payout-requests'
import { children } from './schema/children'
import { occurrences } from './schema/occurrences'
import { payoutRequests } from './schema/payout-requests'
import { sessions } from './schema/sessions'
import { only, openText, prepared, prepareUpdate, sealText, type FamilyStore } from './store'

/** The whole row, for services. It holds the PIN's hash, so no reply may carry it. */
export type ChildRecord = Omit<typeof children.$inferSelect, 'displayName'> & {
  displayName: string
}

export interface Child extends Pick<
  ChildRecord,
  | 'id'
  | 'familyId'
  | 'displayName'
  | 'avatarColor'
  | 'balanceCents'
  | 'savePercent'
  | 'givePercent'
  | 'currentStreak'
  | 'bestStreak'
  | 'streakOpenDay'
  | 'active'
> {
  jars: JarBalances | null
  payoutRequest: PayoutRequest | null
  hasPin: boolean
  deviceIds: string[]
  pendingReviews: number
  dueToday: number
  doneToday: number
}

export const accountColumns = {
  balanceCents: children.balanceCents,
  saveCents: children.saveCents,
  giveCents: children.giveCents,
  jarsEnabled: children.jarsEnabled,
  savePercent: children.savePercent,
  givePercent: children.givePercent,
}

const overview = prepared((db) => {
  const count = (...conditions: SQL[]): SQL<number> =>
    db.$count(occurrences, and(eq(occurrences.childId, children.id), ...conditions))
  const dueToday = eq(occurrences.dueDate, sql.placeholder('today'))
  // The child is matched outside WHERE, or the planner may also scan the child's whole history.
  const pendingReviews = db
    .select({ count: sql`count(*) filter (where ${eq(occurrences.childId, children.id)})` })
    .from(occurrences)
    .where(
      and(eq(occurrences.familyId, children.familyId), sql`${occurrences.status} = 'submitted'`),
    )
  const devices = db
    .select({ id: sessions.deviceId })
    .from(sessions)
    .where(eq(sessions.childId, children.id))
  return db
    .select({
      account: selectAsJson(accountColumns),
      request: selectJoinedAsJson(payoutRequests, payoutRequests.id),
      row: selectAsJson({
        id: children.id,
        familyId: children.familyId,
        displayName: children.displayName,
        avatarColor: children.avatarColor,
        currentStreak: children.currentStreak,
        bestStreak: children.bestStreak,
        streakOpenDay: children.streakOpenDay,
        active: children.active,
        hasPin: sql<boolean>`${children.pinHash} is not null`,
        deviceIds: sql<string[]>`array${devices}`,
        pendingReviews: sql<number>`${pendingReviews}`,
        dueToday: count(dueToday, ne(occurrences.status, 'excused')),
        doneToday: count(dueToday, inArray(occurrences.status, ['submitted', 'approved'])),
      }),
    })
    .from(children)
    .leftJoin(
      payoutRequests,
      and(eq(payoutRequests.childId, children.id), sql`${payoutRequests.status} = 'pending'`),
    )
    .where(
      and(
        eq(children.familyId, sql.placeholder('familyId')),
        eq(children.id, sql`coalesce(${sql.placeholder('childId')}, ${children.id})`),
      ),
    )
    .orderBy(asc(children.position))
})

/** All the family's children, or only the one named. */
export async function listChildren(
  store: FamilyStore,
  today: Day,
  childId: string | null = null,
): Promise<Child[]> {
  const rows = await overview(store).execute({ familyId: store.familyId, today, childId })
  return rows.map(({ account, request, row }) => ({
    balanceCents: account.balanceCents,
    savePercent: account.savePercent,
    givePercent: account.givePercent,
    jars: getJars(account),
    payoutRequest: request && decryptPayoutRequest(store, request),
    ...row,
    displayName: openText(store, row.displayName),
  }))
}

const isNamedChild = and(
  eq(children.familyId, sql.placeholder('familyId')),
  eq(children.id, sql.placeholder('id')),
)
const childById = prepared((db) =>
  db.select({ id: children.id }).from(children).where(isNamedChild),
)
const lockedChild = prepared((db) =>
  db.select().from(children).where(isNamedChild).for('no key update'),
)

export async function childExists(store: FamilyStore, id: string): Promise<boolean> {
  return (await childById(store).execute({ familyId: store.familyId, id })).length > 0
}

export async function lockChild(store: FamilyStore, id: string): Promise<ChildRecord | undefined> {
  const [row] = await lockedChild(store).execute({ familyId: store.familyId, id })
  return row && { ...row, displayName: openText(store, row.displayName) }
}

export async function insertChild(
  store: FamilyStore,
  child: Pick<ChildRecord, 'displayName' | 'avatarColor' | 'pinHash' | 'createdAt'>,
): Promise<string> {
  const values = {
    ...child,
    familyId: store.familyId,
    displayName: sealText(store, child.displayName),
  }
  return only(await store.db.insert(children).values(values).returning({ id: children.id })).id
}

const childUpdate = prepareUpdate(children, isNamedChild)

/** `patch` excludes the balance and the jar amounts: only `postEntry` changes them. */
export function updateChild(
  store: FamilyStore,
  id: string,
  patch: Partial<Omit<ChildRecord, 'balanceCents' | 'saveCents' | 'giveCents' | 'position'>>,
): Promise<void> {
  return childUpdate(store, { id }, { ...patch, displayName: sealText(store, patch.displayName) })
}
