import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useEffect, useRef } from 'react'
import { useFamily } from '@/entities/family'
import { useMoneySummary, isGoalReached, type Goal } from '@/entities/savings'

// Stored in the query cache because that is persisted per member and cleared at sign-out.
const CELEBRATED_KEY = ['celebrated-goal-ids']

/** The first reached goal that this device has not celebrated yet. */
export function useReachedGoal(): { goal: Goal | undefined; markCelebrated: () => void } {
  const queryClient = useQueryClient()
  const [child] = useFamily().children
  const { data: summary, refetch } = useMoneySummary(child?.id ?? '', { enabled: false })
  const celebratedIds = useQuery<string[]>({ queryKey: CELEBRATED_KEY, queryFn: skipToken }).data

  // Outside My Money, the summary is fetched only when savings increase.
  const savingsCents = child?.jars?.saveCents ?? child?.balanceCents ?? 0
  const previousCents = useRef(savingsCents)
  useEffect(() => {
    if (savingsCents > previousCents.current) void refetch({ cancelRefetch: false })
    previousCents.current = savingsCents
  }, [savingsCents, refetch])

  const goal = summary?.goals.find(
    (other) => isGoalReached(other) && !celebratedIds?.includes(other.id),
  )
  const goalId = goal?.id
  const markCelebrated = useCallback(() => {
    if (goalId) queryClient.setQueryData<string[]>(CELEBRATED_KEY, (ids = []) => [...ids, goalId])
  }, [queryClient, goalId])
  return { goal, markCelebrated }
}
