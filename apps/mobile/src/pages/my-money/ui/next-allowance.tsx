import type { ReactNode } from 'react'
import type { AllowanceRule } from '@/entities/allowance'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

export function NextAllowance({ rule }: { rule: AllowanceRule }): ReactNode {
  const format = useFormat()
  if (!rule.nextDay) return null
  return (
    <Card>
      <Row
        leading={<IconTile name="calendar" />}
        title={t('myMoney.nextAllowance')}
        caption={format.relativeDay(rule.nextDay)}
        trailing={<Text variant="section">{format.amount(rule.amountCents)}</Text>}
      />
    </Card>
  )
}
