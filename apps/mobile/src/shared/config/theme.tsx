import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo, type PropsWithChildren, type ReactNode } from 'react'
import { useCSSVariable, useUniwind } from 'uniwind'

/** Gives the navigator and the status bar the colors of the current theme. */
export function Theme({ children }: PropsWithChildren): ReactNode {
  const isDark = useUniwind().theme === 'dark'
  const background = String(useCSSVariable('--color-page'))
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background } }
  }, [isDark, background])
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  )
}
