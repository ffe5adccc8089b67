import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { ChildInput, ChildPatch, CodeDelivery } from '@tidyjar/api/inputs/child'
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

export function useEditChild(id: string): UseMutationResult<Child, Error, ChildPatch> {
  return useMutation({
    mutationFn: (body) => dataOf(api.PATCH('/children/{id}', { params: { path: { id } }, body })),
  })
}

export function useDeleteChild(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => dataOf(api.DELETE('/children/{id}', { params: { path: { id } } })),
  })
}

export function useRenewJoinCode(): UseMutationResult<JoinCode, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.POST('/children/{id}/join-code', { params: { path: { id } } })),
  })
}

export function useSendJoinCode(id: string): UseMutationResult<undefined, Error, CodeDelivery> {
  return useMutation({
    mutationFn: (body) =>
      dataOf(api.POST('/children/{id}/join-code/send', { params: { path: { id } }, body })),
  })
}
