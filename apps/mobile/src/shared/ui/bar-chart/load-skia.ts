type SkiaBarsModule = typeof import('./skia-bars')

/** Skia is initialized by the first chart, and not by the first sheet in the same chunk. */
export async function loadSkiaBars(): Promise<SkiaBarsModule> {
  return require('./skia-bars') as SkiaBarsModule
}
