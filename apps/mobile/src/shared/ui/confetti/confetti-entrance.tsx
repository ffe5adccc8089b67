import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { Confetti } from './confetti'

/** Scales `children` in over confetti. With reduced motion, it only shows them. */
export function ConfettiEntrance({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion()
  const scale = useSharedValue(isMotionReduced ? 1 : 0.5)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  useEffect(() => scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 })), [scale])
  return (
    <>
      {!isMotionReduced && <Confetti />}
      <Animated.View style={[{ maxWidth: '100%' }, style]}>{children}</Animated.View>
    </>
  )
}
