import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { t } from '../../i18n'
import { EmptyState } from '../empty-state'
import { Screen } from '../screen'

export function NotFoundScreen(): ReactNode {
  return (
    <Screen exit="back" title={t('common.appName')} pageTitle={t('common.notFound.title')}>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  )
}
