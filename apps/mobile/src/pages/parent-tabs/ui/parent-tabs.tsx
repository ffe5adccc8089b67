import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { useReviews } from '@/entities/review'
import { AdjustmentSheet } from '@/features/adjust-balance'
import { PayoutSheet } from '@/features/record-payout'
import { t } from '@/shared/i18n'
import { usePendingRequests } from '@/widgets/payout-requests'
import { FloatingTabs } from '@/widgets/tab-bar'

const MONEY_ACTIONS = [
  { name: 'recordPayout', icon: 'cash', tone: 'success', Sheet: PayoutSheet },
  { name: 'adjustBalance', icon: 'swap-vertical', tone: 'warning', Sheet: AdjustmentSheet },
] as const

export function ParentTabs(): ReactNode {
  const waiting = (useReviews().data?.total ?? 0) + usePendingRequests().length
  const hasChildren = useFamily().children.length > 0
  const [opened, setOpened] = useState<(typeof MONEY_ACTIONS)[number]>()
  return (
    <>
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
          {
            name: 'settings',
            href: '/settings',
            label: t('common.tabs.settings'),
            icon: 'settings',
          },
        ]}
        actions={[
          {
            label: t('common.tabs.newTask'),
            icon: 'add-circle',
            tone: 'primary',
            onPress: () => router.push('/tasks/new'),
          },
          ...(hasChildren ? MONEY_ACTIONS : []).map((action) => ({
            ...action,
            label: t(`common.tabs.${action.name}`),
            onPress: () => setOpened(action),
          })),
        ]}
      />
      {opened && <opened.Sheet onClose={() => setOpened(undefined)} />}
    </>
  )
}
