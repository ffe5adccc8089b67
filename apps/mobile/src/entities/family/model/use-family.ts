import {
  hashKey,
  useMutation,
  useQuery,
  type QueryFunctionContext,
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

async function loadFamily({ client, queryKey }: QueryFunctionContext): Promise<Family | null> {
  try {
    return await dataOf(api.GET('/family'))
  } catch (error) {
    if (!hasCode(error, 'NO_FAMILY')) throw error
    // A parent who has left or been removed keeps none of the family's data on the device.
    if (client.getQueryData(queryKey))
      client.removeQueries({ predicate: (query) => query.queryHash !== hashKey(queryKey) })
    return null
  }
}

/** The data is null for a parent who has no family. */
export function useFamilyQuery(): UseQueryResult<Family | null> {
  return useQuery({ queryKey: ['family'], queryFn: loadFamily })
}

export function useIsCurrencyFixed(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['currency-fixed'],
    queryFn: async () => (await dataOf(api.GET('/family/currency'))).fixed,
  })
}

export function useCreateFamily(): UseMutationResult<Family, Error, FamilyInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/family', { body })) })
}

export function useUpdateFamily(): UseMutationResult<Family, Error, FamilyPatch> {
  return useMutation({ mutationFn: (body) => dataOf(api.PATCH('/family', { body })) })
}
