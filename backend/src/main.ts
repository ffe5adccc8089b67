import { Hono } from 'hono'
import { DEFAULT_LIMITS } from './domain/limits'
import { createLogger } from './logger'
import { createSmtpMailer } from './mail/smtp-mailer'
import { createFolderStore } from './media/folder-store'
import { openS3Store } from './media/s3-store'
import { SITE_DIRECTORY } from './paths'
import { startServer } from './server'
import { getMasterKeys, readS3Options, readSettings } from './settings'
import { exitWithError, shutDownOnSignal } from './shutdown'
import { listen } from './transport/listen'
import { requireHttps } from './transport/require-https'
import type { ApiEnv } from './transport/router'
import { createSite } from './transport/site'

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  const s3Options = readS3Options(process.env)
  const { master, previousMaster } = getMasterKeys(settings)
  const logger = createLogger(settings.LOG_LEVEL)
  const sender = settings.MAIL_FROM ?? `Tidyjar <tidyjar@${new URL(settings.PUBLIC_URL).hostname}>`
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUSTED_PROXIES === 0)
    logger.warn("TRUSTED_PROXIES is 0, so all clients share the rate limits of the proxy's address")
  // graphile-worker does not await the query that completes a job, so a lost database connection
  // would otherwise terminate the process.
  process.on('unhandledRejection', (err) => logger.error({ err }, 'unhandled rejection'))

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    masterKey: master,
    previousMasterKey: previousMaster,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, sender),
    mediaStore: s3Options ? await openS3Store(s3Options) : createFolderStore(settings.MEDIA_DIR),
    limits: { ...DEFAULT_LIMITS, trustedProxies: settings.TRUSTED_PROXIES },
    logger,
    publicUrl: settings.PUBLIC_URL,
    operatorContact: settings.OPERATOR_CONTACT ?? sender,
  })
  const app = new Hono<ApiEnv>()
    .use(requireHttps(settings.PUBLIC_URL))
    .route('/', server.api)
    .route('/', createSite(SITE_DIRECTORY))
  const listener = await listen(app, settings.PORT, settings.HOST)
  shutDownOnSignal(server, listener)
  logger.info({ host: settings.HOST, port: listener.port }, 'listening')
}

main().catch((error: unknown) => exitWithError("Tidyjar can't start.", error))
