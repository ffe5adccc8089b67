import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { LedgerList, useMoneySummary } from '@/entities/ledger'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Banner } from '@/shared/ui/banner'
import { QueryState } from '@/shared/ui/query-state'
import { Screen } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'
import { EarningsCard } from './earnings-card'
import { NextAllowance } from './next-allowance'

function Overview({ child }: { child: Child }): ReactNode {
  const format = useFormat()
  return (
    <>
      <View className="pt-3">
        <Text role="heading" variant="caption">
          {t('common.tabs.myMoney')}
        </Text>
        <Text testID="balance" variant="hero">
          {format.amount(child.balanceCents)}
        </Text>
      </View>
      {child.balanceCents < 0 && <Banner message={t('myMoney.belowZero')} />}
      <QueryState query={useMoneySummary(child.id)}>
        {({ allowance, weeks }) => (
          <>
            {allowance && <NextAllowance rule={allowance} />}
            <EarningsCard weeks={weeks} />
          </>
        )}
      </QueryState>
    </>
  )
}

export function MyMoneyScreen(): ReactNode {
  // A child's family lists only that child.
  const [child] = useFamily().children
  return (
    <Screen scroll={false}>
      {child && <LedgerList childId={child.id} header={<Overview child={child} />} />}
    </Screen>
  )
}
