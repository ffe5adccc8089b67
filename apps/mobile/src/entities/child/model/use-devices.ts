import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import { api } from '@/shared/api/client'

export type Device = Schemas['Device']

export function useDevices(id: string): UseQueryResult<{ items: Device[] }> {
  return useQuery({
    queryKey: ['devices', id],
    queryFn: () => dataOf(api.GET('/children/{id}/devices', { params: { path: { id } } })),
  })
}

export function useSignOutDevice(
  id: string,
  deviceId: string,
): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () =>
      dataOf(
        api.DELETE('/children/{id}/devices/{deviceId}', { params: { path: { id, deviceId } } }),
      ),
  })
}
