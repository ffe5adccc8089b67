import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child } from '@/entities/child'
import { JarTiles } from '@/entities/savings'
import { AdjustmentSheet } from '@/features/adjust-balance'
import { PayoutSheet } from '@/features/record-payout'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { HeroAmount, Text } from '@/shared/ui/text'

export function BalanceCard({ child }: { child: Child }): ReactNode {
  const format = useFormat()
  const [sheet, setSheet] = useState<'payout' | 'adjustment' | null>(null)
  const handleClose = (): void => setSheet(null)
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption">{t('childDetail.balance')}</Text>
          {child.currentStreak > 0 && (
            <Chip
              icon="flame"
              tone="warning"
              label={t('children.streak', { count: child.currentStreak })}
            />
          )}
        </View>
        <HeroAmount>{format.amount(child.balanceCents)}</HeroAmount>
      </View>
      {child.jars && <JarTiles jars={child.jars} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          small
          label={t('common.tabs.recordPayout')}
          className="grow"
          onPress={() => setSheet('payout')}
        />
        <Button
          small
          variant="secondary"
          label={t('common.tabs.adjustBalance')}
          className="grow"
          onPress={() => setSheet('adjustment')}
        />
      </View>
      {sheet === 'payout' && <PayoutSheet childId={child.id} onClose={handleClose} />}
      {sheet === 'adjustment' && <AdjustmentSheet childId={child.id} onClose={handleClose} />}
    </Card>
  )
}
