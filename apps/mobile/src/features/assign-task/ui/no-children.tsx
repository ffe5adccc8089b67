import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { EmptyState } from '@/shared/ui/empty-state'

export function NoChildren(): ReactNode {
  return (
    <EmptyState
      icon="people"
      title={t('tasks.noChildren.title')}
      message={t('tasks.noChildren.message')}
      action={{
        label: t('children.add.title'),
        icon: 'person-add',
        onPress: () => router.replace('/children/new'),
      }}
    />
  )
}
