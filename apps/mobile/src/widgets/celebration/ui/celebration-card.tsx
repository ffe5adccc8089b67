import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import type { CelebrationContent } from '../model/content'
import { Confetti } from './confetti'

const SHOWN_MS = 3000

export default function CelebrationCard({
  icon,
  tone,
  title,
  detail,
  amount,
  onEnd,
}: CelebrationContent & { onEnd: () => void }): ReactNode {
  const isStill = useReducedMotion()
  const scale = useSharedValue(isStill ? 1 : 0.5)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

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
          <IconTile large name={icon} tone={tone} />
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
