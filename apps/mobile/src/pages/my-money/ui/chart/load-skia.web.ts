import type { ComponentType } from 'react'
import type { BarsProps } from './bar-layout'

// The bundler copies the file into the site, and gives its address there.
const CANVAS_KIT_URL = require('canvaskit-wasm/bin/full/canvaskit.wasm') as string

/** In a browser, Skia's modules may be imported only after CanvasKit has loaded. */
export async function loadSkiaBars(): Promise<{ default: ComponentType<BarsProps> }> {
  // Without WebGL, Skia would throw later from a layout callback, where nothing can catch it.
  if (!document.createElement('canvas').getContext('webgl2')) throw new Error('No WebGL')
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web')
  await LoadSkiaWeb({ locateFile: () => CANVAS_KIT_URL })
  return import('./skia-bars')
}
