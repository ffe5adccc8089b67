import { userInfo } from 'node:os'
import { Client, DatabaseError, escapeIdentifier } from 'pg'

const NO_SUCH_DATABASE = '3D000'

/** `DATABASE_URL` or a local default; with a name, another database on the same server. */
export function databaseUrl(name?: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username)
  const url = new URL(process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432/tidyjar_dev`)
  if (name) url.pathname = name
  return url.href
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}

function administer(url: string, statement: (quotedName: string) => string): Promise<void> {
  const adminUrl = new URL(url)
  const name = decodeURIComponent(adminUrl.pathname.slice(1))
  adminUrl.pathname = 'postgres'
  return runOnce(adminUrl.href, statement(escapeIdentifier(name)))
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOnce(url, 'select').catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error
      return administer(url, (name) => `create database ${name}`)
    })
  } catch (cause) {
    const reason = (cause instanceof Error && cause.message) || 'no answer'
    throw new Error(
      `Can't use PostgreSQL at ${new URL(url).host} (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/tidyjar_dev`,
      { cause },
    )
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (name) => `drop database if exists ${name} with (force)`)
}
