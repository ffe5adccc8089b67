import { createContext, use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height of whatever floats over the bottom of the screens below it. */
export const FloatingBarContext = createContext(0)

/** The padding that lets the end of a list scroll clear of the tab bar and the home bar. */
export function useBottomSpace(): number {
  return use(FloatingBarContext) + useSafeAreaInsets().bottom + 20
}
