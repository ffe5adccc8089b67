import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

const ROOMY_PX = 120

/** A preview fills whatever holds it, and a thumbnail has no room for words. */
export function useIsRoomy(): [boolean, (event: LayoutChangeEvent) => void] {
  const [isRoomy, setIsRoomy] = useState(false)
  return [
    isRoomy,
    ({ nativeEvent: { layout } }) => setIsRoomy(Math.min(layout.width, layout.height) >= ROOMY_PX),
  ]
}
