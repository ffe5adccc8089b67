import type { TaskIcon } from '@tidyjar/api/inputs/task'
import { and, desc, eq, exists, getTableColumns, sql } from 'drizzle-orm'
import { pageOf, readCursor, type Page } from './paging'
import { children } from './schema/children'
import { ledgerEntries } from './schema/ledger'
import { occurrences } from './schema/occurrences'
import { tasks } from './schema/tasks'
import { only, openText, prepared, sealText, type FamilyStore } from './store'

const PAGE_SIZE = 50

type EntryRow = typeof ledgerEntries.$inferSelect

export type LedgerEntry = Omit<EntryRow, 'familyId' | 'position' | 'note'> & { note: string }
export type NewEntry = Pick<LedgerEntry, 'childId' | 'type' | 'amountCents' | 'note'> &
  Partial<LedgerEntry>
export type ListedEntry = LedgerEntry & { icon: TaskIcon | null }

const { placeholder } = sql
const { familyId: _, ...columns } = getTableColumns(ledgerEntries)

function openEntry(
  store: FamilyStore,
  { position: _position, ...row }: Omit<EntryRow, 'familyId'>,
): LedgerEntry {
  return { ...row, note: openText(store, row.note) ?? '' }
}

/** The only write to the ledger, and the only one to a balance. */
export async function appendEntry(
  store: FamilyStore,
  entry: NewEntry & { createdAt: Date },
): Promise<{ entry: LedgerEntry; balanceCents: number }> {
  const { familyId } = store
  const rows = await store.db
    .insert(ledgerEntries)
    .values({ ...entry, familyId, note: sealText(store, entry.note || null) })
    .returning(columns)
  const balances = await store.db
    .update(children)
    .set({ balanceCents: sql`${children.balanceCents} + ${entry.amountCents}` })
    .where(and(eq(children.familyId, familyId), eq(children.id, entry.childId)))
    .returning({ balanceCents: children.balanceCents })
  return { entry: openEntry(store, only(rows)), ...only(balances) }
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
    .select({ ...columns, icon: sql<TaskIcon | null>`${taskIcon}` })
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
    (row) => ({ at: row.createdAt, position: row.position }),
    (row) => ({ ...openEntry(store, row), icon: row.icon }),
  )
}
