import { Hono } from 'hono'
import { DEFAULT_LIMITS } from './domain/limits'
import { createLogger } from './logger'
import { createSmtpMailer } from './mail/smtp-mailer'
import { createFolderStore } from './media/folder-store'
import { SITE_DIRECTORY } from './paths'
import { startServer } from './server'
import { readSettings } from './settings'
import { shutDownOnSignal } from './shutdown'
import { listen } from './transport/listen'
import { requireHttps } from './transport/require-https'
import type { ApiEnv } from './transport/router'
import { createSite } from './transport/site'

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  const logger = createLogger(settings.LOG_LEVEL)
  const sender = settings.MAIL_FROM ?? `Tidyjar <tidyjar@${new URL(settings.PUBLIC_URL).hostname}>`
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUSTED_PROXIES === 0)
    logger.warn("TRUSTED_PROXIES is 0, so all clients share the rate limits of the proxy's address")

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    masterKey: { version: settings.MASTER_KEY_VERSION, secret: settings.MASTER_KEY },
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, sender),
    mediaStore: createFolderStore(settings.MEDIA_DIR),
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

main().catch((error: unknown) => {
  console.error(`Tidyjar can't start.\n${error instanceof Error ? error.message : String(error)}`)
  process.exit(1)
})
