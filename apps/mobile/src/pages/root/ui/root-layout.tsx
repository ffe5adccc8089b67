import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { queryClient } from '@/shared/api/query-client'
import { Theme } from '@/shared/config/theme'
import { t, useDeviceLocaleSync, useLanguageState } from '@/shared/i18n'
import { secureStorage } from '@/shared/lib/secure-storage'
import { DialogHost } from '@/shared/ui/dialog'
import { EmptyState } from '@/shared/ui/empty-state'
import { ToastHost } from '@/shared/ui/toast'
import { ConnectionPill } from '@/widgets/connection'
import { useStartup } from '../model/use-startup'
import { GuardedRoutes } from './guarded-routes'

export function RootLayout(): ReactNode {
  // Re-renders the components outside the navigator when the language changes.
  useLanguageState()
  useDeviceLocaleSync()
  if (!useStartup()) return null
  return (
    <QueryClientProvider client={queryClient}>
      <Theme>
        <View role="main" className="flex-1 bg-page">
          {secureStorage.isAvailable ? (
            <GuardedRoutes />
          ) : (
            <EmptyState
              icon="lock-closed"
              title={t('common.insecure.title')}
              message={t('common.insecure.message')}
            />
          )}
          <ConnectionPill />
          <ToastHost />
          <DialogHost />
        </View>
      </Theme>
    </QueryClientProvider>
  )
}
