import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { ChildInput } from '@tidyjar/api/inputs/child'
import { api } from '@/shared/api/client'

export type Child = Schemas['Child']
export type JoinCode = Schemas['JoinCode']

export function useAddChild(): UseMutationResult<
  Child & { joinCode: JoinCode },
  Error,
  ChildInput
> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/children', { body })) })
}

export function useRenewJoinCode(): UseMutationResult<JoinCode, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.POST('/children/{id}/join-code', { params: { path: { id } } })),
  })
}
