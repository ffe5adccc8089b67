import { router } from 'expo-router'
import { use, useEffect } from 'react'
import { t } from '@/shared/i18n'
import { NotifierContext, type Notice, type Notifier } from '@/shared/lib/notifier'
import { createStore, useStore } from '@/shared/lib/store'
import { useOnline } from '@/shared/lib/use-online'
import { showToast } from '@/shared/ui/toast'
import { saveSettings, useNotificationSettings } from './use-settings'

const isDenied = createStore(false)

async function register(notifier: Notifier): Promise<void> {
  const pushToken = await notifier.register()
  isDenied.set(pushToken === null)
  // A device that is denied leaves the token of the parent's other device alone.
  if (pushToken) await saveSettings({ pushToken })
}

function showNotice(notice: Notice): void {
  showToast({
    icon: 'notifications',
    message: t('notifications.notice', { ...notice }),
    action: { label: t('notifications.open'), onPress: () => router.navigate('/review') },
  })
}

/** Registers a parent's device and shows what arrives. Without a `Notifier` it does nothing. */
export function usePushNotices(): void {
  const notifier = use(NotifierContext)
  const isOnline = useOnline()
  const isWanted = useNotificationSettings(notifier !== undefined).data?.pushEnabled
  useEffect(() => {
    if (!notifier || !isWanted || !isOnline) return undefined
    // Tried again at the next start or reconnection. The badge doesn't depend on it.
    register(notifier).catch(() => undefined)
    return notifier.onReceive(showNotice)
  }, [notifier, isWanted, isOnline])
}

export function useIsPushDenied(): boolean {
  return useStore(isDenied)
}
