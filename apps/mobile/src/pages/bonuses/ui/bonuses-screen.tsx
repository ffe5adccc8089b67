import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { useStreak, type Streak } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { Banner } from '@/shared/ui/banner'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { Section } from '@/shared/ui/section'
import { BonusCard } from './bonus-card'
import { FlameCard } from './flame-card'
import { StreakCalendar } from './streak-calendar'

function nearestFirst(bonuses: Streak['bonuses']): Streak['bonuses'] {
  const never = Number.MAX_SAFE_INTEGER
  return [...bonuses].sort((a, b) => (a.daysLeft ?? never) - (b.daysLeft ?? never))
}

function Bonuses({ childId }: { childId: string }): ReactNode {
  return (
    <QueryState query={useStreak(childId)}>
      {(streak) => (
        <>
          <FlameCard streak={streak} />
          <Section title={t('streaks.nextBonus')}>
            {streak.bonuses.length === 0 && <Banner icon="gift" message={t('streaks.noBonuses')} />}
            {nearestFirst(streak.bonuses).map((bonus) => (
              <BonusCard key={bonus.ruleId} bonus={bonus} />
            ))}
          </Section>
          <Section title={t('streaks.lastWeeks')}>
            <StreakCalendar days={streak.days} />
          </Section>
        </>
      )}
    </QueryState>
  )
}

export function BonusesScreen(): ReactNode {
  const [child] = useFamily().children
  return <Screen title={t('common.tabs.bonuses')}>{child && <Bonuses childId={child.id} />}</Screen>
}
