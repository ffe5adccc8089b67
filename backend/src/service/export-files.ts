import { dayAt, timeAt } from '@tidyjar/dates'
import { translator } from '@tidyjar/i18n'
import { decimalText } from '@tidyjar/money'
import { stringify, type Options } from 'csv-stringify/sync'
import { formatEntryNote } from '../domain/generated-text'
import type { Child } from '../repository/children'
import { EXPORTED_TABLES } from '../repository/export'
import { readNotificationSettings } from '../repository/notification-settings'
import { listParents } from '../repository/parents'
import { listDevices } from '../repository/sessions'
import { viewParent } from './co-parents'
import type { FamilyContext } from './context'

const LEDGER_COLUMNS = [
  'date',
  'time',
  'child',
  'type',
  'amount',
  'balance',
  'currency',
  'method',
  'note',
  'saveCents',
  'giveCents',
] as const

export function nameOf(children: Child[], childId: string): string {
  return children.find(({ id }) => id === childId)?.displayName ?? ''
}

async function* parentRows(context: FamilyContext): AsyncGenerator<object> {
  for (const parent of await listParents(context)) {
    const { language, createdAt } = parent
    const { pushToken: _, ...notifications } = await readNotificationSettings(context, parent.id)
    yield { ...viewParent(parent, context.family), language, createdAt, notifications }
  }
}

async function* deviceRows(context: FamilyContext): AsyncGenerator<object> {
  for await (const { id: childId } of EXPORTED_TABLES.children(context)) {
    for (const device of await listDevices(context, childId)) yield { childId, ...device }
  }
}

/** One JSON object, written a row to a line. */
export async function* familyJson(context: FamilyContext): AsyncGenerator<string> {
  yield `{\n"exportedAt": ${JSON.stringify(context.now)},\n"family": ${JSON.stringify(context.family)}`
  const lists = { parents: parentRows, devices: deviceRows, ...EXPORTED_TABLES }
  for (const [name, readRows] of Object.entries(lists)) {
    yield `,\n"${name}": [`
    let separator = ''
    for await (const row of readRows(context)) {
      yield `${separator}\n  ${JSON.stringify(row)}`
      separator = ','
    }
    yield '\n]'
  }
  yield '\n}\n'
}

export async function* ledgerCsv(
  context: FamilyContext,
  children: Child[],
): AsyncGenerator<string> {
  const { currency, timeZone } = context.family
  const t = translator(context.language)
  const options: Options = {
    record_delimiter: 'windows',
    quoted_string: true,
    // Only text is escaped, so amounts go in as numbers and -1.50 stays one.
    escape_formulas: true,
    cast: { number: (cents) => decimalText(cents, currency) },
  }
  // Without a byte order mark, Excel garbles names such as Zoë.
  yield stringify([LEDGER_COLUMNS.map((column) => t(`dataExport.ledger.${column}`))], {
    ...options,
    bom: true,
  })

  const balances = new Map<string, number>()
  for await (const entry of EXPORTED_TABLES.ledgerEntries(context)) {
    const balance = (balances.get(entry.childId) ?? 0) + entry.amountCents
    balances.set(entry.childId, balance)
    const row = {
      ...entry,
      date: dayAt(entry.createdAt, timeZone),
      time: timeAt(entry.createdAt, timeZone),
      child: nameOf(children, entry.childId),
      amount: entry.amountCents,
      note: formatEntryNote(entry, t),
      balance,
      currency,
    }
    yield stringify([LEDGER_COLUMNS.map((column) => row[column])], options)
  }
}
