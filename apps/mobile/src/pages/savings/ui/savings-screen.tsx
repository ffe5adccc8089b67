import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useMoneySummary } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { NotFoundScreen } from '@/shared/ui/not-found'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { GoalsSection } from './goals-section'
import { InterestSection } from './interest-section'
import { JarsSection } from './jars-section'

function ChildSavings({ child }: { child: Child }): ReactNode {
  return (
    <Screen
      exit="back"
      pageTitle={t('savings.link')}
      title={t('savings.title', { name: child.displayName })}
    >
      <JarsSection child={child} />
      <QueryState query={useMoneySummary(child.id)}>
        {({ goals, interest, savingsCents }) => (
          <>
            <GoalsSection child={child} goals={goals} />
            <InterestSection child={child} rule={interest} savingsCents={savingsCents} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}

export function SavingsScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>()
  const child = useFamily().children.find(({ id }) => id === params.id)
  return child ? <ChildSavings child={child} /> : <NotFoundScreen />
}
