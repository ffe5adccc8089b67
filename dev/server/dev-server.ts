import { DEFAULT_LIMITS } from '@tidyjar/backend/domain/limits'
import { startServer, type Server, type ServerOptions } from '@tidyjar/backend/server'
import { listen } from '@tidyjar/backend/transport/listen'
import type { ApiEnv } from '@tidyjar/backend/transport/router'
import { Hono } from 'hono'
import { cors } from 'hono/cors'
import { createDevRoutes } from './dev-routes'
import { openMovableClock } from './movable-clock'
import { createOutbox, type Outbox } from './outbox'
import { ensureDatabase } from './postgres'

const DEV_MASTER_KEY = { version: 1, secret: Buffer.alloc(32, 'not a secret') }

export interface DevTools extends Pick<Server, 'runtime'> {
  outbox: Outbox
  /** Also runs the sweep and delivers the mail that is then due. */
  moveClock: (instant: Date | string) => Promise<void>
}

export interface DevServer extends DevTools {
  url: string
  stop: () => Promise<void>
}

type DevOptions = Pick<ServerOptions, 'databaseUrl' | 'mediaStore' | 'logger' | 'publicUrl'> &
  Partial<ServerOptions> & {
    port: number
    host: string
    /** Answers the paths that are neither the API's nor the dev routes. */
    site?: Hono
    /** Runs against a private port, before the public one opens. */
    prepare?: (server: Omit<DevServer, 'stop'>) => Promise<void>
  }

/** The real server, handed a fixed key, a movable clock, an outbox and no limits on request rate. */
export async function startDevServer({
  port,
  host,
  site,
  prepare,
  ...options
}: DevOptions): Promise<DevServer> {
  await ensureDatabase(options.databaseUrl)
  const clock = await openMovableClock(options.databaseUrl)
  const outbox = createOutbox()
  const server = await startServer({
    masterKey: DEV_MASTER_KEY,
    clock,
    mailer: outbox.mailer,
    smsSender: outbox.smsSender,
    limits: { ...DEFAULT_LIMITS, throttleRequests: false },
    operatorContact: 'privacy@tidyjar.test',
    ...options,
  })
  const tools: DevTools = {
    runtime: server.runtime,
    outbox,
    async moveClock(instant): Promise<void> {
      clock.moveTo(new Date(instant))
      await server.catchUp()
    },
  }

  // The bundler serves the app from another port of the same host.
  const allowBundler = cors({
    origin: (origin, c) =>
      URL.canParse(origin) &&
      ['localhost', '127.0.0.1', new URL(c.req.url).hostname].includes(new URL(origin).hostname)
        ? origin
        : null,
    exposeHeaders: ['*'],
    maxAge: 3600,
  })
  const app = new Hono<ApiEnv>()
  app.use((c, next) => (c.req.header('origin') ? allowBundler(c, next) : next()))
  app.route('/dev', createDevRoutes(tools, clock.save))
  app.route('/', server.api)
  if (site) app.route('/', site)

  if (prepare) {
    const backstage = await listen(app, 0, '127.0.0.1')
    await prepare({ ...tools, url: `http://127.0.0.1:${backstage.port}` })
    await backstage.close()
  }
  const listener = await listen(app, port, host)
  return {
    ...tools,
    url: `http://127.0.0.1:${listener.port}`,
    async stop(): Promise<void> {
      await listener.close()
      await server.stop()
      await clock.close()
    },
  }
}
