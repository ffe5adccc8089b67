import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useReviews } from '@/entities/review'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'

export function WaitingCard(): ReactNode {
  const format = useFormat()
  const queue = useReviews().data
  const oldest = queue?.items[0]?.submittedAt
  if (!oldest) return null
  return (
    <Pressable
      className="flex-row items-center gap-3 rounded-3xl bg-primary p-4"
      onPress={() => router.navigate('/review')}
    >
      <Icon name="images" tone="onPrimary" size={28} />
      <View className="flex-1">
        <Text variant="section" tone="onPrimary">
          {t('dashboard.waiting', { count: queue.total })}
        </Text>
        <Text variant="caption" tone="onPrimary">
          {t('dashboard.oldest', { when: format.instant(oldest) })}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="onPrimary" size={20} />
    </Pressable>
  )
}
