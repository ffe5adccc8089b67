import { useIsFocused } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useCSSVariable } from 'uniwind'
import { useLazyModule } from '../../lib/lazy-module'
import { lazySkiaBars } from '../graphics'
import { CHART_HEIGHT, layOutBars } from './bar-layout'
import { PlainBars } from './plain-bars'

export function Bars({ values, picked }: { values: number[]; picked: number }): ReactNode {
  const [width, setWidth] = useState(0)
  // In a browser, a canvas in a hidden tab would go on asking for every frame.
  const isShown = useIsFocused() && width > 0
  const Renderer = useLazyModule(lazySkiaBars).module?.SkiaBars ?? PlainBars
  const drawing = {
    bars: layOutBars(values, picked, width),
    color: String(useCSSVariable('--color-primary')),
  }
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0"
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {isShown && <Renderer {...drawing} />}
    </View>
  )
}
