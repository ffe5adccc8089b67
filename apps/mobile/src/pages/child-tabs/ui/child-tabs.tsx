import type { ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { FloatingTabs } from '@/widgets/tab-bar'

export function ChildTabs(): ReactNode {
  return (
    <FloatingTabs
      tabs={[
        { name: 'my-tasks', href: '/my-tasks', label: t('common.tabs.myTasks'), icon: 'checkbox' },
        { name: 'my-money', href: '/my-money', label: t('common.tabs.myMoney'), icon: 'wallet' },
        { name: 'bonuses', href: '/bonuses', label: t('common.tabs.bonuses'), icon: 'flame' },
      ]}
    />
  )
}
