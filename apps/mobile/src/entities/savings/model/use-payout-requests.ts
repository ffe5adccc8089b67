import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { DeclineInput, PayoutRequestInput } from '@tidyjar/api/inputs/payout-request'
import { api } from '@/shared/api/client'

export type PayoutRequest = Schemas['PayoutRequest']

export function useRequestPayout(): UseMutationResult<PayoutRequest, Error, PayoutRequestInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/payout-requests', { body })) })
}

export function useCancelRequest(id: string): UseMutationResult<PayoutRequest, Error, void> {
  return useMutation({
    mutationFn: () =>
      dataOf(api.POST('/payout-requests/{id}/cancel', { params: { path: { id } } })),
  })
}

export function useDeclineRequest(
  id: string,
): UseMutationResult<PayoutRequest, Error, DeclineInput> {
  return useMutation({
    mutationFn: (body) =>
      dataOf(api.POST('/payout-requests/{id}/decline', { params: { path: { id } }, body })),
  })
}
