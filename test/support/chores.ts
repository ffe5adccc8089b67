import type { Client } from './client'

export const TUESDAY = '2027-01-05'
export const WEDNESDAY = '2027-01-06'
export const THURSDAY = '2027-01-07'
export const SATURDAY = '2027-01-09'

/** Daily, worth 2.00 and without proof, unless `fields` says otherwise. */
export function makeTask(parent: Client, children: Client[], fields: Record<string, unknown> = {}) {
  return parent.post('/tasks', {
    title: 'Make your bed',
    rewardCents: 200,
    childIds: children.map((child) => child.id),
    proofType: 'none',
    recurrence: 'daily',
    ...fields,
  })
}

/** What My Tasks shows today, or what is due from one day to another. */
export async function occurrencesOf(child: Client, from?: string, to = from): Promise<any[]> {
  return (
    await child.get(`/children/${child.id}/occurrences${from ? `?from=${from}&to=${to}` : ''}`)
  ).items
}

/** Sends in the first of today's tasks that is still to do and needs no proof. */
export async function submitNext(child: Client) {
  const next = (await occurrencesOf(child)).find(
    ({ status, proofType }) => status === 'todo' && proofType === 'none',
  )
  return child.post(`/occurrences/${next.id}/submit`, {})
}

/** All pages, newest first. */
export async function ledgerOf(child: Client, cursor = ''): Promise<any[]> {
  const { items, nextCursor } = await child.get(`/children/${child.id}/ledger?cursor=${cursor}`)
  return nextCursor ? [...items, ...(await ledgerOf(child, nextCursor))] : items
}

/** All of a child's occurrences, by due date. */
export function historyOf(child: Client) {
  return occurrencesOf(child, '2026-01-01', '2028-12-31')
}

/** The due dates of all of a child's occurrences, or of those with this status. */
export async function daysOf(child: Client, status?: string): Promise<string[]> {
  return (await historyOf(child))
    .filter((occurrence) => !status || occurrence.status === status)
    .map((occurrence) => occurrence.dueDate)
}
