import { lazy, Suspense, useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Reward } from '@/entities/reward'
import { useNewRewards } from '../model/use-new-rewards'

// Reanimated is large, and the first screen doesn't need it.
const RewardCard = lazy(() => import('./reward-card'))

/** Cheers for an approval or a bonus, over whichever screen is open. Taps pass through it. */
export function Celebration(): ReactNode {
  const [rewards, setRewards] = useState<Reward[]>([])
  useNewRewards(setRewards)
  const handleEnd = useCallback(() => setRewards([]), [])
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center overflow-hidden p-8"
      style={{ pointerEvents: 'none' }}
    >
      <Suspense>
        {rewards[0] && <RewardCard key={rewards[0].id} rewards={rewards} onEnd={handleEnd} />}
      </Suspense>
    </View>
  )
}
