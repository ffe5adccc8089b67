import { Canvas, RoundedRect } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { BAR_RADIUS, CHART_HEIGHT, type BarsProps } from './bar-layout'

export function SkiaBars({ bars, color }: BarsProps): ReactNode {
  return (
    <Canvas style={{ height: CHART_HEIGHT }}>
      {bars.map((bar) => (
        <RoundedRect key={bar.x} {...bar} r={BAR_RADIUS} color={color} />
      ))}
    </Canvas>
  )
}
