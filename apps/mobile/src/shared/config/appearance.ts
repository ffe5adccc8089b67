import AsyncStorage from '@react-native-async-storage/async-storage'
import { Uniwind, useUniwind } from 'uniwind'

const KEY = 'appearance'

export const APPEARANCES = ['system', 'light', 'dark'] as const

type Appearance = (typeof APPEARANCES)[number]

export function useAppearance(): Appearance {
  const { theme, hasAdaptiveThemes } = useUniwind()
  return hasAdaptiveThemes ? 'system' : theme
}

/** The choice belongs to the device, so it outlasts a sign-out. */
export function setAppearance(appearance: Appearance): Promise<void> {
  Uniwind.setTheme(appearance)
  return AsyncStorage.setItem(KEY, appearance)
}

/** Runs before the first screen is drawn, which so never shows in the other theme. */
export async function restoreAppearance(): Promise<void> {
  const saved = await AsyncStorage.getItem(KEY)
  Uniwind.setTheme(APPEARANCES.find((appearance) => appearance === saved) ?? 'system')
}
