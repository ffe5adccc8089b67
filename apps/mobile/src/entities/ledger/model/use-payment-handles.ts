import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { PaymentHandles } from '@tidyjar/api/inputs/payment-handles'
import { api } from '@/shared/api/client'

export function useHandles(id: string): UseQueryResult<PaymentHandles> {
  return useQuery({
    queryKey: ['payment-handles', id],
    queryFn: () => dataOf(api.GET('/children/{id}/payment-handles', { params: { path: { id } } })),
  })
}

export function useSaveHandles(
  id: string,
): UseMutationResult<PaymentHandles, Error, Partial<PaymentHandles>> {
  return useMutation({
    mutationFn: (body) =>
      dataOf(api.PATCH('/children/{id}/payment-handles', { params: { path: { id } }, body })),
  })
}
