import { useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Reward } from '@/entities/reward'
import { useFormat } from '@/shared/lib/format'
import { describeGoal, describeRewards } from '../model/content'
import { useNewRewards } from '../model/use-new-rewards'
import { useReachedGoal } from '../model/use-reached-goal'
import { CelebrationCard } from './celebration-card'

/** An overlay for new rewards, and then for a reached goal. Taps pass through it. */
export function Celebration(): ReactNode {
  const [rewards, setRewards] = useState<Reward[]>([])
  useNewRewards(setRewards)
  const { goal, markCelebrated } = useReachedGoal()
  const format = useFormat()
  const handleEnd = useCallback(() => setRewards([]), [])
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center overflow-hidden p-8"
      style={{ pointerEvents: 'none' }}
    >
      {rewards[0] && (
        <CelebrationCard
          key={rewards[0].id}
          {...describeRewards(rewards, format)}
          onEnd={handleEnd}
        />
      )}
      {rewards.length === 0 && goal && (
        <CelebrationCard key={goal.id} {...describeGoal(goal, format)} onEnd={markCelebrated} />
      )}
    </View>
  )
}
