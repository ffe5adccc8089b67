import { Refusal } from '../domain/refusal'

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** A row's place in a list that is ordered by a time and then by a position. */
interface Place {
  at: Date
  position: number
}

export function readCursor(cursor: string | undefined): Place | undefined {
  if (cursor === undefined || cursor === '') return undefined
  const [, ms, position] = /^(\d{1,14})_(\d{1,15})$/.exec(cursor) ?? []
  if (!ms) throw new Refusal('invalid', 'common.errors.INVALID_CURSOR', { field: 'cursor' })
  return { at: new Date(Number(ms)), position: Number(position) }
}

/** Takes up to `size + 1` rows; the extra one only shows that another page follows. */
export function pageOf<Row, Item>(
  rows: Row[],
  size: number,
  placeOf: (row: Row) => Place,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined
  const place = last && placeOf(last)
  return {
    items: rows.slice(0, size).map(itemOf),
    nextCursor: place ? `${place.at.getTime()}_${place.position}` : null,
  }
}
