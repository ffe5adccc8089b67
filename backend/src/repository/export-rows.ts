import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core'
import { children } from './schema/children'
import { openText, type FamilyStore } from './store'

const BATCH = 500

/** Secrets, storage keys, and counters that would tell how busy other families are. */
const WITHHELD = /(Hash|Key|Token)$|^position$/

type Exported<Row> = {
  [
    Name in Exclude<keyof Row, `${string}${'Hash' | 'Key' | 'Token'}` | 'position'>
  ]: Buffer extends Row[Name] ? string | Exclude<Row[Name], Buffer> : Row[Name]
}

interface Options {
  /** For a table that grows, the columns of an index. The primary key settles ties. */
  order?: PgColumn[]
  /** Sealed columns that hold JSON. */
  json?: string[]
}

function primaryKeyOf(table: PgTable): PgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table)
  const names = primaryKeys.flatMap((key) => key.columns.map(({ name }) => name))
  return columns.filter((column) => column.primary || names.includes(column.name))
}

function openRow(store: FamilyStore, row: object, json: string[]): object {
  const entries = Object.entries(row).filter(([name]) => !WITHHELD.test(name))
  return Object.fromEntries(
    entries.map(([name, value]) => {
      if (!Buffer.isBuffer(value)) return [name, value]
      const text = openText(store, value)
      return [name, json.includes(name) ? JSON.parse(text) : text]
    }),
  )
}

/** Reads a family's rows in batches, so that a slow download holds no connection. */
export function rowsOf<Table extends PgTable & { familyId: PgColumn }>(
  table: Table,
  { order = [], json = [] }: Options = {},
): (store: FamilyStore) => AsyncGenerator<Exported<Table['$inferSelect']>> {
  const { childId } = getTableColumns(table)
  const isPerChild = childId !== undefined && order[0] === childId
  const key = [...new Set([...order, ...primaryKeyOf(table)])].slice(isPerChild ? 1 : 0)

  // An index that starts with the child holds other families' rows between two siblings'.
  async function partsOf(store: FamilyStore): Promise<(SQL | undefined)[]> {
    if (!isPerChild) return [undefined]
    const rows = await store.db
      .select({ id: children.id })
      .from(children)
      .where(eq(children.familyId, store.familyId))
      .orderBy(children.position)
    return rows.map(({ id }) => eq(childId, id))
  }

  return async function* (store) {
    for (const part of await partsOf(store)) {
      let last: Record<string, unknown> | undefined
      do {
        const place = last && key.map((column) => sql.param(last?.[column.name], column))
        const rows: Record<string, unknown>[] = await store.db
          .select()
          .from<PgTable>(table)
          .where(and(eq(table.familyId, store.familyId), part, place && sql`${key} > ${place}`))
          .orderBy(...key)
          .limit(BATCH)
        for (const row of rows) yield openRow(store, row, json) as Exported<Table['$inferSelect']>
        last = rows[BATCH - 1]
      } while (last)
    }
  }
}
