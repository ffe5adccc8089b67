import { z } from 'zod'
import { KEY_BYTES } from './crypto/cipher'
import type { MasterKeys } from './crypto/master-keys'
import type { S3Options } from './media/s3-store'
import { isLoopbackHost } from './transport/require-https'

// Each message completes the sentence "Set NAME to …".

const keySchema = z
  .base64('32 random bytes in base64, from `openssl rand -base64 32`')
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === KEY_BYTES, 'exactly 32 bytes in base64')

const databaseSchema = z
  .object({
    DATABASE_URL: z
      .string("PostgreSQL's address, like postgres://user:password@host/tidyjar")
      .regex(/^postgres(ql)?:\/\//),
    MASTER_KEY: keySchema,
    MASTER_KEY_VERSION: z.coerce.number('a number from 1 to 255').int().min(1).max(255).default(1),
    PREVIOUS_MASTER_KEY: keySchema.optional(),
  })
  .refine((settings) => !settings.PREVIOUS_MASTER_KEY || settings.MASTER_KEY_VERSION > 1, {
    path: ['MASTER_KEY_VERSION'],
    error: 'one more than the version of PREVIOUS_MASTER_KEY',
  })

const serverSchema = databaseSchema.safeExtend({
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
      'an https:// address. Only localhost may use plain HTTP',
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

const s3Schema = z.object({
  S3_ENDPOINT: z.url({
    protocol: /^https?$/,
    error: "the S3 server's address, like https://s3.example.com",
  }),
  S3_BUCKET: z.string('the name of an existing bucket'),
  S3_ACCESS_KEY_ID: z.string('the id of an access key for that bucket'),
  S3_SECRET_ACCESS_KEY: z.string('the secret of that access key'),
  S3_REGION: z.string().default('us-east-1'),
})

/** Throws an error that names every setting that is missing or invalid. Blank values count as unset. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, env: NodeJS.ProcessEnv): Output {
  const entries = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = schema.safeParse(Object.fromEntries(entries))
  if (result.success) return result.data
  throw new Error(
    result.error.issues
      .map((issue) => `Set ${String(issue.path[0])} to ${issue.message}.`)
      .join('\n'),
  )
}

type DatabaseSettings = z.output<typeof databaseSchema>

export function readDatabaseSettings(env: NodeJS.ProcessEnv): DatabaseSettings {
  return parseEnvironment(databaseSchema, env)
}

export function readSettings(env: NodeJS.ProcessEnv): z.output<typeof serverSchema> {
  return parseEnvironment(serverSchema, env)
}

/** Any one S3 setting makes the others required, so that a typo never falls back to MEDIA_DIR. */
export function readS3Options(env: NodeJS.ProcessEnv): S3Options | undefined {
  if (!Object.keys(s3Schema.shape).some((name) => env[name]?.trim())) return undefined
  const settings = parseEnvironment(s3Schema, env)
  return {
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  }
}

export function getMasterKeys(settings: DatabaseSettings): MasterKeys {
  const { MASTER_KEY, PREVIOUS_MASTER_KEY, MASTER_KEY_VERSION: version } = settings
  return {
    master: { version, secret: MASTER_KEY },
    previousMaster: PREVIOUS_MASTER_KEY && { version: version - 1, secret: PREVIOUS_MASTER_KEY },
  }
}
