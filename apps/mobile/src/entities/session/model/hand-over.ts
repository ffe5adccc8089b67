import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import { revokeSignIn } from '@/shared/api/access-token'
import { api } from '@/shared/api/client'
import { currentSignIn, updateSignIn } from '@/shared/api/session'
import { getDeviceIdentity } from './device-identity'

async function handOverDevice(childId: string): Promise<void> {
  const { email: parentEmail } = await dataOf(api.GET('/me'))
  const childSignIn = await dataOf(
    api.POST('/children/{id}/hand-over', {
      params: { path: { id: childId } },
      body: await getDeviceIdentity(),
    }),
  )
  const parentSignIn = currentSignIn()
  await updateSignIn(() => ({ ...childSignIn, handOver: { parentEmail } }))
  if (parentSignIn) await revokeSignIn(parentSignIn)
}

/** Replaces the parent's sign-in with a child's, leaving no parent token or cache on the device. */
export function useHandOver(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: handOverDevice })
}
