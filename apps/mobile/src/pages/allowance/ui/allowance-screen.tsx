import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useAllowances } from '@/entities/allowance'
import { useFamily } from '@/entities/family'
import { AllowanceCard } from '@/features/edit-allowance'
import { StreakRulesSection } from '@/features/edit-streak-rules'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Columns } from '@/shared/ui/columns'
import { EmptyState } from '@/shared/ui/empty-state'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'

function Allowances(): ReactNode {
  const { children } = useFamily()
  if (children.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('allowance.noChildren.title')}
        message={t('allowance.noChildren.message')}
        action={{ label: t('children.add.title'), onPress: () => router.push('/children/new') }}
      />
    )
  }
  return (
    <Columns>
      {children.map((child) => (
        <AllowanceCard key={child.id} child={child} leading={<Avatar person={child} />} />
      ))}
    </Columns>
  )
}

export function AllowanceScreen(): ReactNode {
  return (
    <Screen wide exit="back" title={t('allowance.hubTitle')}>
      <Section title={t('ledger.kinds.allowance')}>
        <QueryState compact query={useAllowances()}>
          {() => <Allowances />}
        </QueryState>
      </Section>
      <StreakRulesSection />
    </Screen>
  )
}
