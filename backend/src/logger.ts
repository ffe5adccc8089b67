import { DrizzleQueryError } from 'drizzle-orm'
import { pino, type DestinationStream, type Logger } from 'pino'

/** Drizzle's errors quote a query's parameters and PostgreSQL's quote rows, so fields are picked. */
function scrubbed(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...scrubbed(error.cause), query: error.query }
  if (!(error instanceof Error)) return { type: typeof error }
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack }
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: scrubbed } }, destination)
}
