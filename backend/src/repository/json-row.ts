import { getTableColumns, is, sql, type SQL } from 'drizzle-orm'
import { PgColumn, type PgTable } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import { types } from 'pg'

// pg and Drizzle spend several times as long on a column as `JSON.parse` does on a property, so hot
// queries select their columns as JSON. An SQL expression arrives as its JSON value, not mapped.

export type JsonFields = Record<string, PgColumn | SQL>
export type JsonResult<Selection> = SelectResultFields<Selection>

type JsonObject = Record<string, unknown>
type Parser = (text: string) => unknown

/** JSON carries instants and binary values as strings. Other column types need no parser. */
function findParser(field: PgColumn | SQL): Parser | undefined {
  if (!is(field, PgColumn)) return undefined
  if (field.dataType === 'date') return (text) => new Date(text)
  return field.getSQLType() === 'bytea' ? types.getTypeParser(types.builtins.BYTEA) : undefined
}

function createRowParser<Row>(fields: JsonFields): (row: JsonObject) => Row {
  const parsers = Object.entries(fields).flatMap(([name, field]) => {
    const parse = findParser(field)
    return parse ? [{ name, parse }] : []
  })
  return (row) => {
    for (const { name, parse } of parsers) {
      const value = row[name]
      if (typeof value === 'string') row[name] = parse(value)
    }
    return row as Row
  }
}

function buildSubquery(fields: JsonFields, clauses: SQL = sql.empty()): SQL {
  const aliased = Object.entries(fields).map(
    ([name, field]) => sql`${field} as ${sql.identifier(name)}`,
  )
  return sql`(select ${sql.join(aliased, sql`, `)} ${clauses}) as selection`
}

/** `fields` of the outer query's row, as one value. */
export function selectAsJson<Selection extends JsonFields>(
  fields: Selection,
): SQL<JsonResult<Selection>> {
  const parseRow = createRowParser<JsonResult<Selection>>(fields)
  return sql`(select row_to_json(selection) from ${buildSubquery(fields)})`.mapWith(parseRow)
}

/** The whole row of a left-joined `table`, or null without a match. `key` is a not-null column. */
export function selectJoinedAsJson<Table extends PgTable>(
  table: Table,
  key: PgColumn,
): SQL<Table['$inferSelect'] | null> {
  const fields = getTableColumns(table)
  const parseRow = createRowParser<Table['$inferSelect']>(fields)
  return sql`case when ${key} is not null then ${selectAsJson(fields)} end`.mapWith(parseRow)
}

/** `fields` of each row of a subquery, as one value. `clauses` starts with its FROM clause. */
export function selectAsJsonArray<Selection extends JsonFields>(
  fields: Selection,
  clauses: SQL,
): SQL<JsonResult<Selection>[]> {
  const parseRow = createRowParser<JsonResult<Selection>>(fields)
  const rows = sql`(select coalesce(json_agg(selection), '[]') from ${buildSubquery(fields, clauses)})`
  return rows.mapWith((values: JsonObject[]) => values.map(parseRow))
}
