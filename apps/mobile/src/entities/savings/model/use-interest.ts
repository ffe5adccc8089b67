import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { InterestInput } from '@tidyjar/api/inputs/interest'
import { api } from '@/shared/api/client'

export type InterestRule = Schemas['InterestRule']

export function useSetInterest(
  childId: string,
): UseMutationResult<InterestRule, Error, InterestInput> {
  const params = { path: { id: childId } }
  return useMutation({
    mutationFn: (body) => dataOf(api.PUT('/children/{id}/interest', { params, body })),
  })
}
