import type { Hono } from 'hono'
import type { VersionedKey } from './crypto/cipher'
import { sweep } from './jobs/sweep'
import { startWorker } from './jobs/worker'
import { openChangeFeed } from './repository/changes'
import { closeDatabase, openDatabase } from './repository/database'
import { createContext, type Parts, type Runtime } from './service/context'
import { deliverMail } from './service/mail'
import { createApi } from './transport/app'
import type { ApiEnv } from './transport/router'

export interface ServerOptions extends Parts {
  databaseUrl: string
  masterKey: VersionedKey
  /** Set only during a rotation. */
  previousMasterKey?: VersionedKey
}

export interface Server {
  api: Hono<ApiEnv>
  runtime: Runtime
  /** Does now what the worker does each minute. */
  catchUp: () => Promise<void>
  stop: () => Promise<void>
}

export async function startServer({
  databaseUrl,
  masterKey,
  previousMasterKey,
  ...parts
}: ServerOptions): Promise<Server> {
  const masterKeys = { master: masterKey, previousMaster: previousMasterKey }
  const database = await openDatabase(databaseUrl, masterKeys, parts.logger)
  const changes = await openChangeFeed(databaseUrl, parts.logger)
  const runtime = { ...parts, database, changes }
  const worker = await startWorker(runtime)
  return {
    api: createApi(runtime),
    runtime,
    async catchUp(): Promise<void> {
      await sweep(runtime)
      await deliverMail(createContext(runtime))
    },
    async stop(): Promise<void> {
      await changes.close()
      await worker.stop()
      await closeDatabase(database)
    },
  }
}
