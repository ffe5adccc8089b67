import { DEFAULT_LIMITS } from './domain/limits'
import { createLogger } from './logger'
import { createSmtpMailer } from './mail/smtp-mailer'
import { createFolderStore } from './media/folder-store'
import { startServer } from './server'
import { readSettings } from './settings'
import { listen } from './transport/listen'

const SHUTDOWN_GRACE_MS = 10_000

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  const logger = createLogger(settings.LOG_LEVEL)
  const sender = settings.MAIL_FROM ?? `Tidyjar <tidyjar@${new URL(settings.PUBLIC_URL).hostname}>`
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
  const listener = await listen(server.api, settings.PORT, settings.HOST)
  logger.info({ port: listener.port }, 'listening')

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      // Ends the event streams, which would otherwise use up the whole grace.
      void server.runtime.changes.close()
      void listener.close(SHUTDOWN_GRACE_MS).then(server.stop)
    })
  }
}

main().catch((error: unknown) => {
  console.error(`Tidyjar can't start.\n${error instanceof Error ? error.message : String(error)}`)
  process.exit(1)
})
