import type { TaskIcon } from '@tidyjar/api/inputs/task'
import type { JarSplit } from '@tidyjar/money'
import { and, desc, eq, exists, getTableColumns, gt, gte, or, sql } from 'drizzle-orm'
import type { Account } from '../domain/jars'
import { accountColumns } from './children'
import { selectAsJson } from './json-row'
import { pageOf, readCursor, type Page } from './paging'
import { children } from './schema/children'
import { ledgerEntries } from './schema/ledger'
import { occurrences } from './schema/occurrences'
import { tasks } from './schema/tasks'
import { only, openText, prepared, sealText, type FamilyStore } from './store'

const PAGE_SIZE = 20

type EntryRow = typeof ledgerEntries.$inferSelect

export type LedgerEntry = Omit<EntryRow, 'familyId' | 'position' | 'note'> & { note: string }
export type NewEntry = Pick<LedgerEntry, 'childId' | 'type' | 'amountCents' | 'note'> &
  Partial<Pick<LedgerEntry, 'refId' | 'method' | 'streakDays'>>
export type ListedEntry = LedgerEntry & { icon: TaskIcon | null }

const { placeholder } = sql
const { familyId: _, position, ...columns } = getTableColumns(ledgerEntries)

const isEntryChild = and(
  eq(children.familyId, placeholder('familyId')),
  eq(children.id, placeholder('childId')),
)

const balanceUpdate = prepared((db) =>
  db
    .update(children)
    .set({ balanceCents: sql`${children.balanceCents} + ${placeholder('amountCents')}` })
    .where(isEntryChild)
    .returning(accountColumns),
)

/** The only write to a balance. Returns the new balance with the jars still unchanged. */
export async function addToBalance(
  store: FamilyStore,
  childId: string,
  amountCents: number,
): Promise<Account> {
  return only(
    await balanceUpdate(store).execute({ familyId: store.familyId, childId, amountCents }),
  )
}

const entryInsert = prepared((db) => {
  const saveCents = placeholder('saveCents')
  const giveCents = placeholder('giveCents')
  const jarUpdate = db.$with('jar_update').as(
    db
      .update(children)
      .set({
        saveCents: sql`${children.saveCents} + ${saveCents}`,
        giveCents: sql`${children.giveCents} + ${giveCents}`,
      })
      .where(and(isEntryChild, eq(children.jarsEnabled, true)))
      .returning({ id: children.id }),
  )
  return db
    .with(jarUpdate)
    .insert(ledgerEntries)
    .values({
      familyId: placeholder('familyId'),
      childId: placeholder('childId'),
      type: placeholder('type'),
      amountCents: placeholder('amountCents'),
      saveCents,
      giveCents,
      refId: placeholder('refId'),
      method: placeholder('method'),
      note: placeholder('note'),
      streakDays: placeholder('streakDays'),
      createdBy: placeholder('createdBy'),
      createdAt: placeholder('createdAt'),
    })
    .returning({ id: ledgerEntries.id })
})

/** The only write to the ledger, and the only one to the Save and Give jars. */
export async function appendEntry(
  store: FamilyStore,
  entry: Omit<LedgerEntry, 'id'>,
): Promise<LedgerEntry> {
  const values = { ...entry, familyId: store.familyId, note: sealText(store, entry.note || null) }
  return { ...entry, ...only(await entryInsert(store).execute(values)) }
}

const taskEntry = prepared((db) =>
  db
    .select({ id: ledgerEntries.id })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.familyId, placeholder('familyId')),
        eq(ledgerEntries.refId, placeholder('occurrenceId')),
        sql`${ledgerEntries.type} = 'task'`,
      ),
    ),
)

export async function hasTaskEntry(store: FamilyStore, occurrenceId: string): Promise<boolean> {
  return (await taskEntry(store).execute({ familyId: store.familyId, occurrenceId })).length > 0
}

/** The child's latest credit for the occurrence. An extra job can have credited a sibling before. */
export async function findLastReward(
  store: FamilyStore,
  childId: string,
  occurrenceId: string,
): Promise<(JarSplit & { amountCents: number }) | undefined> {
  const { amountCents, saveCents, giveCents } = ledgerEntries
  const [reward] = await store.db
    .select({ amountCents, saveCents, giveCents })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.familyId, store.familyId),
        eq(ledgerEntries.childId, childId),
        eq(ledgerEntries.refId, occurrenceId),
        // Each alternative has a partial index on `refId`.
        or(eq(ledgerEntries.type, 'task'), eq(ledgerEntries.type, 'adjustment')),
        gt(amountCents, 0),
      ),
    )
    .orderBy(desc(position))
    .limit(1)
  return reward
}

/** Sums the child's entries that are dated at or after `since`. */
export async function sumEntriesSince(
  store: FamilyStore,
  childId: string,
  since: Date,
): Promise<Pick<LedgerEntry, 'amountCents' | 'saveCents'>> {
  const rows = await store.db
    .select({
      amountCents: sql`coalesce(sum(${ledgerEntries.amountCents}), 0)`.mapWith(Number),
      saveCents: sql`coalesce(sum(${ledgerEntries.saveCents}), 0)`.mapWith(Number),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.familyId, store.familyId),
        eq(ledgerEntries.childId, childId),
        gte(ledgerEntries.createdAt, since),
      ),
    )
  return only(rows)
}

export async function familyHasEntries(store: FamilyStore): Promise<boolean> {
  // The ledger's index starts with the child, so the search goes child by child.
  const entries = store.db
    .select({ id: ledgerEntries.id })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.childId, children.id))
  const hasEntries = and(eq(children.familyId, store.familyId), exists(entries))
  return (await store.db.$count(children, hasEntries)) > 0
}

const newestFirst = prepared((db) => {
  const taskIcon = db
    .select({ icon: tasks.icon })
    .from(occurrences)
    .innerJoin(tasks, eq(tasks.id, occurrences.taskId))
    .where(eq(occurrences.id, ledgerEntries.refId))
  return db
    .select({
      position,
      entry: selectAsJson({ ...columns, icon: sql<TaskIcon | null>`${taskIcon}` }),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.familyId, placeholder('familyId')),
        eq(ledgerEntries.childId, placeholder('childId')),
        sql`(${ledgerEntries.createdAt}, ${ledgerEntries.position}) < (${placeholder('at')}, ${placeholder('position')})`,
      ),
    )
    .orderBy(desc(ledgerEntries.createdAt), desc(ledgerEntries.position))
    .limit(PAGE_SIZE + 1)
})

export async function listEntries(
  store: FamilyStore,
  childId: string,
  cursor?: string,
): Promise<Page<ListedEntry>> {
  const start = readCursor(cursor) ?? { at: 'infinity', position: 0 }
  const rows = await newestFirst(store).execute({ familyId: store.familyId, childId, ...start })
  return pageOf(
    rows,
    PAGE_SIZE,
    (row) => ({ at: row.entry.createdAt, position: row.position }),
    ({ entry }) => ({ ...entry, note: openText(store, entry.note) ?? '' }),
  )
}
