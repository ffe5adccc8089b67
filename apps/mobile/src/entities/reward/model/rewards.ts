import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

/** The ledger entry of an approval or of a bonus. */
export type Reward = Schemas['LedgerEntry']

/** What a child has won since a moment and still has, newest first. */
export async function fetchRewardsSince(id: string, sinceMs: number): Promise<Reward[]> {
  const { items } = await dataOf(api.GET('/children/{id}/ledger', { params: { path: { id } } }))
  return items.filter(({ type, amountCents, refId, createdAt }, index) => {
    const isWon =
      type === 'task' ||
      ((type === 'bonus' || type === 'adjustment') && refId !== null && amountCents > 0)
    const isUndone = items
      .slice(0, index)
      .some((later) => later.refId === refId && later.amountCents <= 0)
    return isWon && !isUndone && Date.parse(createdAt) > sinceMs
  })
}
