import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'

function parseFlags(): { empty?: boolean; lan?: boolean } {
  try {
    return parseArgs({ options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } } }).values
  } catch {
    console.error(`Unknown argument in "${process.argv.slice(2).join(' ')}". Use --empty or --lan.`)
    process.exit(1)
  }
}

const flags = parseFlags()

export const devSettings = {
  port: Number(process.env.PORT || 3000),
  appPort: Number(process.env.APP_PORT || 8081),
  mediaDir:
    process.env.MEDIA_DIR || fileURLToPath(new URL('../../.data/dev-media', import.meta.url)),
  logLevel: process.env.LOG_LEVEL || 'warn',
  withDemo: !flags.empty,
  /** Serves other devices on the network, such as a phone. */
  lan: flags.lan ?? false,
  host: flags.lan ? '0.0.0.0' : '127.0.0.1',
}
