import { useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

type Occurrence = Schemas['Occurrence']

/** `occurrence` is the one that the parent saw. The server refuses if it has changed since. */
export type Decision = { occurrence: Occurrence } & (
  | { action: 'approve' | 'mark-done' | 'excuse' }
  | { action: 'reject'; reason: string }
)

const mutationKey = ['decision']

export function useSendDecision(): UseMutationResult<Occurrence, Error, Decision> {
  return useMutation({
    mutationKey,
    mutationFn: (decision) => {
      const { id, submittedAt } = decision.occurrence
      const params = { path: { id } }
      return dataOf(
        decision.action === 'reject'
          ? api.POST('/occurrences/{id}/reject', {
              params,
              body: { submittedAt, reason: decision.reason },
            })
          : api.POST(`/occurrences/{id}/${decision.action}`, { params, body: { submittedAt } }),
      )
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
