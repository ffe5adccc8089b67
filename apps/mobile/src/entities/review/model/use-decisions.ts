import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

type Occurrence = Schemas['Occurrence']

/** `occurrence` is the one that the parent saw. The server refuses if it has changed since. */
export type Decision = { occurrence: Occurrence } & (
  | { action: 'mark-done' | 'excuse' }
  | { action: 'approve'; praise?: string }
  | { action: 'reject'; reason: string }
)

const mutationKey = ['decision']

function postDecision(decision: Decision): Promise<Occurrence> {
  const { id, submittedAt } = decision.occurrence
  const params = { path: { id } }
  if (decision.action === 'approve') {
    const body = { submittedAt, praise: decision.praise }
    return dataOf(api.POST('/occurrences/{id}/approve', { params, body }))
  }
  if (decision.action === 'reject') {
    const body = { submittedAt, reason: decision.reason }
    return dataOf(api.POST('/occurrences/{id}/reject', { params, body }))
  }
  return dataOf(api.POST(`/occurrences/{id}/${decision.action}`, { params, body: { submittedAt } }))
}

export function useSendDecision(): UseMutationResult<Occurrence, Error, Decision> {
  return useMutation({ mutationKey, mutationFn: postDecision })
}

export function useSendBulkApproval(): UseMutationResult<
  Schemas['BulkApproval'],
  Error,
  { occurrences: Occurrence[]; praise?: string }
> {
  return useMutation({
    mutationFn: ({ occurrences, praise }) => {
      const items = occurrences.flatMap(({ id, submittedAt }) =>
        submittedAt ? { id, submittedAt } : [],
      )
      return dataOf(api.POST('/reviews/approve', { body: { items, praise } }))
    },
  })
}

/** The occurrences whose decisions are on their way to the server. */
export function useIdsBeingDecided(): string[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as Decision).occurrence.id,
  })
}

export function useSendUndo(): UseMutationResult<
  Occurrence,
  Error,
  { occurrence: Occurrence; unlessBonusLost: boolean }
> {
  return useMutation({
    mutationFn: ({ occurrence: { id, submittedAt, decidedAt }, unlessBonusLost }) =>
      dataOf(
        api.POST('/occurrences/{id}/undo', {
          params: { path: { id } },
          body: { submittedAt, decidedAt, unlessBonusLost },
        }),
      ),
  })
}
