import type { NotificationPatch } from '@tidyjar/api/inputs/notification'
import { eq } from 'drizzle-orm'
import { seal, unseal } from '../crypto/cipher'
import { notificationSettings } from './schema/notifications'
import type { Store } from './store'

export type NotificationSettings = Required<NotificationPatch>

export async function readNotificationSettings(
  store: Store,
  parentId: string,
): Promise<NotificationSettings> {
  const [row] = await store.db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.parentId, parentId))
  return {
    emailEnabled: row?.emailEnabled ?? true,
    pushEnabled: row?.pushEnabled ?? true,
    pushToken: row?.pushToken ? unseal(store.keys.accounts, row.pushToken).toString() : null,
  }
}

export async function saveNotificationSettings(
  store: Store,
  parentId: string,
  { pushToken, ...toggles }: NotificationPatch,
): Promise<void> {
  const values = {
    ...toggles,
    parentId,
    pushToken: typeof pushToken === 'string' ? seal(store.keys.accounts, pushToken) : pushToken,
  }
  await store.db
    .insert(notificationSettings)
    .values(values)
    .onConflictDoUpdate({ target: notificationSettings.parentId, set: values })
}
