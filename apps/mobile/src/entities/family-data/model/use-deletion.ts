import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import { api } from '@/shared/api/client'
import { updateSignIn } from '@/shared/api/session'

export type Deletable = 'family' | 'account'

/** Either one ends this sign-in. */
export function useDeletion(what: Deletable): UseMutationResult<void, Error, { password: string }> {
  return useMutation({
    async mutationFn(body) {
      await dataOf(api.DELETE(what === 'family' ? '/family' : '/me', { body }))
      await updateSignIn(() => null)
    },
  })
}
