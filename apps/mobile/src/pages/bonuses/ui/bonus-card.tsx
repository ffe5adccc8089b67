import type { ReactNode } from 'react'
import type { Streak } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

export function BonusCard({ bonus }: { bonus: Streak['bonuses'][number] }): ReactNode {
  const format = useFormat()
  const { days, daysLeft } = bonus
  const isWon = daysLeft === null && bonus.earned
  const title =
    daysLeft === null
      ? t(isWon ? 'streaks.earned' : 'streaks.nextStreak')
      : t('streaks.daysLeft', { count: daysLeft })
  return (
    <Card>
      <Row
        title={title}
        caption={t(bonus.repeatable ? 'streaks.repeats' : 'children.streak', { count: days })}
        leading={
          <IconTile
            name={isWon ? 'checkmark-circle' : 'gift'}
            tone={isWon ? 'success' : 'primary'}
          />
        }
        trailing={
          <Text variant="section" tone="success">
            {format.change(bonus.bonusCents)}
          </Text>
        }
      />
      {daysLeft !== null && <ProgressBar share={1 - daysLeft / days} label={title} />}
    </Card>
  )
}
