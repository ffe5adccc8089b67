import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { FamilyInput, FamilyPatch } from '@tidyjar/api/inputs/family'
import { createContext, use } from 'react'
import { api } from '@/shared/api/client'
import { hasCode } from '@/shared/lib/error-text'

export type Family = Schemas['Family']

export const FamilyContext = createContext<Family | null>(null)

/** The loaded family, on any screen of a parent's or a child's. */
export function useFamily(): Family {
  const family = use(FamilyContext)
  if (!family) throw new Error('useFamily needs a FamilyGate above it')
  return family
}

/** The data is null for a parent who has no family yet. */
export function useFamilyQuery(): UseQueryResult<Family | null> {
  return useQuery({
    queryKey: ['family'],
    queryFn: () =>
      dataOf(api.GET('/family')).catch((error: unknown) =>
        hasCode(error, 'NO_FAMILY') ? null : Promise.reject(error),
      ),
  })
}

export function useCreateFamily(): UseMutationResult<Family, Error, FamilyInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/family', { body })) })
}

export function useUpdateFamily(): UseMutationResult<Family, Error, FamilyPatch> {
  return useMutation({ mutationFn: (body) => dataOf(api.PATCH('/family', { body })) })
}
