import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'

const PIECES = 28
const FLIGHT_MS = 1800
const SHAPES = [
  'size-4 rounded-full bg-gold',
  'h-4 w-2 rounded-sm bg-primary',
  'size-2.5 rounded-sm bg-success',
  'h-2 w-4 rounded-sm bg-warning',
]

function Piece({ index, flight }: { index: number; flight: SharedValue<number> }): ReactNode {
  const angle = (2 * Math.PI * index) / PIECES
  const reach = 170 + (index % 3) * 45
  const style = useAnimatedStyle(() => {
    const time = flight.get()
    const distance = reach * (1 - (1 - time) ** 4)
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + 120 * time ** 2 },
        { rotate: `${angle + time * 9}rad` },
      ],
    }
  })
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <View testID="confetti" className={SHAPES[index % SHAPES.length]} />
    </Animated.View>
  )
}

/** One burst from the middle of its parent. */
export function Confetti(): ReactNode {
  const flight = useSharedValue(0)
  useEffect(
    () => flight.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear })),
    [flight],
  )
  return Array.from({ length: PIECES }, (_, index) => (
    <Piece key={index} index={index} flight={flight} />
  ))
}
