import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { PauseInput } from '@tidyjar/api/inputs/pause'
import { api } from '@/shared/api/client'

export type Pause = Schemas['Pause']

/** A null `childId` pauses the whole family. */
type PauseDraft = PauseInput & Pick<Pause, 'childId'>

export function usePauses(): UseQueryResult<Pause[]> {
  return useQuery({
    queryKey: ['pauses'],
    queryFn: async () => (await dataOf(api.GET('/pauses'))).items,
  })
}

export function useAddPause(): UseMutationResult<Pause, Error, PauseDraft> {
  return useMutation({
    mutationFn: ({ childId, ...body }) =>
      dataOf(
        childId
          ? api.POST('/children/{id}/pauses', { params: { path: { id: childId } }, body })
          : api.POST('/family/pauses', { body }),
      ),
  })
}

export function useRemovePause(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => dataOf(api.DELETE('/pauses/{id}', { params: { path: { id } } })),
  })
}
