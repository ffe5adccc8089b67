import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import { api } from '@/shared/api/client'
import type { Occurrence } from './use-occurrences'

/** A child's action that is never queued offline, because a sibling or a parent may act first. */
export function useOccurrenceAction(
  action: 'claim' | 'give-back' | 'take-back',
): UseMutationResult<Occurrence, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      dataOf(api.POST(`/occurrences/{id}/${action}`, { params: { path: { id } } })),
  })
}
