import type { ComponentType } from 'react'
import type { BarsProps } from './bar-layout'

export function loadSkiaBars(): Promise<{ default: ComponentType<BarsProps> }> {
  return import('./skia-bars')
}
