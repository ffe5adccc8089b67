import { z } from 'zod'
import { KEY_BYTES } from './crypto/cipher'
import { isLoopbackHost } from './transport/require-https'

const settingsSchema = z.object({
  DATABASE_URL: z
    .string("PostgreSQL's address, like postgres://user:password@host/tidyjar")
    .regex(/^postgres(ql)?:\/\//),
  MASTER_KEY: z
    .base64('32 random bytes in base64, from `openssl rand -base64 32`')
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === KEY_BYTES, 'exactly 32 bytes in base64'),
  MASTER_KEY_VERSION: z.coerce.number('a number from 1 to 255').int().min(1).max(255).default(1),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "the mail server's address, like smtps://user:password@host",
  }),
  MAIL_FROM: z
    .string('the sender of e-mail, like Tidyjar <hello@example.com>')
    .includes('@')
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'where people open the app, like https://tidyjar.example.com',
    })
    .transform((url) => new URL(url))
    .refine(
      ({ protocol, host }) => protocol === 'https:' || isLoopbackHost(host),
      'an https:// address. Only localhost may use http://',
    )
    .transform((url) => url.origin),
  OPERATOR_CONTACT: z.string('whom parents can ask about their data').min(1).optional(),
  MEDIA_DIR: z.string().default('.data/media'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.coerce
    .number('the number of proxies in front of the server, like 1')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
})

export type Settings = z.output<typeof settingsSchema>

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (result.success) return result.data
  throw new Error(
    result.error.issues
      .map((issue) => `Set ${String(issue.path[0])} to ${issue.message}.`)
      .join('\n'),
  )
}
