import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useReviews } from '@/entities/review'
import { t } from '@/shared/i18n'
import { FloatingTabs } from '@/widgets/tab-bar'

export function ParentTabs(): ReactNode {
  const waiting = useReviews().data?.total
  return (
    <FloatingTabs
      tabs={[
        { name: 'home', href: '/home', label: t('common.tabs.home'), icon: 'home' },
        {
          name: 'review',
          href: '/review',
          label: t('common.tabs.review'),
          icon: 'checkmark-done',
          badge: waiting,
        },
        { name: 'tasks', href: '/tasks', label: t('common.tabs.tasks'), icon: 'list' },
        { name: 'settings', href: '/settings', label: t('common.tabs.settings'), icon: 'settings' },
      ]}
      actions={[
        {
          label: t('common.tabs.newTask'),
          icon: 'add-circle',
          tone: 'primary',
          onPress: () => router.push('/tasks/new'),
        },
      ]}
    />
  )
}
