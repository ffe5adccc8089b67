import { useEffect } from 'react'
import { createStore, useStore, type Store } from './store'

interface LoadState<Module> {
  module?: Module
  hasFailed?: boolean
}

export interface LazyModule<Module> {
  state: Store<LoadState<Module>>
  /** Never rejects. After a failure, the next call tries again. */
  load: () => Promise<void>
}

/**
 * Used in place of `React.lazy`, which shows its fallback once even for a preloaded module, and
 * never retries a failed download.
 */
export function createLazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  const state = createStore<LoadState<Module>>({})
  let pendingImport: Promise<void> | undefined

  async function runImport(): Promise<void> {
    try {
      state.set({ module: await importModule() })
    } catch {
      pendingImport = undefined
      state.set({ hasFailed: true })
    }
  }

  return { state, load: () => (pendingImport ??= runImport()) }
}

export function useLazyModule<Module>({ state, load }: LazyModule<Module>): LoadState<Module> {
  useEffect(() => void load(), [load])
  return useStore(state)
}
