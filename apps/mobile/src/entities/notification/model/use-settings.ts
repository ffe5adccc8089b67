import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { dataOf, type Schemas } from '@tidyjar/api'
import type { NotificationPatch } from '@tidyjar/api/inputs/notification'
import { api } from '@/shared/api/client'

type Settings = Schemas['NotificationSettings']

export function saveSettings(body: NotificationPatch): Promise<Settings> {
  return dataOf(api.PATCH('/me/notifications', { body }))
}

export function useNotificationSettings(enabled = true): UseQueryResult<Settings> {
  return useQuery({
    queryKey: ['notification-settings'],
    queryFn: () => dataOf(api.GET('/me/notifications')),
    enabled,
  })
}

export function useUpdateNotificationSettings(): UseMutationResult<
  Settings,
  Error,
  NotificationPatch
> {
  // The scope sends quick taps one after another, so the last one wins.
  return useMutation({ mutationFn: saveSettings, scope: { id: 'notification-settings' } })
}
