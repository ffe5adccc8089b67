import type { ReactNode } from 'react'
import { View } from 'react-native'
import { BAR_RADIUS, type BarsProps } from './bar-layout'

/** Shown while Skia loads, and where it can't draw. */
export function PlainBars({ bars, color }: BarsProps): ReactNode {
  return bars.map(({ x, y, ...bar }) => (
    <View
      key={x}
      className="absolute"
      style={{ ...bar, left: x, top: y, borderRadius: BAR_RADIUS, backgroundColor: color }}
    />
  ))
}
