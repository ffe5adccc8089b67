import { and, eq, gte, sql } from 'drizzle-orm'
import { ledgerEntries } from './schema/ledger'
import { prepared, type FamilyStore } from './store'

const { placeholder } = sql
const { type, refId, amountCents, createdAt } = ledgerEntries

// An adjustment that refers to an occurrence is an undo, or an approval after one.
const isEarning = sql`${type} <> 'payout' and (${type} <> 'adjustment' or ${refId} is not null)`

const sumsByPeriod = prepared((db) =>
  db
    .select({
      period: sql<number>`width_bucket(${createdAt}, ${placeholder('starts')}::timestamptz[]) - 1`,
      cents: sql`sum(${amountCents})`.mapWith(Number),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.familyId, placeholder('familyId')),
        eq(ledgerEntries.childId, placeholder('childId')),
        gte(createdAt, sql`${placeholder('since')}`),
        isEarning,
      ),
    )
    .groupBy(sql`1`),
)

/** What a child earned from each of these instants until the next. They must be in order. */
export async function sumEarnings(
  store: FamilyStore,
  childId: string,
  starts: Date[],
): Promise<number[]> {
  const { familyId } = store
  const sums = await sumsByPeriod(store).execute({ familyId, childId, starts, since: starts[0] })
  return starts.map((_, index) => sums.find(({ period }) => period === index)?.cents ?? 0)
}
