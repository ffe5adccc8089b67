import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { AllowanceInput } from '@tidyjar/api/inputs/allowance'
import { api } from '@/shared/api/client'

export type AllowanceRule = Schemas['AllowanceRule']

export function useAllowances(): UseQueryResult<AllowanceRule[]> {
  return useQuery({
    queryKey: ['allowances'],
    queryFn: async () => (await dataOf(api.GET('/allowances'))).items,
  })
}

export function useSetAllowance(
  id: string,
): UseMutationResult<AllowanceRule, Error, AllowanceInput> {
  return useMutation({
    mutationFn: (body) =>
      dataOf(api.PUT('/children/{id}/allowance', { params: { path: { id } }, body })),
  })
}
