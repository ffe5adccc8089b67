import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { queryClient } from '@/shared/api/query-client'
import { t } from '@/shared/i18n'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'

/** Shown after a render error, which would otherwise terminate the app on a phone. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function handleRetry(): void {
    // Cached data may have caused the error, and is restored at every start.
    queryClient.clear()
    void retry()
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title={t('common.loadFailed')}
        message={t('common.errors.UNEXPECTED')}
        action={{ label: t('common.retry'), onPress: handleRetry }}
      />
    </Screen>
  )
}
