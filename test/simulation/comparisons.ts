import { formatInstant } from './commands/command'
import type { Device } from './device'
import { addDays } from './model/calendar'
import { sumEntries } from './model/ledger'
import type { Child, Family, Occurrence } from './model/state'
import { computeStreaks } from './model/streaks'

/** Compares two multisets of lines, and throws with those that only one side has. */
function compareLines(subject: string, modelLines: string[], serverLines: string[]): void {
  const serverOnly = [...serverLines]
  const differences = []
  for (const line of modelLines) {
    const index = serverOnly.indexOf(line)
    if (index === -1) differences.push(`  model:  ${line}`)
    else serverOnly.splice(index, 1)
  }
  differences.push(...serverOnly.map((line) => `  server: ${line}`))
  if (differences.length > 0) throw new Error([`Mismatch in ${subject}`, ...differences].join('\n'))
}

async function fetchAllPages(device: Device, path: string, query = {}): Promise<any[]> {
  const { items, nextCursor } = await device.fetchBody(`${path}?${new URLSearchParams(query)}`)
  if (!nextCursor) return items
  return [...items, ...(await fetchAllPages(device, path, { ...query, cursor: nextCursor }))]
}

/** Compares each child's balance, jars, streaks and review count, with one request. */
export async function compareSummaries(family: Family, parent: Device): Promise<void> {
  const formatSummary = (child: any) =>
    `${child.displayName}: balance ${child.balanceCents}, ` +
    `jars ${child.jars && [child.jars.spendCents, child.jars.saveCents, child.jars.giveCents]}, ` +
    `streak ${child.currentStreak}, best ${child.bestStreak}, reviews ${child.pendingReviews}`
  const expected = family.children.map((child) => {
    const totals = sumEntries(child.ledger)
    return {
      displayName: child.name,
      balanceCents: totals.balanceCents,
      jars: child.percentages ? totals : null,
      ...computeStreaks(family, child),
      pendingReviews: family.occurrences.filter(
        (occurrence) => occurrence.child === child && occurrence.state.status === 'submitted',
      ).length,
    }
  })
  const { children } = await parent.fetchBody('/family')
  compareLines('GET /family', expected.map(formatSummary), children.map(formatSummary))
}

/** Times are compared to the minute, since a request or the sweep after it may write an entry. */
export async function compareLedgers(family: Family, parent: Device): Promise<void> {
  const formatEntry = ({ createdAt, type, amountCents, saveCents, giveCents }: any) =>
    `${formatInstant(createdAt).slice(0, 16)} ${type} ${amountCents}, save ${saveCents}, give ${giveCents}`
  for (const child of family.children) {
    const entries = await fetchAllPages(parent, `/children/${child.id}/ledger`)
    compareLines(`${child.name}'s ledger`, child.ledger.map(formatEntry), entries.map(formatEntry))
  }
}

function isListedFor(occurrence: Occurrence, child: Child): boolean {
  if (occurrence.child) return occurrence.child === child
  return occurrence.state.status === 'todo' && occurrence.task.childIds.includes(child.id)
}

function formatOccurrence({ id, dueDate, title, status, rewardCents, expiresAt }: any): string {
  const isOpen = status === 'todo' || status === 'rejected'
  const deadline = isOpen ? ` until ${formatInstant(expiresAt)}` : ''
  return `${dueDate} ${title} ${status}${deadline}, reward ${rewardCents}, id ${id}`
}

function formatModelOccurrence(occurrence: Occurrence): string {
  return formatOccurrence({ ...occurrence, ...occurrence.state, title: occurrence.task.title })
}

export function compareOccurrenceReply(occurrence: Occurrence, replyBody: unknown): void {
  compareLines('the reply', [formatModelOccurrence(occurrence)], [formatOccurrence(replyBody)])
}

/** Compares the occurrences due on `from` or later. New ones in the model get the server's ids. */
export async function compareOccurrences(
  family: Family,
  parent: Device,
  from: string,
): Promise<void> {
  for (const child of family.children) {
    const range = { from, to: addDays(family.today, 14) }
    const actual = await fetchAllPages(parent, `/children/${child.id}/occurrences`, range)
    const expected = family.occurrences.filter(
      (occurrence) => occurrence.dueDate >= from && isListedFor(occurrence, child),
    )
    const unmatched = actual.filter(({ id }) => !expected.some((other) => other.id === id))
    for (const occurrence of expected)
      occurrence.id ??= unmatched.find(
        ({ taskId, dueDate }) => taskId === occurrence.task.id && dueDate === occurrence.dueDate,
      )?.id
    compareLines(
      `${child.name}'s occurrences`,
      expected.map(formatModelOccurrence),
      actual.map(formatOccurrence),
    )
  }
}
