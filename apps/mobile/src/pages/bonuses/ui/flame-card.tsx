import type { ReactNode } from 'react'
import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'
import type { Streak } from '@/entities/streak'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { Chip } from '@/shared/ui/chip'
import { Icon } from '@/shared/ui/icon'
import { Text } from '@/shared/ui/text'
import { TONES } from '@/shared/ui/tone'

function Standing({ streak: { currentStreak: count, heldBy } }: { streak: Streak }): ReactNode {
  const format = useFormat()
  // The count stops at a day that is still open, so showing it would look like a broken streak.
  if (heldBy || count === 0) {
    const held = heldBy?.state === 'waiting' ? 'waiting' : 'redo'
    const standing = heldBy ? held : 'start'
    const day = heldBy ? format.day(heldBy.day, 'full') : ''
    return (
      <View>
        <Text variant="section">{t(`streaks.${standing}.title`)}</Text>
        <Text variant="caption">{t(`streaks.${standing}.message`, { day })}</Text>
      </View>
    )
  }
  return (
    <View accessible role="img" aria-label={t('children.streak', { count })}>
      <Text variant="hero">{count}</Text>
      <Text variant="strong" tone="soft" className="-mt-1.5">
        {t('streaks.inARow', { count })}
      </Text>
    </View>
  )
}

export function FlameCard({ streak }: { streak: Streak }): ReactNode {
  const tone = streak.currentStreak > 0 || streak.heldBy ? 'warning' : 'soft'
  return (
    <Card className="flex-row items-center gap-5 p-5">
      <View
        className={twMerge('size-24 items-center justify-center rounded-full', TONES[tone].tint)}
      >
        <Icon name="flame" tone={tone} size={60} />
      </View>
      <View className="flex-1 gap-2">
        <Standing streak={streak} />
        {streak.bestStreak > 0 && (
          <View className="flex-row">
            <Chip icon="trophy" label={t('streaks.best', { count: streak.bestStreak })} />
          </View>
        )}
      </View>
    </Card>
  )
}
