import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export function useDeleteProof(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/proofs/{id}', { params: { path: { id } } })),
  })
}
