import { once } from 'node:events'
import { createServer } from 'node:net'
import { createLogger } from '@tidyjar/backend/logger'
import { createFolderStore } from '@tidyjar/backend/media/folder-store'
import { seedDemoFamily } from '../demo/seed'
import { startDevServer, type DevServer } from './dev-server'
import { databaseUrl } from './postgres'
import { devSettings } from './settings'

export async function checkPortFree(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, devSettings.host)
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken. Stop what uses it, or set ${setting}=${port + 1}`)
  })
  await once(probe.close(), 'close')
}

export async function launchDevServer(): Promise<DevServer> {
  const { port, appPort, host, mediaDir, logLevel, withDemo } = devSettings
  await checkPortFree(port, 'PORT')
  const server = await startDevServer({
    port,
    host,
    databaseUrl: databaseUrl(),
    mediaStore: createFolderStore(mediaDir),
    logger: createLogger(logLevel),
    publicUrl: `http://localhost:${appPort}`,
    prepare: withDemo ? seedDemoFamily : undefined,
  })
  console.log(`The API is at http://localhost:${port}/api`)
  return server
}

export function exitWith(error: unknown): never {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}

/** npm passes Ctrl-C on as well, so the signal can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0), exitWith)
    })
  }
}
