import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

export function MoneyCard({
  balanceCents,
  toEarnCents,
}: {
  balanceCents: number
  toEarnCents: number
}): ReactNode {
  const format = useFormat()
  return (
    <Pressable
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 rounded-3xl bg-primary p-4"
      onPress={() => router.navigate('/my-money')}
    >
      <View>
        <Text variant="caption" tone="onPrimary">
          {t('myTasks.balance')}
        </Text>
        <Text variant="title" tone="onPrimary">
          {format.amount(balanceCents)}
        </Text>
      </View>
      {toEarnCents > 0 && (
        <View className="grow items-end">
          <Text variant="caption" tone="onPrimary">
            {t('myTasks.toEarn')}
          </Text>
          <Text variant="heading" tone="onPrimary">
            {format.amount(toEarnCents)}
          </Text>
        </View>
      )}
    </Pressable>
  )
}
