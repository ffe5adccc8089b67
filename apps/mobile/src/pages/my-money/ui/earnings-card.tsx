import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { EarnedWeek } from '@/entities/savings'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Bars, CHART_HEIGHT } from '@/shared/ui/bar-chart'
import { Card } from '@/shared/ui/card'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

const RECENT_WEEKS = ['myMoney.thisWeek', 'myMoney.lastWeek'] as const

export function EarningsCard({ weeks }: { weeks: EarnedWeek[] }): ReactNode {
  const format = useFormat()
  const [picked, setPicked] = useState(weeks.length - 1)
  const week = weeks[picked]
  if (!week) return null
  return (
    <Card className="pb-3">
      <View testID="earned" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">
          {t(RECENT_WEEKS[weeks.length - 1 - picked] ?? 'myMoney.weekOf', {
            day: format.day(week.monday, 'short'),
          })}
        </Text>
        <Text variant="section">{format.amount(week.earnedCents)}</Text>
      </View>
      <View role="radiogroup" aria-label={t('myMoney.chart')} className="-mx-2 flex-row">
        <Bars values={weeks.map(({ earnedCents }) => earnedCents)} picked={picked} />
        {/* The drawing is only a picture. These take the taps and speak to screen readers. */}
        {weeks.map(({ monday, earnedCents }, index) => {
          const day = format.day(monday, 'short')
          return (
            <Pressable
              key={monday}
              role="radio"
              aria-checked={index === picked}
              aria-label={t('myMoney.bar', { day, amount: format.amount(earnedCents) })}
              className="flex-1 rounded-xl"
              style={{ paddingTop: CHART_HEIGHT }}
              onPress={() => setPicked(index)}
            >
              <Text
                variant="tiny"
                tone={index === picked ? 'ink' : 'soft'}
                className="pt-1 text-center"
              >
                {day}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </Card>
  )
}
