import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { twMerge } from 'tailwind-merge'
import type { Child } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Icon } from '@/shared/ui/icon'
import { Pressable } from '@/shared/ui/pressable'
import { Text } from '@/shared/ui/text'
import { TONES } from '@/shared/ui/tone'

export function StreakFlame({ child }: { child: Child }): ReactNode {
  const { today } = useFormat()
  const count = child.currentStreak
  // A run whose first day awaits review has the length 0, which would look like a broken streak.
  const isOnHold = count === 0 && (child.streakOpenDay ?? today) < today && child.pendingReviews > 0
  const tone = count > 0 || isOnHold ? 'warning' : 'soft'
  return (
    <Pressable
      aria-label={isOnHold ? t('myTasks.streak.onHold') : t('children.streak', { count })}
      className={twMerge(
        'min-h-11 flex-row items-center gap-1 rounded-full px-3.5',
        TONES[tone].tint,
      )}
      onPress={() => router.navigate('/bonuses')}
    >
      <Icon name="flame" tone={tone} size={20} />
      {isOnHold ? (
        <Icon name="time" tone={tone} size={20} />
      ) : (
        <Text variant="section" tone={tone}>
          {count}
        </Text>
      )}
    </Pressable>
  )
}
