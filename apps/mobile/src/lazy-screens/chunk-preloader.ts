import { useEffect } from 'react'
import { useStore } from '@/shared/lib/store'
import { lazyGraphics } from '@/shared/ui/graphics'
import { hasScreenMounted } from '@/shared/ui/screen'
import { lazyScreens } from './lazy-screen'

/** Counted from the first screen and not from launch, so that a slow device draws that first. */
const PRELOAD_DELAY_MS = 1000

async function preloadChunks(): Promise<void> {
  await lazyScreens.load()
  await lazyGraphics.load()
}

export function ChunkPreloader(): null {
  const canPreload = useStore(hasScreenMounted)
  useEffect(() => {
    if (!canPreload) return undefined
    const timer = setTimeout(preloadChunks, PRELOAD_DELAY_MS)
    return () => clearTimeout(timer)
  }, [canPreload])
  return null
}
