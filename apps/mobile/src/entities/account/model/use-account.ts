import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { EmailChangeInput, PasswordChangeInput, ProfileInput } from '@tidyjar/api/inputs/auth'
import { api } from '@/shared/api/client'

type Account = Schemas['Account']

export function useParentAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: () => dataOf(api.GET('/me')) })
}

export function useEditProfile(): UseMutationResult<Account, Error, ProfileInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.PATCH('/me', { body })) })
}

export function useChangePassword(): UseMutationResult<undefined, Error, PasswordChangeInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.PUT('/me/password', { body })) })
}

/** If the account comes back with its old address, the new one waits for `useConfirmEmail`. */
export function useChangeEmail(): UseMutationResult<Account, Error, EmailChangeInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.PUT('/me/email', { body })) })
}

export function useConfirmEmail(): UseMutationResult<Account, Error, { code: string }> {
  return useMutation({ mutationFn: (body) => dataOf(api.PUT('/me/email/confirmation', { body })) })
}
