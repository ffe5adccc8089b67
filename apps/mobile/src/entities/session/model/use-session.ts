import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { JoinInput, ResetInput, SignInInput, SignUpInput } from '@tidyjar/api/inputs/auth'
import { api } from '@/shared/api/client'
import { currentMember, updateSignIn, type Member, type SignIn } from '@/shared/api/session'
import { getDeviceId } from '@/shared/lib/device-id'
import { useStore } from '@/shared/lib/store'

function keep(signIn: SignIn): Promise<void> {
  return updateSignIn(() => signIn)
}

export function useMember(): Member | null {
  return useStore(currentMember)
}

export function useSignUp(): UseMutationResult<void, Error, SignUpInput> {
  return useMutation({
    mutationFn: (body) => dataOf(api.POST('/auth/register', { body })).then(keep),
  })
}

export function useSignIn(): UseMutationResult<void, Error, SignInInput> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/auth/login', { body })).then(keep) })
}

export function useRequestReset(): UseMutationResult<undefined, Error, { email: string }> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/auth/forgot-password', { body })) })
}

export function useResetPassword(): UseMutationResult<void, Error, ResetInput> {
  return useMutation({
    mutationFn: (body) => dataOf(api.POST('/auth/reset-password', { body })).then(keep),
  })
}

export function useJoin(): UseMutationResult<void, Error, Omit<JoinInput, 'deviceId'>> {
  return useMutation({
    mutationFn: async (input) =>
      dataOf(api.POST('/auth/join', { body: { ...input, deviceId: await getDeviceId() } })).then(
        keep,
      ),
  })
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      // Offline, the device still forgets its tokens; the server's record then lapses unused.
      await api.POST('/auth/logout').catch(() => undefined)
      await updateSignIn(() => null)
    },
  })
}

export function useSignOutEverywhere(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => dataOf(api.DELETE('/me/sign-ins')).then(() => updateSignIn(() => null)),
  })
}
