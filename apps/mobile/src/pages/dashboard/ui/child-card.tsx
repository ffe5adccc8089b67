import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Avatar } from '@/shared/ui/avatar'
import { CARD } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Pressable } from '@/shared/ui/pressable'
import { ProgressBar } from '@/shared/ui/progress-bar'
import { Text } from '@/shared/ui/text'

export function ChildCard({ child }: { child: Child }): ReactNode {
  const format = useFormat()
  const { dueToday, doneToday, currentStreak, pendingReviews } = child
  const progress =
    dueToday > 0
      ? t('dashboard.doneToday', { done: doneToday, due: dueToday })
      : t('dashboard.nothingToday')
  return (
    <Pressable
      className={twMerge(CARD, 'grow')}
      onPress={() => router.push(`/children/${child.id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Avatar person={child} />
        <View className="min-w-[6rem] flex-1">
          <Text variant="section" numberOfLines={2}>
            {child.displayName}
          </Text>
          <Text variant="caption">{progress}</Text>
        </View>
        <Text variant="heading">{format.amount(child.balanceCents)}</Text>
      </View>
      {dueToday > 0 && (
        <ProgressBar share={doneToday / dueToday} label={progress} color={child.avatarColor} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon="flame"
          tone={currentStreak > 0 ? 'warning' : 'soft'}
          label={
            currentStreak > 0
              ? t('children.streak', { count: currentStreak })
              : t(child.bestStreak > 0 ? 'dashboard.streakEnded' : 'dashboard.noStreak')
          }
        />
        {pendingReviews > 0 && (
          <Chip icon="camera" label={t('dashboard.toReview', { count: pendingReviews })} />
        )}
        {!child.active && <Chip icon="hand-left" tone="soft" label={t('settings.stopped')} />}
        {child.active && child.deviceIds.length === 0 && (
          <Chip icon="phone-portrait" tone="soft" label={t('dashboard.noDevice')} />
        )}
      </View>
    </Pressable>
  )
}
