import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { JoinInput, ResetInput, SignInInput, SignUpInput } from '@tidyjar/api/inputs/auth'
import { api, createMemberClient } from '@/shared/api/client'
import {
  currentMember,
  deviceSignIns,
  updateMemberSignIn,
  updateSignIn,
  type Member,
  type SignIn,
} from '@/shared/api/session'
import { useStore } from '@/shared/lib/store'
import { getDeviceIdentity } from './device-identity'
import { digestPin } from './pin'
import { isJoinedChild } from './profiles'

type JoinCredentials = Pick<JoinInput, 'code' | 'pin'>

function keep(signIn: SignIn): Promise<void> {
  return updateSignIn(() => signIn)
}

export function useMember(): Member | null {
  return useStore(currentMember)
}

/** Unlike `useMember`, this also rerenders when the tokens or the PIN attempts change. */
export function useActiveSignIn(): SignIn | undefined {
  const member = useMember()
  return useStore(deviceSignIns).find(({ memberId }) => memberId === member?.memberId)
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

async function joinDevice({ code, pin }: JoinCredentials): Promise<void> {
  const shared = deviceSignIns.get().some(isJoinedChild)
  const body = { code, pin, shared, ...(await getDeviceIdentity()) }
  const signIn = await dataOf(api.POST('/auth/join', { body }))
  await keep({ ...signIn, pinDigest: pin && (await digestPin(signIn.profile, pin)) })
}

export function useJoin(): UseMutationResult<void, Error, JoinCredentials> {
  return useMutation({ mutationFn: joinDevice })
}

export async function signOutMember(memberId: string): Promise<void> {
  // Offline, the device still deletes its tokens; the server's session then expires unused.
  await createMemberClient(memberId)
    .POST('/auth/logout')
    .catch(() => undefined)
  await updateMemberSignIn(memberId, () => null)
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const member = currentMember.get()
      if (member) await signOutMember(member.memberId)
    },
  })
}

export function useSignOutEverywhere(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => dataOf(api.DELETE('/me/sign-ins')).then(() => updateSignIn(() => null)),
  })
}
