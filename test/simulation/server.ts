import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DEFAULT_LIMITS } from '@tidyjar/backend/domain/limits'
import { sweep } from '@tidyjar/backend/jobs/sweep'
import { startWorker } from '@tidyjar/backend/jobs/worker'
import { createLogger } from '@tidyjar/backend/logger'
import { createFolderStore } from '@tidyjar/backend/media/folder-store'
import { openChangeFeed } from '@tidyjar/backend/repository/changes'
import { closeDatabase, openDatabase } from '@tidyjar/backend/repository/database'
import { createApi } from '@tidyjar/backend/transport/app'
import { listen } from '@tidyjar/backend/transport/listen'
import { createOutbox } from '../../dev/server/outbox'
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/server/postgres'

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>

/**
 * The real API on a database of its own. Unlike the test server's, its clock stands still and its
 * worker is stopped, since a sweep on the wall clock's minute would make a run unrepeatable.
 */
export async function startSimulationServer(startInstant: number) {
  let now = startInstant
  const url = databaseUrl(`tidyjar_simulation_${crypto.randomUUID().slice(0, 8)}`)
  await ensureDatabase(url)
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'tidyjar-media-'))
  const logger = createLogger('error')
  const outbox = createOutbox()
  const runtime = {
    clock: { now: () => new Date(now) },
    logger,
    mailer: outbox.mailer,
    mediaStore: createFolderStore(mediaDirectory),
    limits: { ...DEFAULT_LIMITS, throttleRequests: false },
    publicUrl: 'https://tidyjar.test',
    operatorContact: 'privacy@tidyjar.test',
    database: await openDatabase(url, { master: { version: 1, secret: randomBytes(32) } }, logger),
    changes: await openChangeFeed(url, logger),
  }
  const listener = await listen(createApi(runtime), 0, '127.0.0.1')
  return {
    url: `http://127.0.0.1:${listener.port}`,
    outbox,
    readClock: () => now,
    setClock(instant: number) {
      now = instant
    },
    runSweep: () => sweep(runtime),
    /** Sign-up needs the worker, which delivers the consent code. */
    async runWithWorker<Result>(action: () => Promise<Result>) {
      const worker = await startWorker(runtime)
      return action().finally(() => worker.stop())
    },
    async stop() {
      await listener.close()
      await runtime.changes.close()
      await closeDatabase(runtime.database)
      await dropDatabase(url)
      await rm(mediaDirectory, { recursive: true })
    },
  }
}
