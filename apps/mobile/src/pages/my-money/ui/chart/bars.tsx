import { useIsFocused } from 'expo-router'
import { lazy, Suspense, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useCSSVariable } from 'uniwind'
import { CHART_HEIGHT, layOutBars } from './bar-layout'
import { loadSkiaBars } from './load-skia'
import { PlainBars } from './plain-bars'

const SkiaBars = lazy(() => loadSkiaBars().catch(() => ({ default: PlainBars })))

export function Bars({ values, picked }: { values: number[]; picked: number }): ReactNode {
  const [width, setWidth] = useState(0)
  // In a browser, a canvas in a hidden tab would go on asking for every frame.
  const isShown = useIsFocused() && width > 0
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
      {isShown && (
        <Suspense fallback={<PlainBars {...drawing} />}>
          <SkiaBars {...drawing} />
        </Suspense>
      )}
    </View>
  )
}
