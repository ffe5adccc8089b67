import type { ComponentType, ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { createLazyModule, useLazyModule } from '@/shared/lib/lazy-module'
import { EmptyState } from '@/shared/ui/empty-state'
import { Screen } from '@/shared/ui/screen'
import { Spinner } from '@/shared/ui/spinner'
import { View } from 'react-native'

type ScreenName = keyof typeof import('./screens-chunk')

export const lazyScreens = createLazyModule(() => import('./screens-chunk'))

function ChunkStatus({ hasFailed }: { hasFailed?: boolean }): ReactNode {
  return (
    <Screen>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('common.errors.UNREACHABLE')}
          action={{ label: t('common.retry'), onPress: lazyScreens.load }}
        />
      ) : (
        <View className="grow items-center justify-center">
          <Spinner large />
        </View>
      )}
    </Screen>
  )
}

export function createLazyScreen(name: ScreenName): ComponentType {
  return function LazyScreen(): ReactNode {
    const { module: screens, hasFailed } = useLazyModule(lazyScreens)
    const LoadedScreen = screens?.[name]
    return LoadedScreen ? <LoadedScreen /> : <ChunkStatus hasFailed={hasFailed} />
  }
}
