import type { NotificationPatch } from '@tidyjar/api/inputs/notification'
import {
  readNotificationSettings,
  saveNotificationSettings,
  type NotificationSettings,
} from '../repository/notification-settings'
import type { AccountContext } from './access'

export function viewNotificationSettings(context: AccountContext): Promise<NotificationSettings> {
  return readNotificationSettings(context, context.actor.id)
}

export async function changeNotificationSettings(
  context: AccountContext,
  patch: NotificationPatch,
): Promise<NotificationSettings> {
  await saveNotificationSettings(context, context.actor.id, patch)
  return viewNotificationSettings(context)
}
