import { ExpoRoot } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { lazyScreens } from '@/lazy-screens'
import { NotifierContext, type Notifier } from '@/shared/lib/notifier'
import { lazyGraphics } from '@/shared/ui/graphics'

/** Long enough that the preload does not compete with the first screen. */
const PRELOAD_DELAY_MS = 1500

const routes = require.context('./app')

async function preloadChunks(): Promise<void> {
  await lazyScreens.load()
  await lazyGraphics.load()
}

/** The whole app. An entry point hands in the services that it has. */
export function Root({ notifier }: { notifier?: Notifier }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(preloadChunks, PRELOAD_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <NotifierContext value={notifier}>
      <ExpoRoot context={routes} />
    </NotifierContext>
  )
}
