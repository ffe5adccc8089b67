import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createLogger } from '@tidyjar/backend/logger'
import { createFolderStore } from '@tidyjar/backend/media/folder-store'
import { instantAt } from '@tidyjar/dates'
import { startDevServer } from '../../dev/server/dev-server'
import { databaseUrl, dropDatabase } from '../../dev/server/postgres'

export const ZONE = 'America/New_York'

/** Every test starts on this day, at 10:00 in New York. */
export const MONDAY = '2027-01-04'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestServerOptions = Partial<Parameters<typeof startDevServer>[0]>

/** The dev server on a free port, with a database and a media folder of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const url = databaseUrl(`tidyjar_test_${crypto.randomUUID().slice(0, 8)}`)
  const mediaDir = await mkdtemp(join(tmpdir(), 'tidyjar-media-'))
  const server = await startDevServer({
    port: 0,
    host: '127.0.0.1',
    databaseUrl: url,
    mediaStore: createFolderStore(mediaDir),
    logger: createLogger('error'),
    publicUrl: 'https://tidyjar.test',
    ...options,
  })
  const sql = async (text: string, values?: unknown[]) =>
    (await server.runtime.database.pool.query(text, values)).rows
  /** Moves the clock to a time on New York's wall clocks. */
  const goTo = (day: string, time = '10:00') => server.moveClock(instantAt(day, time, ZONE))
  return {
    ...server,
    databaseUrl: url,
    mediaDir,
    sql,
    goTo,
    async reset() {
      const tables = await sql(
        `select tablename from pg_tables where schemaname = 'public' and tablename <> 'server_key' order by tablename <> 'families'`,
      )
      for (const { tablename } of tables) await sql(`delete from ${tablename}`)
      await rm(mediaDir, { recursive: true })
      await mkdir(mediaDir)
      await goTo(MONDAY)
      server.outbox.items.length = 0
    },
    async stop() {
      await server.stop()
      await dropDatabase(url)
      await rm(mediaDir, { recursive: true })
    },
  }
}
