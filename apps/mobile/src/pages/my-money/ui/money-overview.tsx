import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { useMoneySummary, JarTiles, type Goal } from '@/entities/savings'
import { AddGoalButton, GoalList } from '@/features/edit-goals'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { QueryState } from '@/shared/ui/query-state'
import { ScreenTitle } from '@/shared/ui/screen'
import { HeroAmount } from '@/shared/ui/text'
import { EarningsCard } from './earnings-card'
import { InterestForecast } from './interest-forecast'
import { NextAllowance } from './next-allowance'
import { RequestSheet } from './request-sheet'
import { RequestStatus } from './request-status'

export function MoneyOverview({ child }: { child: Child }): ReactNode {
  const { balanceCents, jars, payoutRequest } = child
  const format = useFormat()
  const [requestDraft, setRequestDraft] = useState<{ goal?: Goal } | null>(null)
  const canRequest = balanceCents > 0 && !payoutRequest

  function renderGoalRequest(goal: Goal): ReactNode {
    return (
      canRequest && (
        <Button small label={t('goals.request')} onPress={() => setRequestDraft({ goal })} />
      )
    )
  }

  return (
    <>
      <View className="pt-3">
        <ScreenTitle variant="caption">{t('common.tabs.myMoney')}</ScreenTitle>
        <HeroAmount testID="balance">{format.amount(balanceCents)}</HeroAmount>
      </View>
      {jars && <JarTiles jars={jars} />}
      {balanceCents < 0 && <Banner message={t('myMoney.belowZero')} />}
      {payoutRequest && <RequestStatus request={payoutRequest} />}
      <QueryState compact query={useMoneySummary(child.id)}>
        {({ allowance, weeks, goals, interest, savingsCents, declinedRequest }) => (
          <>
            {!payoutRequest && declinedRequest && <RequestStatus request={declinedRequest} />}
            <GoalList goals={goals} renderReachedAction={renderGoalRequest} />
            <View className="flex-row flex-wrap gap-2.5">
              <AddGoalButton childId={child.id} />
              {canRequest && (
                <Button
                  small
                  variant="secondary"
                  icon="hand-right"
                  label={t('payoutRequests.ask')}
                  className="grow"
                  onPress={() => setRequestDraft({})}
                />
              )}
            </View>
            <EarningsCard weeks={weeks} />
            {allowance && <NextAllowance rule={allowance} />}
            {interest && <InterestForecast rule={interest} savingsCents={savingsCents} />}
          </>
        )}
      </QueryState>
      {requestDraft && (
        <RequestSheet
          child={child}
          goal={requestDraft.goal}
          onClose={() => setRequestDraft(null)}
        />
      )}
    </>
  )
}
