import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { StreakRuleInput } from '@tidyjar/api/inputs/streak-rule'
import { api } from '@/shared/api/client'

export type StreakRule = Schemas['StreakRule']

export function useStreakRules(): UseQueryResult<StreakRule[]> {
  return useQuery({
    queryKey: ['streak-rules'],
    queryFn: async () => (await dataOf(api.GET('/streak-rules'))).items,
  })
}

/** Without an id, it adds a rule. */
export function useSaveStreakRule(
  id?: string,
): UseMutationResult<StreakRule, Error, StreakRuleInput> {
  return useMutation({
    mutationFn: (body) =>
      dataOf(
        id
          ? api.PATCH('/streak-rules/{id}', { params: { path: { id } }, body })
          : api.POST('/streak-rules', { body }),
      ),
  })
}

export function useRemoveStreakRule(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/streak-rules/{id}', { params: { path: { id } } })),
  })
}
