import { after, MINUTE_MS } from '@tidyjar/dates'
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'
import {
  CALLS_PER_MINUTE,
  RATE_LIMITS,
  type Outcome,
  type RateLimit,
  type RateLimitName,
  type RateSubject,
} from '../domain/rate-limits'
import { Refusal } from '../domain/refusal'
import { createRateCounter } from '../repository/rate-counters'
import type { Context, Runtime } from './context'

type Throttle = (
  context: Context,
  identify: (subject: RateSubject) => Promise<string>,
  call: () => Promise<Outcome | undefined>,
) => Promise<void>

function checkCount(context: Context, count: RateLimiterRes, calls: number): void {
  if (count.consumedPoints <= calls) return
  throw new Refusal('throttled', 'auth.errors.RATE_LIMITED', {
    lockedUntil: after(context.now, count.msBeforeNext),
    values: { count: Math.max(1, Math.ceil(count.msBeforeNext / MINUTE_MS)) },
  })
}

/** The limit on all calls. It counts in memory, to cost a read no trip to the database. */
export function createFloodGate(): (context: Context, network: string) => Promise<void> {
  const counter = new RateLimiterMemory({ points: CALLS_PER_MINUTE, duration: 60 })
  return async (context, network) =>
    checkCount(context, await counter.penalty(network), CALLS_PER_MINUTE)
}

export function createThrottle({ database }: Runtime, name: RateLimitName): Throttle {
  const limit: RateLimit = RATE_LIMITS[name]
  const counter = createRateCounter(database, name, limit)
  return async (context, identify, call) => {
    const subjects = await Promise.all(limit.per.map(identify))
    const key = context.keys.hash(`rate-${name}`, subjects.join(' ')).toString('base64url')
    // Counted first and given back later, so that calls sent at once can't all slip through.
    const count = await counter.penalty(key)
    let outcome: Outcome | undefined
    try {
      checkCount(context, count, limit.calls)
      outcome = await call()
    } finally {
      if (!outcome || !limit.counts.includes(outcome)) await counter.reward(key)
    }
  }
}
