import { useEffect, useRef } from 'react'
import { useFamilyQuery } from '@/entities/family'
import { fetchRewardsSince, type Reward } from '@/entities/reward'
import { clockDifferenceMs } from '@/shared/api/server-clock'

/** Covers the time that a reply was on its way, and the error in the clock's difference. */
const MARGIN_MS = 5000

/**
 * Reads the ledger only when the balance rises or a review ends. The saved family is shown first
 * after a start, so what was approved while the app was closed is noticed too.
 */
export function useNewRewards(onRewards: (rewards: Reward[]) => void): void {
  const { data, dataUpdatedAt } = useFamilyQuery()
  const child = data?.children[0]
  const seen = useRef({ child, dataUpdatedAt })
  const celebratedMs = useRef(0)

  useEffect(() => {
    const { child: before, dataUpdatedAt: seenAt } = seen.current
    seen.current = { child, dataUpdatedAt }
    if (!child || !before) return
    if (child.balanceCents <= before.balanceCents && child.pendingReviews >= before.pendingReviews)
      return

    fetchRewardsSince(child.id, seenAt + clockDifferenceMs.get() - MARGIN_MS).then(
      (recent) => {
        const rewards = recent.filter(
          ({ createdAt }) => Date.parse(createdAt) > celebratedMs.current,
        )
        if (!rewards[0]) return
        celebratedMs.current = Date.parse(rewards[0].createdAt)
        onRewards(rewards)
      },
      // The money shows either way, so a lost celebration is not worth an error.
      () => undefined,
    )
  }, [child, dataUpdatedAt, onRewards])
}
