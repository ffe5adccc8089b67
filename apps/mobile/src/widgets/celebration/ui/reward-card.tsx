import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import type { Reward } from '@/entities/reward'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import { Confetti } from './confetti'

const SHOWN_MS = 3000

export default function RewardCard({
  rewards,
  onEnd,
}: {
  rewards: Reward[]
  onEnd: () => void
}): ReactNode {
  const format = useFormat()
  const isStill = useReducedMotion()
  const scale = useSharedValue(isStill ? 1 : 0.5)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  // A bonus comes with an approval, and is the bigger news.
  const bonuses = rewards.filter(({ type }) => type === 'bonus')
  const isBonus = bonuses.length > 0
  const won = isBonus ? bonuses : rewards
  const title = t(`streaks.celebration.${isBonus ? 'bonus' : 'approved'}`, { count: won.length })
  const detail = (won.length === 1 && won[0]?.note) || ''
  const cents = won.reduce((sum, reward) => sum + reward.amountCents, 0)
  const amount = cents > 0 ? format.change(cents) : ''
  const announcement = t('streaks.celebration.announcement', { title, detail, amount })

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }))
    AccessibilityInfo.announceForAccessibility(announcement)
    const timer = setTimeout(onEnd, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [announcement, onEnd, scale])

  return (
    <>
      {!isStill && <Confetti />}
      <Animated.View style={[{ maxWidth: '100%' }, style]}>
        <Card className="min-w-56 items-center gap-1 border border-line p-6 shadow-float">
          <IconTile
            large
            name={isBonus ? 'flame' : 'checkmark-circle'}
            tone={isBonus ? 'warning' : 'success'}
          />
          <Text variant="heading" className="mt-2 text-center">
            {title}
          </Text>
          {detail ? (
            <Text tone="soft" className="text-center">
              {detail}
            </Text>
          ) : null}
          {amount ? (
            <Text variant="title" tone="success">
              {amount}
            </Text>
          ) : null}
        </Card>
      </Animated.View>
    </>
  )
}
