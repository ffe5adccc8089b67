import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import { ChunkPreloader } from '@/lazy-screens'
import { NotifierContext, type Notifier } from '@/shared/lib/notifier'

const routes = require.context('./app')

/** The whole app. An entry point hands in the services that it has. */
export function Root({ notifier }: { notifier?: Notifier }): ReactNode {
  return (
    <NotifierContext value={notifier}>
      <ExpoRoot context={routes} />
      <ChunkPreloader />
    </NotifierContext>
  )
}
