import { formatShortAmount } from '@tidyjar/money'
import type { PropsWithChildren, ReactNode } from 'react'
import { isGoalReached, type Goal } from '@/entities/savings'
import { LOCALE, t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'
import { describeProgress } from '../model/describe-progress'

type Props = PropsWithChildren<{ goal: Goal; onPress: () => void }>

export function GoalCard({ goal, onPress, children }: Props): ReactNode {
  const format = useFormat()
  const progress = t('goals.progress', {
    saved: formatShortAmount(goal.savedCents, format.currency, LOCALE),
    price: formatShortAmount(goal.priceCents, format.currency, LOCALE),
  })
  return (
    <Card testID="goal">
      <Row
        leading={<IconTile name={goal.icon} tone="success" />}
        title={goal.name}
        caption={describeProgress(goal, format)}
        trailing={
          <Text variant="strong" tone={isGoalReached(goal) ? 'success' : 'ink'}>
            {progress}
          </Text>
        }
        onPress={onPress}
      />
      <ProgressBar
        share={goal.savedCents / goal.priceCents}
        label={goal.name}
        fillClassName="bg-success"
      />
      {children}
    </Card>
  )
}
