import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { GoalInput } from '@tidyjar/api/inputs/goal'
import { api } from '@/shared/api/client'

export type Goal = Schemas['GoalProgress']

export function isGoalReached(goal: Goal): boolean {
  return goal.savedCents >= goal.priceCents
}

/** Edits the goal `goalId`, or adds a goal for `childId` if `goalId` is undefined. */
export function useSaveGoal(
  childId: string,
  goalId: string | undefined,
): UseMutationResult<void, Error, GoalInput & { prioritize: boolean }> {
  return useMutation({
    async mutationFn({ prioritize, ...body }) {
      const { id } = await dataOf(
        goalId
          ? api.PATCH('/goals/{id}', { params: { path: { id: goalId } }, body })
          : api.POST('/children/{id}/goals', { params: { path: { id: childId } }, body }),
      )
      if (prioritize) await dataOf(api.POST('/goals/{id}/prioritize', { params: { path: { id } } }))
    },
  })
}

export function useRemoveGoal(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/goals/{id}', { params: { path: { id } } })),
  })
}
