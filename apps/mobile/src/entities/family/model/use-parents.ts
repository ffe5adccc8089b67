import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'
import type { Family } from './use-family'

export type Parent = Schemas['Parent']
export type Invite = Schemas['Invite']
export type SentInvite = Invite & { code: string }

export function useParents(): UseQueryResult<Parent[]> {
  return useQuery({
    queryKey: ['parents'],
    queryFn: async () => (await dataOf(api.GET('/family/parents'))).items,
  })
}

export function useRemoveParent(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/family/parents/{id}', { params: { path: { id } } })),
  })
}

export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: ['invites'],
    queryFn: async () => (await dataOf(api.GET('/family/invites'))).items,
  })
}

export function useInviteParent(): UseMutationResult<SentInvite, Error, { email: string }> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/family/invites', { body })) })
}

export function useCancelInvite(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/family/invites/{id}', { params: { path: { id } } })),
  })
}

export function useAcceptInvite(): UseMutationResult<Family, Error, { code: string }> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/family/invites/accept', { body })) })
}
