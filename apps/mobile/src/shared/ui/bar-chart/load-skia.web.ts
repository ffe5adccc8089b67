import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'

type SkiaBarsModule = typeof import('./skia-bars')

// The bundler copies the file into the site, and gives its address there.
const CANVAS_KIT_URL = require('canvaskit-wasm/bin/full/canvaskit.wasm') as string

/** In a browser, Skia's modules may be evaluated only after CanvasKit has loaded. */
export async function loadSkiaBars(): Promise<SkiaBarsModule> {
  // Without WebGL, Skia would throw later from a layout callback, where nothing can catch it.
  if (!document.createElement('canvas').getContext('webgl2')) throw new Error('No WebGL')
  // Downloaded here because a failure of CanvasKit's own download is an uncaught error, as when offline.
  const response = await fetch(CANVAS_KIT_URL)
  if (!response.ok) throw new Error(`GET ${CANVAS_KIT_URL} returned ${response.status}`)
  const objectUrl = URL.createObjectURL(await response.blob())
  await LoadSkiaWeb({ locateFile: () => objectUrl })
  URL.revokeObjectURL(objectUrl)
  return require('./skia-bars') as SkiaBarsModule
}
