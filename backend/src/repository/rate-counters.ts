import { getTableName } from 'drizzle-orm'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import type { RateLimit } from '../domain/rate-limits'
import type { Database } from './database'
import { rateLimits } from './schema/accounts'

/** Counts in PostgreSQL, so that all servers share a count and a restart keeps it. */
export function createRateCounter(
  { pool }: Database,
  name: string,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: limit.calls,
    duration: limit.minutes * 60,
  })
}
