import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { EmptyState } from '@/shared/ui/empty-state'
import type { Camera } from '../lib/camera/types'

/** Why there is no viewfinder, and how to get one. */
export function NoCamera({ camera }: { camera: Camera }): ReactNode {
  const { state, openSettings, restart } = camera
  const isDenied = state === 'denied'
  const advice = openSettings ? 'capture.denied.onPhone' : 'capture.denied.inBrowser'
  return (
    <EmptyState
      icon="videocam-off"
      tone="warning"
      title={t(isDenied ? 'capture.denied.title' : 'capture.unavailable.title')}
      message={t(isDenied ? advice : 'capture.unavailable.message')}
      action={{
        small: true,
        variant: 'secondary',
        className: 'mt-3 bg-card px-6',
        ...(isDenied && openSettings
          ? { label: t('capture.denied.openSettings'), onPress: openSettings }
          : { label: t('capture.tryCamera'), onPress: restart }),
      }}
    />
  )
}
