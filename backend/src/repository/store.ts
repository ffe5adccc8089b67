import { sql, type SQL } from 'drizzle-orm'
import type { NodePgDatabase } from 'drizzle-orm/node-postgres'
import type { PgPreparedQuery, PgTable, PreparedQueryConfig } from 'drizzle-orm/pg-core'
import { seal, unseal, type VersionedKey } from '../crypto/cipher'
import type { Keyring } from '../crypto/keyring'

/** The first argument of a query: the pool or an open transaction, and the keys. */
export interface Store {
  db: NodePgDatabase
  keys: Keyring
}

/** The first argument of every query on family data, which it confines to one family. */
export interface FamilyStore extends Store {
  familyId: string
  familyKey: VersionedKey
}

/** Null and undefined pass through, so that a patch can clear a column or leave it alone. */
export function sealText<Text extends string | null | undefined>(
  store: FamilyStore,
  text: Text,
): Buffer | Exclude<Text, string> {
  return typeof text === 'string' ? seal(store.familyKey, text) : (text as Exclude<Text, string>)
}

export function openText<Sealed extends Buffer | null>(
  store: FamilyStore,
  sealed: Sealed,
): string | Exclude<Sealed, Buffer> {
  return sealed ? unseal(store.familyKey, sealed).toString() : (sealed as Exclude<Sealed, Buffer>)
}

/** An `openText` for the rows of one query, which decrypts a repeated value only once. */
export function createTextOpener(store: FamilyStore): (sealed: Buffer) => string {
  const texts = new Map<string, string>()
  return (sealed) => {
    const key = sealed.toString('latin1')
    const text = texts.get(key) ?? openText(store, sealed)
    texts.set(key, text)
    return text
  }
}

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row')
  return row
}

let statementCount = 0

/** Builds and plans a hot query once. Its values are `sql.placeholder`s. */
export function prepared<Statement>(
  build: (db: NodePgDatabase) => { prepare: (name: string) => Statement },
): (store: Store) => Statement {
  const name = `tidyjar_${++statementCount}`
  const statements = new WeakMap<NodePgDatabase, Statement>()
  return ({ db }) => {
    let statement = statements.get(db)
    if (!statement) {
      statement = build(db).prepare(name)
      statements.set(db, statement)
    }
    return statement
  }
}

/** A placeholder for each column, named after it, for Drizzle's `values` or `set`. */
export function createPlaceholders<Name extends string>(names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}

/**
 * An update that is prepared once for each set of columns that a `patch` defines. `condition` may
 * use the placeholder `familyId` and those that `keys` fills.
 */
export function prepareUpdate<Table extends PgTable>(
  table: Table,
  condition: SQL | undefined,
): (
  store: FamilyStore,
  keys: Record<string, unknown>,
  patch: Partial<Table['$inferInsert']>,
) => Promise<void> {
  const variants = new Map<string, (store: Store) => PgPreparedQuery<PreparedQueryConfig>>()
  return async (store, keys, patch) => {
    const names = Object.entries(patch).flatMap(([name, value]) =>
      value === undefined ? [] : name,
    )
    const variant =
      variants.get(names.join()) ??
      prepared((db) => db.update<PgTable>(table).set(createPlaceholders(names)).where(condition))
    variants.set(names.join(), variant)
    await variant(store).execute({ ...patch, ...keys, familyId: store.familyId })
  }
}

/**
 * A placeholder whose value the planner can't see. PostgreSQL replans a prepared statement on every
 * call for as long as the values lower its estimate, as the bound of a range or a short array does.
 */
export function createOpaquePlaceholder(name: string, type: 'timestamptz' | 'uuid[]'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`
}
