import { projectInterest } from '@tidyjar/money'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { formatRate, type InterestRule } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Text } from '@/shared/ui/text'

const MONTH_COUNTS = [1, 6, 12]

export function InterestForecast({
  rule,
  savingsCents,
}: {
  rule: InterestRule
  savingsCents: number
}): ReactNode {
  const format = useFormat()
  if (!rule.nextDay) return null
  const day = format.day(rule.nextDay, 'short')
  return (
    <Card testID="interest-forecast">
      <Row
        leading={<IconTile name="trending-up" tone="success" />}
        title={t('interest.forecast.title')}
        caption={t('interest.forecast.caption', {
          rate: formatRate(rule.rateBasisPoints),
          cap: format.amount(rule.capCents),
        })}
      />
      {projectInterest(savingsCents, rule, 1) === 0 ? (
        <Text tone="soft">{t('interest.forecast.tooLittle')}</Text>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {MONTH_COUNTS.map((count) => (
            <View key={count} accessible className="min-w-[30%] grow">
              <Text variant="caption">
                {count === 1
                  ? t('interest.forecast.next', { day })
                  : t('interest.forecast.months', { count })}
              </Text>
              <Text variant="section" tone="success">
                {format.change(projectInterest(savingsCents, rule, count))}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  )
}
