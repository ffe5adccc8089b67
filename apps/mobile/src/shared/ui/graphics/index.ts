import { createLazyModule } from '../../lib/lazy-module'

export const lazyGraphics = createLazyModule(() => import('./graphics-chunk'))

export const lazySkiaBars = createLazyModule(async () => {
  const { loadSkiaBars } = await import('./graphics-chunk')
  return loadSkiaBars()
})
